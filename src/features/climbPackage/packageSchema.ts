// The ranges belong to the file format. They are wider than the app's input ranges, so that a
// release can change those without making another release's packages unreadable.
import { z } from "zod";

import {
  PITCH_ROLES,
  RAPPEL_RIGGINGS,
  ROUTE_TYPES,
  SEGMENT_TYPES,
  type ClimbRecord,
} from "@/features/tracking/types";

export const FORMAT_VERSION = 1;

export interface ClimbPackage extends ClimbRecord {
  /** Only in a cloud save. Identifies the versions that this one supersedes, and last this one. */
  versionHashes?: string[];
}

/** `t` includes pauses, and a recording can stay paused for any time. This is 100 years. */
const MAX_TIME_MS = 100 * 365 * 24 * 60 * 60 * 1000;
const MAX_LIST_LENGTH = 50_000;
/** A timeline compares each annotation with each pitch. */
const MAX_ANNOTATION_COUNT = 1000;

const timeSchema = z.number().min(0).max(MAX_TIME_MS);
/** A trim can start at a segment's bound, and the trimmed sample times must be integers. */
const roundedTimeSchema = timeSchema.overwrite(Math.round);
const heightSchema = z.number().min(-50_000).max(50_000);
const pressureSchema = z.number().min(250).max(1100);
const slopeSchema = z.number().min(0).max(90);
const durationSecondsSchema = z.number().min(0).max(86_400);
const shortTextSchema = z.string().max(200);
const noteSchema = z.string().max(20_000);

/** Converts RFC 3339 in the years 1900 to 2999 to UTC. RFC 3339 allows a space for the `T`. */
const dateTimeSchema = z
  .string()
  .regex(/^(19|2)/)
  .transform((text) => text.replace(" ", "T"))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString());

// Unlike `z.array`, these two take constant time because they don't visit the elements.
const arraySchema = z.custom<unknown[]>(Array.isArray, { abort: true });
const boundedArraySchema = arraySchema.refine(({ length }) => length <= MAX_LIST_LENGTH);

export const detectionSettingsSchema = z.object({
  climbRateMinMps: z.number().positive().max(10),
  restWindowS: durationSecondsSchema,
  minBelayRestS: durationSecondsSchema,
  minAnchorRestS: durationSecondsSchema,
  countPitchAfterEveryRest: z.boolean(),
});

export const pitchAnnotationSchema = z.object({
  t: timeSchema,
  grade: shortTextSchema,
  role: z.enum(PITCH_ROLES).nullable(),
  note: noteSchema,
});

export const climbSchema = z
  .object({
    id: z.guid().toLowerCase(),
    name: shortTextSchema,
    createdAt: dateTimeSchema,
    utcOffsetMin: z.int().min(-1080).max(1080),
    routeType: z.enum(ROUTE_TYPES),
    slopeDeg: slopeSchema,
    ropeLengthM: z.number().min(1).max(1000),
    rappelRigging: z.enum(RAPPEL_RIGGINGS),
    plannedHeightM: z.number().positive().max(10_000).nullable(),
    plannedPitches: z.int().min(1).max(MAX_LIST_LENGTH).nullable(),
    bodyKg: z.number().min(1).max(500).nullable(),
    startPressureHpa: pressureSchema,
    status: z.literal("finished"),
    revision: z.int32().min(0),
    sharedFrom: z.boolean(),
    trimStartT: timeSchema.int().nullable(),
    trimEndT: timeSchema.int().nullable(),
    driftCorrectionM: z.number().min(-20_000).max(20_000),
    pitchMarkTimes: boundedArraySchema.pipe(z.array(timeSchema)),
    detectionSettings: detectionSettingsSchema,
    note: noteSchema,
    pitchAnnotations: boundedArraySchema.pipe(
      z.array(pitchAnnotationSchema).max(MAX_ANNOTATION_COUNT),
    ),
  })
  .refine(({ trimStartT, trimEndT }) => (trimStartT ?? 0) < (trimEndT ?? Infinity), {
    path: ["trimEndT"],
  });

export const segmentSchema = z
  .object({
    id: z.int32().min(0),
    type: z.enum(SEGMENT_TYPES),
    startT: roundedTimeSchema,
    endT: roundedTimeSchema,
    startHeightM: heightSchema,
    endHeightM: heightSchema,
    slopeDeg: slopeSchema.nullable(),
    pitchNo: z.int32().min(1).nullable(),
    rappelNo: z.int32().min(1).nullable(),
    manual: z.boolean(),
  })
  .refine(({ startT, endT }) => startT <= endT, { path: ["endT"] })
  .refine(({ pitchNo, rappelNo }) => pitchNo === null || rappelNo === null, { path: ["rappelNo"] });

export const sampleSchema = z
  .object({
    t: timeSchema.int(),
    pressureHpa: pressureSchema,
    heightM: heightSchema,
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    // iOS reports -1 for an unknown accuracy.
    gpsAccM: z.number().min(-1).nullable(),
  })
  .refine(({ lat, lon }) => (lat === null) === (lon === null), { path: ["lon"] });

/** Tells a package of any version from other JSON. */
export const headerSchema = z.object({ formatVersion: z.unknown().nonoptional() });

export const formatVersionSchema = z.int().min(1);

/** Leaves the rows of `segments` and `samples` to be validated in slices. */
export const envelopeSchema = z.object({
  climb: climbSchema,
  segments: boundedArraySchema,
  samples: arraySchema,
  versionHashes: boundedArraySchema.pipe(z.array(shortTextSchema)).optional(),
});
