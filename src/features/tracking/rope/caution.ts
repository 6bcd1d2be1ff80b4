import type { Detection } from "../detection/detector";
import { getNetHeight, type Point } from "../detection/movement";
import { hasMinRunHeight, MAX_FALL_M } from "../detection/run";
import { getOpenRun } from "../detection/runState";
import { calculateRouteDistance } from "../routeDistance";
import type { RopeWarning, TrackerConfig } from "../trackerTypes";
import { calculateWarningLead } from "./ropeGauge";
import { getUsableRopeLength } from "./usableRopeLength";
import { findWarning, getWarningZones } from "./warningZones";

/**
 * A long tangle looks like an anchor, so the rope may still hang from the start of an earlier
 * descent. Adds the start of the latest descent to `origins`. Only a long ascent removes them all.
 */
export function updateOrigins(origins: readonly Point[], { runs }: Detection): readonly Point[] {
  const run = [runs.candidateRun, getOpenRun(runs)].find((item) => item && hasMinRunHeight(item));
  if (!run) return origins;
  if (run.direction === 1) return getNetHeight(run) < MAX_FALL_M ? origins : [];
  return origins.some(({ t }) => t === run.start.t) ? origins : [...origins, run.start];
}

export function isWithinReach(origin: Point, point: Point, config: TrackerConfig): boolean {
  const distanceM = calculateRouteDistance(origin.heightM - point.heightM, config.slopeDeg);
  return distanceM < getUsableRopeLength("rappel", config);
}

/** Returns the warning that applies if the rope hangs from `origin`. */
export function findCaution(
  origin: Point,
  detection: Detection,
  config: TrackerConfig,
): RopeWarning | null {
  return findWarning(
    getWarningZones("rappel", config),
    calculateRouteDistance(origin.heightM - detection.motion.heightM, config.slopeDeg),
    calculateWarningLead("rappel", detection, config.slopeDeg),
  );
}
