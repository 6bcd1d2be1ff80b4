import type { DetectionSettings } from "../types";
import { type Breakpoint, findStop } from "./breakpoint";
import { type HeightSeries, MEDIAN_DELAY_S } from "./heightSeries";
import type { Movement } from "./movement";
import { calculateRate, detectOnset, type Onset } from "./rateTest";
import { findSlowMovement } from "./slowMovement";
import type { Thresholds } from "./thresholds";

/** Time from its onset after which a state is shown. */
const STATE_HOLD_S = 10;
/** Number of rest windows that are searched for the stop. */
const STOP_WINDOW_COUNT = 2;

interface ActiveMovement extends Onset {
  /** The furthest smoothed height so far. */
  peak: { index: number; heightM: number };
  isHeld: boolean;
}

interface MovementUpdate {
  activeMovement: Movement | null;
  /** True once `activeMovement` has lasted for the state hold. */
  isHeld: boolean;
  completedMovement: Movement | null;
}

interface MovementDetector {
  /** Call once for each sample, after appending it to the series. */
  detectMovement: (t: number, thresholds: Thresholds) => MovementUpdate;
  /** Returns where the active movement stopped, if it has and the rate test is yet to show that. */
  findPendingStop: (thresholds: Thresholds) => Breakpoint | null;
}

export function createMovementDetector(
  series: HeightSeries,
  { climbRateMinMps, restWindowS }: DetectionSettings,
): MovementDetector {
  let restStartIndex = 0;
  let lastAscentIndex = 0;
  let active: ActiveMovement | null = null;

  function startMovement(thresholds: Thresholds): ActiveMovement | null {
    const onset = detectOnset(series, restStartIndex, thresholds);
    if (!onset) return null;
    const peak = {
      index: series.getLastIndex(),
      heightM: series.getTrailingMean(thresholds.smoothingS),
    };
    return { ...onset, peak, isHeld: false };
  }

  function fitStop(
    { direction, start }: Onset,
    endIndex: number,
    { smoothingS }: Thresholds,
  ): Breakpoint {
    const startIndex = Math.max(
      start.index,
      endIndex - STOP_WINDOW_COUNT * (restWindowS + smoothingS),
    );
    return findStop(series, { startIndex, endIndex, direction, smoothingS });
  }

  /** Returns the stop once `movement` has reversed, or has rested for the state hold. */
  function advanceMovement(movement: ActiveMovement, thresholds: Thresholds): Breakpoint | null {
    const index = series.getLastIndex();
    const heightM = series.getTrailingMean(thresholds.smoothingS);
    const retreatM = movement.direction * (movement.peak.heightM - heightM);
    if (retreatM > thresholds.toleranceM) return fitStop(movement, movement.peak.index, thresholds);
    if (retreatM <= 0) movement.peak = { index, heightM };

    // A fall passes the rate test for a whole window, but stops before the hold elapses.
    movement.isHeld ||= spansStateHold(
      movement.start.index,
      fitStop(movement, index, thresholds).index,
    );
    if (calculateRate(series, movement, restWindowS, thresholds) > climbRateMinMps) return null;
    const stop = fitStop(movement, index, thresholds);
    return spansStateHold(stop.index, index) ? stop : null;
  }

  function enterRest(completedMovement: (Movement & { end: Breakpoint }) | null): MovementUpdate {
    active = null;
    restStartIndex = completedMovement?.end.index ?? restStartIndex;
    return { activeMovement: null, isHeld: false, completedMovement };
  }

  return {
    detectMovement: (t, thresholds) => {
      active ??= startMovement(thresholds);
      if (!active) {
        return enterRest(findSlowMovement(series, { restStartIndex, lastAscentIndex }, thresholds));
      }
      if (active.direction === 1) lastAscentIndex = series.getLastIndex();

      const stop = advanceMovement(active, thresholds);
      const { direction, start, peak, isHeld } = active;
      if (stop) return enterRest({ direction, start, end: stop });
      const activeMovement = { direction, start, end: { t, heightM: peak.heightM } };
      return { activeMovement, isHeld, completedMovement: null };
    },
    findPendingStop: (thresholds) => {
      const stop = active && fitStop(active, series.getLastIndex(), thresholds);
      return stop?.index === series.getLastIndex() ? null : stop;
    },
  };
}

function spansStateHold(startIndex: number, endIndex: number): boolean {
  return endIndex - startIndex + MEDIAN_DELAY_S >= STATE_HOLD_S;
}
