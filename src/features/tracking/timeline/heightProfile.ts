import { pairs } from "d3-array";

import type { TimeSpan } from "../figures/logEntries";
import type { ProfilePoint, Segment } from "../types";
import type { ClimbTimeline } from "./climbTimeline";
import { findDominantSegment } from "./segmentSpans";

// Two points for each bucket, two for each gap and the two ends make at most 150 points.
const BUCKET_COUNT = 64;
const MAX_GAP_COUNT = 10;

/** Downsamples the heights, keeping the extremes of each bucket and the edges of the longest gaps. */
export function createHeightProfile(timeline: ClimbTimeline): ProfilePoint[] {
  if (timeline.sampleCount === 0) return [];
  const gapEdgeTimes = findLongestGaps(timeline.segments).flatMap((gap) => [gap.startT, gap.endT]);
  const times = [
    ...new Set([
      timeline.getSampleTime(0),
      ...findExtremeTimes(timeline),
      ...gapEdgeTimes,
      timeline.endT,
    ]),
  ].sort((first, second) => first - second);

  return times.map((t, index) => {
    const endT = times[index + 1];
    const segment =
      endT === undefined
        ? timeline.findSegmentAt(t)
        : findDominantSegment(timeline.segments, { startT: t, endT });
    return { t, heightM: timeline.getHeightAt(t), type: segment?.type ?? null };
  });
}

function findLongestGaps(segments: readonly Segment[]): TimeSpan[] {
  return pairs(segments, (before, after) => ({ startT: before.endT, endT: after.startT }))
    .filter((gap) => gap.endT > gap.startT)
    .sort((first, second) => second.endT - second.startT - (first.endT - first.startT))
    .slice(0, MAX_GAP_COUNT);
}

function findExtremeTimes(timeline: ClimbTimeline): number[] {
  const { sampleCount, getSampleHeight, getSampleTime } = timeline;
  const bucketSize = Math.ceil(sampleCount / BUCKET_COUNT);
  const times: number[] = [];
  for (let startIndex = 0; startIndex < sampleCount; startIndex += bucketSize) {
    const endIndex = Math.min(sampleCount, startIndex + bucketSize);
    let lowest = { index: startIndex, heightM: Infinity };
    let highest = { index: startIndex, heightM: -Infinity };
    for (let index = startIndex; index < endIndex; index++) {
      const heightM = getSampleHeight(index);
      if (heightM < lowest.heightM) lowest = { index, heightM };
      if (heightM > highest.heightM) highest = { index, heightM };
    }
    times.push(getSampleTime(lowest.index), getSampleTime(highest.index));
  }
  return times;
}
