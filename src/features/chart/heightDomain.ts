import { extent } from "d3-array";

import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { ProfilePoint } from "@/features/tracking/types";

import { decimateHeights } from "./decimateHeights";

/** A narrower axis would magnify the sensor noise. */
const MIN_HEIGHT_RANGE_M = 10;
/** Enough buckets for the drift correction to be nearly constant within each. */
const RANGE_BUCKET_COUNT = 32;

/** Returns the bottom and the top of a height axis that contains `points`, in metres. */
export function calculateHeightDomain(points: readonly ProfilePoint[]): [number, number] {
  const [lowestM, highestM] = getHeightExtent(points);
  return [lowestM, Math.max(highestM, lowestM + MIN_HEIGHT_RANGE_M)];
}

/** Returns the lowest and the highest height of the whole climb, in metres. */
export function findHeightRange(timeline: ClimbTimeline): [number, number] {
  const span = { startT: 0, endT: timeline.endT };
  return getHeightExtent(decimateHeights(timeline, span, RANGE_BUCKET_COUNT));
}

/** Returns the height that is labelled 0 on axes that count from `originT`. */
export function getOriginHeight(timeline: ClimbTimeline, originT: number): number {
  return originT > 0 ? timeline.getHeightAt(originT) : 0;
}

function getHeightExtent(points: readonly ProfilePoint[]): [number, number] {
  const [lowestM = 0, highestM = 0] = extent(points, (point) => point.heightM);
  return [lowestM, highestM];
}
