import { calculateOverlap, type TimeSpan } from "@/features/tracking/figures/logEntries";
import { roundToCentimetres } from "@/features/tracking/rounding";
import { createSampleView, getRecordedEndTime } from "@/features/tracking/timeline/sampleView";
import type { Climb, ClimbRecord, Segment } from "@/features/tracking/types";
import { clampValue } from "@/lib/clampValue";

/** The shortest trimmed climb, and the shortest segment that the editor creates. */
export const MIN_SPAN_MS = 1000;

/** Keeps a correction that a wider trim extrapolates within what a climb package accepts. */
const MAX_DRIFT_CORRECTION_M = 5000;

/** Returns `record` itself if `changes` alter no value. */
export function updateClimb(record: ClimbRecord, changes: Partial<Climb>): ClimbRecord {
  const fields = Object.keys(changes) as (keyof Climb)[];
  if (fields.every((field) => changes[field] === record.climb[field])) return record;
  return { ...record, climb: { ...record.climb, ...changes } };
}

export function getTrimSpan(record: ClimbRecord): TimeSpan {
  const { trimStartT, trimEndT } = record.climb;
  return { startT: trimStartT ?? 0, endT: trimEndT ?? getRecordedEndTime(record) };
}

/**
 * Sets the trim bounds in recorded time, and scales `driftCorrectionM` so that its rate stays the
 * same. Returns `record` if `span` is shorter than `MIN_SPAN_MS`.
 */
export function trimClimb(record: ClimbRecord, span: TimeSpan): ClimbRecord {
  const recordedEndT = getRecordedEndTime(record);
  const startT = Math.max(0, Math.round(span.startT));
  const endT = Math.min(recordedEndT, Math.round(span.endT));
  if (endT - startT < MIN_SPAN_MS) return record;

  const trimmed = updateClimb(record, {
    trimStartT: startT === 0 ? null : startT,
    trimEndT: endT === recordedEndT ? null : endT,
  });
  const durationRatio =
    createSampleView(trimmed).endT / (createSampleView(record).endT || Infinity);
  return setDriftCorrection(trimmed, record.climb.driftCorrectionM * durationRatio);
}

export function removeTrim(record: ClimbRecord): ClimbRecord {
  return trimClimb(record, { startT: 0, endT: Infinity });
}

/** Overrides the slope of the segments that overlap `recordedSpan`. Null removes the override. */
export function setSpanSlope(
  record: ClimbRecord,
  recordedSpan: TimeSpan,
  slopeDeg: number | null,
): ClimbRecord {
  const isAffected = (segment: Segment): boolean =>
    calculateOverlap(segment, recordedSpan) > 0 && segment.slopeDeg !== slopeDeg;
  if (!record.segments.some(isAffected)) return record;
  const segments = record.segments.map((segment) =>
    isAffected(segment) ? { ...segment, slopeDeg, manual: true } : segment,
  );
  return { ...record, segments };
}

function setDriftCorrection(record: ClimbRecord, correctionM: number): ClimbRecord {
  const driftCorrectionM = clampValue(correctionM, -MAX_DRIFT_CORRECTION_M, MAX_DRIFT_CORRECTION_M);
  return updateClimb(record, { driftCorrectionM });
}

export function removeDriftCorrection(record: ClimbRecord): ClimbRecord {
  return setDriftCorrection(record, 0);
}

/** Returns the uncorrected height of the trimmed end above the trimmed start. */
export function getMeasuredEndHeight(record: ClimbRecord): number {
  const view = createSampleView(removeDriftCorrection(record));
  return view.getHeightAt(view.endT);
}

/** Sets the drift correction that puts the trimmed end `endHeightM` above the trimmed start. */
export function correctDrift(record: ClimbRecord, endHeightM: number): ClimbRecord {
  return setDriftCorrection(record, roundToCentimetres(endHeightM - getMeasuredEndHeight(record)));
}
