import { mean, median } from "d3-array";

import { type HeightSeries, MEDIAN_DELAY_S } from "./heightSeries";
import type { Direction, Point } from "./movement";

/** Longest part of a stop that is measured for its height. */
const MAX_LEVEL_S = 60;

/** A boundary between a stop and a movement, at the height of the stop. */
export interface Breakpoint extends Point {
  index: number;
}

interface FitOptions {
  /** Inclusive index range. */
  startIndex: number;
  endIndex: number;
  direction: Direction;
  /** A shorter stop is measured over this time all the same, so that no outlier is its height. */
  smoothingS: number;
}

/** Fits a stop followed by a movement. */
export function findOnset(
  series: HeightSeries,
  { startIndex, endIndex, direction, smoothingS }: FitOptions,
): Breakpoint {
  const index = startIndex + fitHinge(series.getHeights(startIndex, endIndex), direction);
  // After Start or a gap the sampler's median is not yet full, and blurs the heights at the onset.
  const levelEndIndex = Math.max(startIndex, index - MEDIAN_DELAY_S);
  const heightM = measureLevel(
    series,
    Math.max(startIndex, index - MAX_LEVEL_S),
    levelEndIndex,
    smoothingS,
  );
  return { index, t: series.getTime(index), heightM };
}

/** Fits a movement followed by a stop. */
export function findStop(
  series: HeightSeries,
  { startIndex, endIndex, direction, smoothingS }: FitOptions,
): Breakpoint {
  const index = endIndex - fitHinge(series.getHeights(startIndex, endIndex).reverse(), -direction);
  const heightM = measureLevel(series, index, Math.min(endIndex, index + MAX_LEVEL_S), smoothingS);
  return { index, t: series.getTime(index), heightM };
}

function measureLevel(
  series: HeightSeries,
  startIndex: number,
  endIndex: number,
  minLengthS: number,
): number {
  const paddingS = Math.max(0, Math.floor((minLengthS - (endIndex - startIndex)) / 2));
  return median(series.getHeights(startIndex - paddingS, endIndex + paddingS)) ?? 0;
}

/**
 * Returns the offset at which a level turns into a slope of sign `slopeSign`, by least squares: the
 * offset whose ramp (0 up to it, then 1, 2, 3 and so on) correlates most with the heights.
 */
function fitHinge(heightsM: readonly number[], slopeSign: number): number {
  const meanM = mean(heightsM) ?? 0;
  let best = { offset: heightsM.length - 1, score: 0 };
  let deviationSum = 0;
  let covariance = 0;
  let rampSum = 0;
  let rampSquareSum = 0;

  for (let rampLength = 1; rampLength < heightsM.length; rampLength++) {
    const offset = heightsM.length - 1 - rampLength;
    deviationSum += (heightsM[offset + 1] ?? meanM) - meanM;
    covariance += deviationSum;
    rampSum += rampLength;
    rampSquareSum += rampLength ** 2;
    const score =
      (slopeSign * covariance) / Math.sqrt(rampSquareSum - rampSum ** 2 / heightsM.length);
    if (score > best.score) best = { offset, score };
  }
  return best.offset;
}
