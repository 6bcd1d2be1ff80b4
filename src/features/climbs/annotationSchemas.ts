import { z } from "zod";

import { MAX_GRADE_LENGTH, MAX_NOTE_LENGTH } from "@/features/tracking/limits";
import { PITCH_ROLES } from "@/features/tracking/types";
import { formatNumber } from "@/lib/formatNumber";

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

export const climbNoteSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH) });

export const pitchDetailsSchema = climbNoteSchema.extend({
  grade: createTextSchema(MAX_GRADE_LENGTH),
  role: z.enum(PITCH_ROLES).nullable(),
});
