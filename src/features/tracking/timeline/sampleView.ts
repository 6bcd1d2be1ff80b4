import { bisector } from "d3-array";

import type { TimeSpan } from "../figures/logEntries";
import { roundToCentimetres } from "../rounding";
import type { ClimbRecord, Sample } from "../types";

const sampleBisector = bisector((sample: Sample) => sample.t);

/**
 * The samples of a record's trimmed range, converted on access. Times and heights count from the
 * trimmed start, and heights include the drift correction.
 */
export interface SampleView {
  /** Time runs from 0 to `endT`, gaps included. */
  endT: number;
  sampleCount: number;
  /** The record's samples, with no trim or drift applied. Edits keep this array's identity. */
  recordedSamples: readonly Sample[];
  /** The three accessors throw a RangeError unless 0 ≤ `index` < `sampleCount`. */
  getSample: (index: number) => Sample;
  getSampleTime: (index: number) => number;
  getSampleHeight: (index: number) => number;
  /** Returns the samples from `startIndex` up to, but excluding, `endIndex`. */
  getSamples: (startIndex?: number, endIndex?: number) => Sample[];
  /** Returns the index of the last sample at or before `t`, or -1. */
  findSampleIndex: (t: number) => number;
  /** Interpolates between samples. Returns 0 without samples. */
  getHeightAt: (t: number) => number;
  toRecordedTime: (t: number) => number;
  toTimelineTime: (recordedT: number) => number;
  toTimelineHeight: (recordedHeightM: number, recordedT: number) => number;
}

export function getRecordedEndTime({ samples, segments }: ClimbRecord): number {
  return Math.max(samples.at(-1)?.t ?? 0, segments.at(-1)?.endT ?? 0);
}

/** Returns the trim bounds in recorded time. A bound inside a gap moves inward to the gap's edge. */
function resolveTrimSpan(record: ClimbRecord): TimeSpan {
  const { trimStartT, trimEndT } = record.climb;
  const startT = trimStartT ?? 0;
  const endT = Math.max(startT, trimEndT ?? getRecordedEndTime(record));
  const first = record.segments.find((segment) => segment.endT > startT);
  const last = record.segments.findLast((segment) => segment.startT < endT);
  if (!first || !last || first.startT >= endT) return { startT, endT };
  return {
    startT: trimStartT === null ? startT : Math.max(startT, first.startT),
    endT: trimEndT === null ? endT : Math.min(endT, last.endT),
  };
}

export function createSampleView(record: ClimbRecord): SampleView {
  const { samples, climb } = record;
  const { startT, endT } = resolveTrimSpan(record);
  const firstIndex = sampleBisector.left(samples, startT);
  const sampleCount = sampleBisector.right(samples, endT) - firstIndex;
  const originHeightM = startT > 0 ? (samples[firstIndex]?.heightM ?? 0) : 0;
  const driftPerMs = endT > startT ? climb.driftCorrectionM / (endT - startT) : 0;

  function getRecordedSample(index: number): Sample {
    const sample = index >= 0 && index < sampleCount ? samples[firstIndex + index] : undefined;
    if (!sample) throw new RangeError(`index ${index} is outside sampleCount ${sampleCount}`);
    return sample;
  }

  function toTimelineHeight(heightM: number, recordedT: number): number {
    return roundToCentimetres(heightM - originHeightM + driftPerMs * (recordedT - startT));
  }

  function getSampleTime(index: number): number {
    return getRecordedSample(index).t - startT;
  }

  function getSampleHeight(index: number): number {
    const sample = getRecordedSample(index);
    return toTimelineHeight(sample.heightM, sample.t);
  }

  function getSample(index: number): Sample {
    const sample = getRecordedSample(index);
    if (startT === 0 && driftPerMs === 0) return sample;
    return { ...sample, t: sample.t - startT, heightM: toTimelineHeight(sample.heightM, sample.t) };
  }

  function getSamples(startIndex = 0, endIndex = sampleCount): Sample[] {
    const length = Math.min(endIndex, sampleCount) - startIndex;
    return Array.from({ length }, (_, offset) => getSample(startIndex + offset));
  }

  function findSampleIndex(t: number): number {
    const endIndex = firstIndex + sampleCount;
    return sampleBisector.right(samples, startT + t, firstIndex, endIndex) - firstIndex - 1;
  }

  function getHeightAt(t: number): number {
    if (sampleCount === 0) return 0;
    const index = Math.max(0, findSampleIndex(t));
    const before = getSample(index);
    if (t <= before.t || index === sampleCount - 1) return before.heightM;
    const after = getSample(index + 1);
    const fraction = (t - before.t) / (after.t - before.t);
    return roundToCentimetres(before.heightM + (after.heightM - before.heightM) * fraction);
  }

  return {
    endT: endT - startT,
    sampleCount,
    recordedSamples: samples,
    getSample,
    getSampleTime,
    getSampleHeight,
    getSamples,
    findSampleIndex,
    getHeightAt,
    toRecordedTime: (t) => startT + t,
    toTimelineTime: (recordedT) => recordedT - startT,
    toTimelineHeight,
  };
}
