import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/features/tracking/limits";

/** The required name of a climb or a route preset. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name")
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
