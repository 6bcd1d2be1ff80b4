/** Inclusive ranges of user input, in metric units. */
export const INPUT_RANGES = {
  slopeDeg: { min: 10, max: 90 },
  ropeLengthM: { min: 20, max: 200 },
  plannedHeightM: { min: 1, max: 5000 },
  plannedPitches: { min: 1, max: 99 },
  bodyKg: { min: 20, max: 250 },
  ropeWarnMarginM: { min: 1, max: 15 },
} as const;

export const MAX_NAME_LENGTH = 60;
export const MAX_GRADE_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2000;

/** 72 hours at one sample a second. The recorder finishes a climb at this count. */
export const MAX_SAMPLE_COUNT = 72 * 60 * 60;
