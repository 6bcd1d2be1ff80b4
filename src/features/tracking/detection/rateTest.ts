import { type Breakpoint, findOnset } from "./breakpoint";
import type { HeightSeries } from "./heightSeries";
import type { Direction } from "./movement";
import type { Thresholds } from "./thresholds";

/** The noise estimate needs this many samples. */
const WARM_UP_S = 4;
/** Number of rate windows that are searched for the onset. */
const ONSET_WINDOW_COUNT = 2;

export interface Onset {
  direction: Direction;
  start: Breakpoint;
}

/** Returns the onset if the height has left the current rest at over `climbRateMinMps`. */
export function detectOnset(
  series: HeightSeries,
  restStartIndex: number,
  { rateWindowS, smoothingS, toleranceM }: Thresholds,
): Onset | null {
  const endIndex = series.getLastIndex();
  if (endIndex < WARM_UP_S + smoothingS) return null;

  // The reference is a mean centred one rate window ago, limited to the current rest.
  const centreIndex = endIndex - Math.floor(smoothingS / 2) - rateWindowS;
  const referenceStartIndex = Math.max(restStartIndex, centreIndex - Math.floor(rateWindowS / 2));
  const referenceEndIndex = Math.max(
    referenceStartIndex + smoothingS - 1,
    2 * centreIndex - referenceStartIndex,
  );
  const referenceM = series.getMean(referenceStartIndex, Math.min(endIndex, referenceEndIndex));
  const heightM = series.getMean(Math.max(restStartIndex, endIndex - smoothingS + 1), endIndex);
  if (Math.abs(heightM - referenceM) <= toleranceM) return null;

  const direction = heightM > referenceM ? 1 : -1;
  const startIndex = Math.max(restStartIndex, endIndex - ONSET_WINDOW_COUNT * rateWindowS);
  return { direction, start: findOnset(series, { startIndex, endIndex, direction, smoothingS }) };
}

/** Returns the rate in the direction of `onset`, over the longer of `minWindowS` and `smoothingS`. */
export function calculateRate(
  series: HeightSeries,
  { direction, start }: Onset,
  minWindowS: number,
  { smoothingS }: Thresholds,
): number {
  const windowS = Math.max(minWindowS, smoothingS);
  const isAfterOnset = series.getLastIndex() - windowS > start.index;
  const earlierM = isAfterOnset ? series.getTrailingMean(smoothingS, windowS) : start.heightM;
  return (direction * (series.getTrailingMean(smoothingS) - earlierM)) / windowS;
}
