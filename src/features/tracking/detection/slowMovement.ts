import { type Breakpoint, findOnset, findStop } from "./breakpoint";
import type { HeightSeries } from "./heightSeries";
import type { Movement } from "./movement";
import type { Thresholds } from "./thresholds";

const LOOKBACK_S = 280;
/** Share of the lookback that is averaged at each of its ends. */
const AVERAGING_RATIO = 0.3;
const MIN_AVERAGING_S = 30;
/** Between the two averages this is 18 m an hour: slow aid climbing, but twice a strong drift. */
const MIN_ASCENT_M = 1;
/** A slow descent is rare, and so more often noise than a slow ascent is. */
const DESCENT_FACTOR = 1.6;
/** The long averages leave less noise than the rate test has. */
const TOLERANCE_RATIO = 0.6;

/** Finds a movement in the current rest that is too slow or too small for the rate test. */
export function findSlowMovement(
  series: HeightSeries,
  restStartIndex: number,
  { toleranceM, smoothingS }: Thresholds,
): (Movement & { end: Breakpoint }) | null {
  // The newest heights are left to the rate test, which places a fast movement more precisely.
  const endIndex = series.getLastIndex() - smoothingS;
  const startIndex = Math.max(restStartIndex, endIndex - LOOKBACK_S);
  const averagingS = Math.floor((endIndex - startIndex) * AVERAGING_RATIO);
  if (averagingS < MIN_AVERAGING_S) return null;

  const changeM =
    series.getMean(endIndex - averagingS, endIndex) -
    series.getMean(startIndex, startIndex + averagingS);
  const minAscentM = Math.max(MIN_ASCENT_M, TOLERANCE_RATIO * toleranceM);
  if (changeM < minAscentM && -changeM < DESCENT_FACTOR * minAscentM) return null;

  const direction = changeM > 0 ? 1 : -1;
  const options = { startIndex, endIndex, direction, smoothingS } as const;
  // The range can have a stop at both ends, so each breakpoint narrows the fit of the other.
  const end = findStop(series, { ...options, startIndex: findOnset(series, options).index });
  return { direction, start: findOnset(series, { ...options, endIndex: end.index }), end };
}
