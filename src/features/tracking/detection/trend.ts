import type { HeightSeries } from "./heightSeries";
import type { Thresholds } from "./thresholds";

/** Share of the tolerance by which the height at rest may lag behind the trend. */
const MAX_LAG_RATIO = 0.3;

/**
 * Extrapolates two short means to the present, which cancels their delay. At rest the steadier long
 * mean is the height, kept near the trend because a movement may have begun undetected.
 */
export function estimateTrend(
  series: HeightSeries,
  isMoving: boolean,
  { smoothingS, trendS, toleranceM }: Thresholds,
): { heightM: number; speedMps: number } {
  const recentM = series.getTrailingMean(trendS);
  const speedMps = (recentM - series.getTrailingMean(trendS, trendS)) / trendS;
  const trendM = recentM + (speedMps * (trendS - 1)) / 2;
  if (isMoving) return { heightM: trendM, speedMps };

  const maxLagM = MAX_LAG_RATIO * toleranceM;
  const smoothedM = series.getTrailingMean(smoothingS);
  return {
    heightM: Math.min(trendM + maxLagM, Math.max(trendM - maxLagM, smoothedM)),
    speedMps: 0,
  };
}
