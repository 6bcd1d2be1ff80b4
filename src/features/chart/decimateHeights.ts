import { bisector } from "d3-array";

import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { findDominantSegment, listRecordedSpans } from "@/features/tracking/timeline/segmentSpans";
import type { ProfilePoint, Sample } from "@/features/tracking/types";

import { findHeightExtremes } from "./heightIndex";

const sampleBisector = bisector((sample: Sample, t: number) => sample.t - t);

/**
 * Reduces the heights in `span` to the lowest and the highest sample of each of `bucketCount`
 * buckets, plus the edges of `span` and of each gap that is at least one bucket long.
 */
export function decimateHeights(
  timeline: ClimbTimeline,
  span: TimeSpan,
  bucketCount: number,
): ProfilePoint[] {
  const bucketMs = (span.endT - span.startT) / bucketCount;
  return listRecordedSpans(timeline.segments, span, bucketMs).flatMap((recordedSpan) =>
    decimateRecordedSpan(timeline, recordedSpan, bucketMs),
  );
}

/** Splits `span` at multiples of `bucketMs`, so that panning keeps each bucket's content. */
export function splitIntoBuckets({ startT, endT }: TimeSpan, bucketMs: number): TimeSpan[] {
  const buckets: TimeSpan[] = [];
  for (let index = Math.floor(startT / bucketMs); index * bucketMs < endT; index++) {
    buckets.push({
      startT: Math.max(startT, index * bucketMs),
      endT: Math.min(endT, (index + 1) * bucketMs),
    });
  }
  return buckets;
}

function decimateRecordedSpan(
  timeline: ClimbTimeline,
  span: TimeSpan,
  bucketMs: number,
): ProfilePoint[] {
  const points: ProfilePoint[] = [];

  function addPoint(t: number, heightM: number): void {
    const previous = points[points.length - 1];
    if (previous?.t === t) return;
    if (previous) {
      const segment = findDominantSegment(timeline.segments, { startT: previous.t, endT: t });
      previous.type = segment?.type ?? null;
    }
    points.push({ t, heightM, type: null });
  }

  addPoint(span.startT, timeline.getHeightAt(span.startT));
  for (const { t, heightM } of listExtremeSamples(timeline, span, bucketMs)) {
    addPoint(timeline.toTimelineTime(t), timeline.toTimelineHeight(heightM, t));
  }
  addPoint(span.endT, timeline.getHeightAt(span.endT));
  return points;
}

/** Compares recorded heights: within one bucket, the drift correction is nearly constant. */
function listExtremeSamples(timeline: ClimbTimeline, span: TimeSpan, bucketMs: number): Sample[] {
  const { recordedSamples, toRecordedTime } = timeline;
  const samples: Sample[] = [];
  let startIndex = sampleBisector.right(recordedSamples, toRecordedTime(span.startT));
  for (const bucket of splitIntoBuckets(span, bucketMs)) {
    const endIndex = sampleBisector.right(recordedSamples, toRecordedTime(bucket.endT), startIndex);
    const extremes = findHeightExtremes(recordedSamples, startIndex, endIndex);
    startIndex = endIndex;
    if (!extremes) continue;
    const { lowest, highest } = extremes;
    if (lowest.t < highest.t) samples.push(lowest, highest);
    else samples.push(highest, lowest);
  }
  return samples;
}
