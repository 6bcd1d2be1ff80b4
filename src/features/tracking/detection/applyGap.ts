import { applyMovement } from "./applyMovement";
import { getNetHeight, type Movement, type Point } from "./movement";
import type { RunConfig } from "./run";
import { applyRest, closeRuns, getGaugedRun, type RunState } from "./runState";

/** A movement across a gap overlaps the recorded time on each side, so that segments hold its ends. */
export const GAP_OVERLAP_MS = 1000;

export interface Gap {
  /** The last sample before the gap and the first one after it. */
  start: Point;
  end: Point;
  /** False for a sensor dropout. */
  isPause: boolean;
  /** A smaller height change across the gap is noise. */
  toleranceM: number;
}

/**
 * A gap is a stop of its length. Height change across it counts toward a run that outlasts it, and
 * starts a run only in a dropout that is shorter than an anchor rest.
 */
export function applyGap(previousState: RunState, gap: Gap, config: RunConfig): RunState {
  const { start, end } = gap;
  const state = applyRest(previousState, end.t, config);
  const movement: Movement = {
    direction: end.heightM > start.heightM ? 1 : -1,
    start: { t: start.t - GAP_OVERLAP_MS, heightM: start.heightM },
    end: { t: end.t + GAP_OVERLAP_MS, heightM: end.heightM },
  };
  if (getNetHeight(movement) < gap.toleranceM) return state;

  const movedState = applyMovement(state, movement, config);
  const keepsOrigin = getGaugedRun(movedState)?.start === getGaugedRun(state)?.start;
  const isShortDropout =
    !gap.isPause && end.t - start.t < config.detectionSettings.minAnchorRestS * 1000;
  return keepsOrigin || isShortDropout ? movedState : closeRuns({ ...state, candidateRun: null });
}
