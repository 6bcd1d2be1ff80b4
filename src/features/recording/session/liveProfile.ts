import { bisector, range } from "d3-array";

import type { TrackingState } from "@/features/tracking/trackerTypes";
import type { ProfilePoint, Segment, SegmentType } from "@/features/tracking/types";

const MAX_STEP_COUNT = 96;
const MIN_STEP_MS = 1000;
/** A step over several segments is drawn as a rest unless its height changes by this much. */
const MIN_MOVEMENT_M = 2;

const segmentBisector = bisector((segment: Segment) => segment.endT);

type SegmentLists = Pick<TrackingState, "settledSegments" | "openSegments">;

interface GridPoint {
  t: number;
  heightM: number;
  segment: Segment;
}

/** Returns null in a gap. */
function findGridPoint(
  { settledSegments, openSegments }: SegmentLists,
  t: number,
): GridPoint | null {
  const segments = t <= (settledSegments.at(-1)?.endT ?? -1) ? settledSegments : openSegments;
  const segment = segments[segmentBisector.left(segments, t)];
  if (!segment || t < segment.startT) return null;
  const { startT, endT, startHeightM, endHeightM } = segment;
  const fraction = endT > startT ? (t - startT) / (endT - startT) : 1;
  return { t, heightM: startHeightM + (endHeightM - startHeightM) * fraction, segment };
}

function getStepType(start: GridPoint, end: GridPoint): SegmentType {
  if (start.segment === end.segment) return start.segment.type;
  const changeM = end.heightM - start.heightM;
  if (Math.abs(changeM) < MIN_MOVEMENT_M) return "rest";
  return changeM > 0 ? "climb" : "rappel";
}

/**
 * Reads the segments at a bounded number of times. The step is a power of two, so the earlier
 * points keep their times as the recording grows and the line doesn't flicker.
 */
export function createLiveProfile(state: SegmentLists): ProfilePoint[] {
  const endT = (state.openSegments.at(-1) ?? state.settledSegments.at(-1))?.endT ?? 0;
  const stepMs = 2 ** Math.ceil(Math.log2(Math.max(MIN_STEP_MS, endT / MAX_STEP_COUNT)));
  const points = [...range(0, endT, stepMs), endT].map((t) => findGridPoint(state, t));
  return points.flatMap((point, index) => {
    if (!point) return [];
    const nextPoint = index === points.length - 1 ? point : points[index + 1];
    const type = nextPoint ? getStepType(point, nextPoint) : null;
    return { t: point.t, heightM: point.heightM, type };
  });
}
