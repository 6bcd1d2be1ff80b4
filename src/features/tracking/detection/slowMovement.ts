import { type Breakpoint, findOnset, findStop } from "./breakpoint";
import type { HeightSeries } from "./heightSeries";
import type { Movement } from "./movement";
import { MAX_WEATHER_RATE_MPS, type Thresholds } from "./thresholds";

const LOOKBACK_S = 280;
/** Share of the lookback that is averaged at each of its ends. */
const AVERAGING_RATIO = 0.3;
const MIN_AVERAGING_S = 30;
/** The largest change that weather causes between the two averages. */
const MAX_WEATHER_CHANGE_M = MAX_WEATHER_RATE_MPS * LOOKBACK_S * (1 - AVERAGING_RATIO);
/** The long averages leave less noise than the rate test has, so shares of its tolerance suffice. */
const WEATHER_TOLERANCE_RATIO = 0.35;
const STEP_TOLERANCE_RATIO = 0.45;
/** A step is a short ascent between two gear stops. It can be smaller than a weather change. */
const MIN_STEP_M = 0.9;
/** Weather changes the height throughout the lookback; a step, in less than this share of it. */
const MAX_STEP_DURATION_RATIO = 0.9;
/** After this time without an ascent that passed the rate test, steps must outpace the weather. */
const STEP_TIMEOUT_S = 420;
const MIN_STEP_RATE_MPS = 1.1 * MAX_WEATHER_RATE_MPS;

/** Finds a movement in the current rest that is too slow or too small for the rate test. */
export function findSlowMovement(
  series: HeightSeries,
  { restStartIndex, lastAscentIndex }: { restStartIndex: number; lastAscentIndex: number },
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
  const exceedsWeather =
    Math.abs(changeM) > MAX_WEATHER_CHANGE_M + WEATHER_TOLERANCE_RATIO * toleranceM;
  const mayBeStep =
    changeM >= Math.max(MIN_STEP_M, STEP_TOLERANCE_RATIO * toleranceM) &&
    isAscentOngoing(series, lastAscentIndex);
  if (!exceedsWeather && !mayBeStep) return null;

  const direction = changeM > 0 ? 1 : -1;
  const options = { startIndex, endIndex, direction, smoothingS } as const;
  // The range can have a stop at both ends, so each breakpoint narrows the fit of the other.
  const end = findStop(series, { ...options, startIndex: findOnset(series, options).index });
  const start = findOnset(series, { ...options, endIndex: end.index });
  const isStep = end.index - start.index < MAX_STEP_DURATION_RATIO * (endIndex - startIndex);
  return exceedsWeather || isStep ? { direction, start, end } : null;
}

function isAscentOngoing(series: HeightSeries, lastAscentIndex: number): boolean {
  const elapsedS = series.getLastIndex() - lastAscentIndex;
  const gainM =
    series.getTrailingMean(MIN_AVERAGING_S) - series.getTrailingMean(MIN_AVERAGING_S, elapsedS);
  return elapsedS < STEP_TIMEOUT_S || gainM > MIN_STEP_RATE_MPS * elapsedS;
}
