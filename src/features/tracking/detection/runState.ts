import { getNetHeight, getProgress, type Point } from "./movement";
import {
  getRestTimeoutMs,
  getStationRestMs,
  hasMinRunHeight,
  type Run,
  type RunConfig,
} from "./run";

/** A smaller retreat is a change of stance or noise, and does not interrupt a rest. */
export const MIN_FALL_M = 2;
/** A smaller advance is a change of stance or noise, and does not extend a run. */
export const MIN_PROGRESS_M = 0.5;

/** Immutable. Runs are listed in time order. */
export interface RunState {
  closedRuns: readonly Run[];
  /** Reopens if `currentRun` proves to be a long fall or a re-ascent. */
  interruptedRun: Run | null;
  /** The last confirmed run. */
  currentRun: Run | null;
  /** True while a `currentRun` that a rest has ended waits for the outcome of `interruptedRun`. */
  hasCurrentRunEnded: boolean;
  /** Movement outside the current run or against it that is not yet a run. */
  candidateRun: Run | null;
  /** No later movement starts before this point. */
  boundary: Point | null;
}

export const INITIAL_RUN_STATE: RunState = {
  closedRuns: [],
  interruptedRun: null,
  currentRun: null,
  hasCurrentRunEnded: false,
  candidateRun: null,
  boundary: null,
};

export function getOpenRun(state: RunState): Run | null {
  return state.hasCurrentRunEnded ? null : state.currentRun;
}

/** Returns the run that the rope gauge measures, confirmed or not. */
export function getGaugedRun(state: RunState): Run | null {
  return getOpenRun(state) ?? state.candidateRun;
}

/** Returns the confirmed runs that are not closed. */
export function getRevisableRuns({ interruptedRun, currentRun }: RunState): Run[] {
  return [interruptedRun, currentRun].filter((run) => run !== null);
}

/** Ends each run whose rest has reached its timeout at `t`. Returns `state` itself if none has. */
export function applyRest(state: RunState, t: number, config: RunConfig): RunState {
  const openRun = getOpenRun(state);
  const { candidateRun, currentRun, interruptedRun } = state;
  if (openRun) {
    const restStart = (getFall(state) ?? openRun).end;
    if (t - restStart.t < getRestTimeoutMs(openRun, true, config)) return state;
    return applyRest({ ...state, hasCurrentRunEnded: true }, t, config);
  }
  if (candidateRun && t - candidateRun.end.t >= getRestTimeoutMs(candidateRun, false, config)) {
    return applyRest({ ...state, candidateRun: null }, t, config);
  }
  if (!currentRun) return state;

  const resumeT =
    candidateRun && candidateRun.direction !== currentRun.direction ? candidateRun.start.t : t;
  const canResume =
    interruptedRun && resumeT - currentRun.end.t < getStationRestMs(interruptedRun, config);
  return canResume ? state : closeRuns(state);
}

/** Ends the open run at the height of `point`, and withdraws a candidate. */
export function applyMark(state: RunState, point: Point): RunState {
  const openRun = getOpenRun(state);
  const markedRun = openRun && { ...openRun, end: point };
  const hasMoved = openRun && Math.abs(getProgress(1, openRun.end, point)) >= MIN_PROGRESS_M;
  const currentRun =
    markedRun && hasMoved && hasMinRunHeight(markedRun) ? markedRun : state.currentRun;
  return closeRuns({ ...state, currentRun, candidateRun: null, boundary: point });
}

/** Returns the candidate if it is a real retreat from the open run. */
export function getFall({ candidateRun }: RunState): Run | null {
  return candidateRun && getNetHeight(candidateRun) >= MIN_FALL_M ? candidateRun : null;
}

export function closeRuns(state: RunState): RunState {
  return {
    ...state,
    closedRuns: [...state.closedRuns, ...getRevisableRuns(state)],
    interruptedRun: null,
    currentRun: null,
    hasCurrentRunEnded: false,
  };
}
