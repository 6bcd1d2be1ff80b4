import { isMultiPitchRoute } from "../rope/usableRopeLength";
import type { RunKind, TrackerConfig } from "../trackerTypes";
import { getNetHeight, getProgress, type Movement, type Point } from "./movement";

/** Movement outside a run that nets less is rest. */
const MIN_RUN_HEIGHT_M = 4;
/** A shorter movement against a run is a fall in a pitch, or a re-ascent in a rappel. */
export const MAX_FALL_M = 8;
/** A return to within this height of a run's start ends the run. */
const ORIGIN_TOLERANCE_M = 2.5;
/** Weather moves the measured height of the ground during a long pitch. */
const DRIFT_M_PER_HOUR = 5;
const MAX_DRIFT_M = 3;
/** Longest hang below `MIN_RUN_HEIGHT_M` on a `single` or `sport` route. */
const MAX_PROVISIONAL_HANG_S = 420;
/** Absorbs the rounding of pressure on capture. */
const HEIGHT_RESOLUTION_M = 0.015;

export type RunConfig = Pick<TrackerConfig, "routeType" | "detectionSettings">;

/** A pitch (up) or a rappel (down). `start` is the rope origin. */
export interface Run extends Movement {
  /** The movements in the run's direction. */
  movements: readonly Movement[];
  /** The furthest point reached. After a fall, `end` can lie behind it. */
  peak: Point;
}

export function getRunKind({ direction }: Movement): RunKind {
  return direction === 1 ? "pitch" : "rappel";
}

export function createRun(movement: Movement): Run {
  return { ...movement, movements: [movement], peak: movement.end };
}

export function joinRuns(first: Run, second: Run): Run {
  const hasNewPeak = getProgress(first.direction, first.peak, second.peak) > 0;
  return {
    ...first,
    end: second.end,
    movements: [...first.movements, ...second.movements],
    peak: hasNewPeak ? second.peak : first.peak,
  };
}

export function hasMinRunHeight(run: Run): boolean {
  return getNetHeight(run) >= MIN_RUN_HEIGHT_M - HEIGHT_RESOLUTION_M;
}

export function isAtOrigin(run: Run, point: Point): boolean {
  const elapsedHours = (point.t - run.start.t) / 3_600_000;
  const driftM = Math.min(MAX_DRIFT_M, DRIFT_M_PER_HOUR * elapsedHours);
  return getProgress(run.direction, run.start, point) <= ORIGIN_TOLERANCE_M + driftM;
}

/** True if a retreat to `point` leaves `run` open. */
export function isWithinFall(run: Run, point: Point): boolean {
  const retreatM = getProgress(run.direction, point, run.peak);
  return retreatM < MAX_FALL_M - HEIGHT_RESOLUTION_M && !isAtOrigin(run, point);
}

/** Returns the belay rest for an ascent and the anchor rest for a descent. */
export function getStationRestMs(
  { direction }: Movement,
  { detectionSettings }: RunConfig,
): number {
  return (
    1000 * (direction === 1 ? detectionSettings.minBelayRestS : detectionSettings.minAnchorRestS)
  );
}

/** Returns the rest that ends `run`, or that withdraws it if it is not confirmed. */
export function getRestTimeoutMs(run: Run, isConfirmed: boolean, config: RunConfig): number {
  const allowsHangs = run.direction === 1 && !isMultiPitchRoute(config.routeType);
  if (!allowsHangs) return getStationRestMs(run, config);
  return isConfirmed ? Infinity : MAX_PROVISIONAL_HANG_S * 1000;
}
