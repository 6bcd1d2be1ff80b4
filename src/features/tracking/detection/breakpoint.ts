import { mean, median } from "d3-array";

import { type HeightSeries, MEDIAN_DELAY_S } from "./heightSeries";
import type { Direction, Point } from "./movement";

/** Longest part of a stop that is measured for its height. */
const MAX_LEVEL_S = 60;

/** A boundary between a stop and a movement. */
export interface Breakpoint extends Point {
  index: number;
}

/** Fits a stop followed by a movement to the inclusive index range. */
export function findOnset(
  series: HeightSeries,
  startIndex: number,
  endIndex: number,
  direction: Direction,
): Breakpoint {
  const { offset, levelM } = fitHinge(series.getHeights(startIndex, endIndex), direction);
  const index = startIndex + offset;
  return { index, t: series.getTime(index), heightM: levelM };
}

/** Fits a movement followed by a stop to the inclusive index range. */
export function findStop(
  series: HeightSeries,
  startIndex: number,
  endIndex: number,
  direction: Direction,
): Breakpoint {
  const { offset, levelM } = fitHinge(
    series.getHeights(startIndex, endIndex).reverse(),
    -direction,
  );
  const index = endIndex - offset;
  return { index, t: series.getTime(index), heightM: levelM };
}

/**
 * Least-squares fit of a level that turns into a slope of sign `slopeSign` at `offset`. The best
 * offset is the one whose ramp (0 up to the offset, then 1, 2, 3...) correlates most with the heights.
 */
function fitHinge(heightsM: number[], slopeSign: number): { offset: number; levelM: number } {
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

  // After Start or a gap the sampler's median is not yet full, and blurs the heights at the hinge.
  const levelCount = Math.max(1, best.offset + 1 - MEDIAN_DELAY_S);
  return {
    offset: best.offset,
    levelM: median(heightsM.slice(0, levelCount).slice(-MAX_LEVEL_S)) ?? meanM,
  };
}
