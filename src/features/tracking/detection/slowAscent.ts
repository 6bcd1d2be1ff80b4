import { type Breakpoint, findOnset, findStop } from "./breakpoint";
import type { HeightSeries } from "./heightSeries";
import type { Movement } from "./movement";
import type { Thresholds } from "./thresholds";

/** `MIN_GAIN_M` within this time is 20 m an hour: slow aid climbing, yet over twice a weather drift. */
const LOOKBACK_S = 220;
const MIN_GAIN_M = 1;
const AVERAGING_S = 40;
/** Averaging over `AVERAGING_S` leaves less noise than the rate test has. */
const TOLERANCE_RATIO = 0.8;

/** Finds an ascent in the current rest that is too slow or too small for the rate test. */
export function findSlowAscent(
  series: HeightSeries,
  restStartIndex: number,
  { toleranceM }: Thresholds,
): (Movement & { end: Breakpoint }) | null {
  const index = series.getLastIndex();
  const startIndex = Math.max(restStartIndex, index - LOOKBACK_S);
  if (index - startIndex < AVERAGING_S) return null;

  const gainM =
    series.getMean(index - AVERAGING_S, index) -
    series.getMean(startIndex, startIndex + AVERAGING_S);
  if (gainM < Math.max(MIN_GAIN_M, TOLERANCE_RATIO * toleranceM)) return null;

  const approximateStart = findOnset(series, startIndex, index, 1);
  const end = findStop(series, approximateStart.index, index, 1);
  return { direction: 1, start: findOnset(series, startIndex, end.index, 1), end };
}
