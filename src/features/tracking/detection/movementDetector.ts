import type { DetectionSettings } from "../types";
import { type Breakpoint, findOnset, findStop } from "./breakpoint";
import { type HeightSeries, MEDIAN_DELAY_S } from "./heightSeries";
import type { Direction, Movement } from "./movement";
import { findSlowAscent } from "./slowAscent";
import type { Thresholds } from "./thresholds";

/** Time from its onset after which a state is shown. */
const STATE_HOLD_S = 10;
/** A movement that has stopped for this time before its hold elapses, such as a fall, is not shown. */
const RECENT_RATE_WINDOW_S = 4;
/** Length of the range that a breakpoint is fitted to, in windows of the test that triggered it. */
const FIT_WINDOW_COUNT = 2;

interface ActiveMovement {
  direction: Direction;
  start: Breakpoint;
  /** The furthest smoothed height so far. */
  peak: { index: number; heightM: number };
  isHeld: boolean;
}

export interface MovementUpdate {
  activeMovement: Movement | null;
  /** True once `activeMovement` has lasted for the state hold. */
  isHeld: boolean;
  completedMovement: Movement | null;
}

/** Returns a function to call after each append to `series`. */
export function createMovementDetector(
  series: HeightSeries,
  settings: DetectionSettings,
): (t: number, thresholds: Thresholds) => MovementUpdate {
  let restStartIndex = 0;
  let active: ActiveMovement | null = null;

  function getSmoothedHeight(index: number, { smoothingS }: Thresholds): number {
    return series.getMean(index - smoothingS + 1, index);
  }

  function detectStart(index: number, thresholds: Thresholds): ActiveMovement | null {
    const { rateWindowS, smoothingS, toleranceM } = thresholds;
    // The reference is a mean centred one rate window ago, limited to the current rest.
    const referenceEnd = index - Math.round((smoothingS - 1 + rateWindowS) / 2);
    const referenceM = series.getMean(
      Math.max(restStartIndex, referenceEnd - rateWindowS),
      Math.min(index, Math.max(restStartIndex + smoothingS - 1, referenceEnd)),
    );
    const heightM = series.getMean(Math.max(restStartIndex, index - smoothingS + 1), index);
    if (Math.abs(heightM - referenceM) <= toleranceM) return null;

    const direction = heightM > referenceM ? 1 : -1;
    const fitStartIndex = Math.max(restStartIndex, index - FIT_WINDOW_COUNT * rateWindowS);
    const start = findOnset(series, fitStartIndex, index, direction);
    return { direction, start, peak: { index, heightM }, isHeld: false };
  }

  function isAboveMinRate(
    { direction, start }: ActiveMovement,
    index: number,
    minWindowS: number,
    thresholds: Thresholds,
  ): boolean {
    const windowS = Math.max(minWindowS, thresholds.smoothingS);
    const earlierM =
      index - windowS > start.index
        ? getSmoothedHeight(index - windowS, thresholds)
        : start.heightM;
    const progressM = direction * (getSmoothedHeight(index, thresholds) - earlierM);
    return progressM > settings.climbRateMinMps * windowS;
  }

  function detectStop(
    movement: ActiveMovement,
    index: number,
    thresholds: Thresholds,
  ): Breakpoint | null {
    const { direction, start, peak } = movement;
    const retreatM = direction * (peak.heightM - getSmoothedHeight(index, thresholds));
    const hasReversed = retreatM > thresholds.toleranceM;
    if (!hasReversed && isAboveMinRate(movement, index, settings.restWindowS, thresholds))
      return null;

    const fitEndIndex = hasReversed ? peak.index : index;
    const fitLengthS = FIT_WINDOW_COUNT * (settings.restWindowS + thresholds.smoothingS);
    const stop = findStop(
      series,
      Math.max(start.index, fitEndIndex - fitLengthS),
      fitEndIndex,
      direction,
    );
    return hasReversed || hasHoldElapsed(stop, index) ? stop : null;
  }

  function advance(movement: ActiveMovement, index: number, thresholds: Thresholds): void {
    const heightM = getSmoothedHeight(index, thresholds);
    if (movement.direction * (heightM - movement.peak.heightM) >= 0)
      movement.peak = { index, heightM };
    movement.isHeld ||=
      hasHoldElapsed(movement.start, index) &&
      isAboveMinRate(movement, index, RECENT_RATE_WINDOW_S, thresholds);
  }

  return (t, thresholds) => {
    const index = series.getLastIndex();
    active ??= detectStart(index, thresholds);
    if (!active) {
      const slowAscent = findSlowAscent(series, restStartIndex, thresholds);
      restStartIndex = slowAscent?.end.index ?? restStartIndex;
      return { activeMovement: null, isHeld: false, completedMovement: slowAscent };
    }

    advance(active, index, thresholds);
    const { direction, start, peak, isHeld } = active;
    const stop = detectStop(active, index, thresholds);
    if (!stop) {
      const activeMovement = { direction, start, end: { t, heightM: peak.heightM } };
      return { activeMovement, isHeld, completedMovement: null };
    }

    active = null;
    restStartIndex = stop.index;
    return {
      activeMovement: null,
      isHeld: false,
      completedMovement: { direction, start, end: stop },
    };
  };
}

function hasHoldElapsed(onset: Breakpoint, index: number): boolean {
  return index - onset.index + MEDIAN_DELAY_S >= STATE_HOLD_S;
}
