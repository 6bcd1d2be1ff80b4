import { getNetHeight, getProgress, type Movement } from "./movement";
import {
  createRun,
  getStationRestMs,
  hasMinRunHeight,
  isAtOrigin,
  isWithinFall,
  joinRuns,
  type Run,
  type RunConfig,
} from "./run";
import {
  applyRest,
  closeRuns,
  getFall,
  getOpenRun,
  MIN_FALL_M,
  MIN_PROGRESS_M,
  type RunState,
} from "./runState";

/** A smaller descent is sitting down or weighting the rope. */
const MIN_DESCENT_M = 1.5;
/** A smaller descent starts a rappel only if more descent follows within this time. */
const SMALL_DESCENT_TIMEOUT_MS = 45_000;
/** A candidate is withdrawn when less than this share of its height remains. */
const MIN_RETAINED_RATIO = 0.5;

/** Assigns one movement to a pitch, a rappel, a fall or nothing. */
export function applyMovement(
  previousState: RunState,
  detected: Movement,
  config: RunConfig,
): RunState {
  const { boundary } = previousState;
  const movement =
    boundary && detected.start.t <= boundary.t ? { ...detected, start: boundary } : detected;
  if (movement.end.t <= movement.start.t || getNetHeight(movement) < MIN_PROGRESS_M)
    return previousState;

  const state = { ...applyRest(previousState, movement.start.t, config), boundary: movement.end };
  const openRun = getOpenRun(state);
  if (openRun?.direction === movement.direction) return extendOpenRun(state, openRun, movement);

  const candidateRun = updateCandidate(state.candidateRun, movement);
  // A movement against the candidate must not confirm it.
  if (candidateRun === state.candidateRun) return state;
  const confirmedState = confirmCandidate({ ...state, candidateRun: null }, candidateRun, config);
  return confirmedState ?? { ...state, candidateRun };
}

function extendOpenRun(state: RunState, openRun: Run, movement: Movement): RunState {
  const fall = getFall(state);
  const progressM = getProgress(openRun.direction, (fall ?? openRun).end, movement.end);
  const minProgressM = openRun.direction === 1 ? MIN_PROGRESS_M : MIN_DESCENT_M;
  if (progressM < (fall ? MIN_FALL_M : minProgressM)) return state;
  return { ...state, currentRun: joinRuns(openRun, createRun(movement)), candidateRun: null };
}

function updateCandidate(candidate: Run | null, movement: Movement): Run {
  const run = createRun(movement);
  if (!candidate || isExpiredSmallDescent(candidate, movement.start.t)) return run;

  const isContinuation = candidate.direction === movement.direction;
  const retainedM = getProgress(
    candidate.direction,
    candidate.start,
    isContinuation ? movement.start : movement.end,
  );
  if (retainedM < MIN_RETAINED_RATIO * getNetHeight(candidate)) return run;
  return isContinuation ? joinRuns(candidate, run) : candidate;
}

function isExpiredSmallDescent(candidate: Run, t: number): boolean {
  const isSmallDescent = candidate.direction === -1 && getNetHeight(candidate) < MIN_DESCENT_M;
  return isSmallDescent && t - candidate.end.t > SMALL_DESCENT_TIMEOUT_MS;
}

/** Returns null while `candidate` is not a run. */
function confirmCandidate(state: RunState, candidate: Run, config: RunConfig): RunState | null {
  if (!hasMinRunHeight(candidate)) return null;

  const { interruptedRun, currentRun } = state;
  const hasReturned = interruptedRun && currentRun && isAtOrigin(interruptedRun, currentRun.peak);
  const resumesInterruptedRun =
    interruptedRun?.direction === candidate.direction &&
    currentRun &&
    !hasReturned &&
    candidate.start.t - currentRun.end.t < getStationRestMs(interruptedRun, config);
  if (resumesInterruptedRun) {
    return {
      ...state,
      interruptedRun: null,
      currentRun: joinRuns(interruptedRun, candidate),
      hasCurrentRunEnded: false,
    };
  }

  const openRun = getOpenRun(state);
  // A rappel that has reached the base of its pitch is complete, so an ascent is no re-ascent.
  if (!openRun || (hasReturned && openRun.direction === -1))
    return { ...closeRuns(state), currentRun: candidate };
  if (isWithinFall(openRun, candidate.end)) return null;
  return {
    ...closeRuns({ ...state, currentRun: null }),
    interruptedRun: openRun,
    currentRun: candidate,
  };
}
