import { getNetHeight } from "../detection/movement";
import type { Run } from "../detection/run";
import { calculateRouteDistance } from "../routeDistance";
import type { RopeWarning, TrackerConfig } from "../trackerTypes";
import { findWarning, getWarningZones } from "./warningZones";

/**
 * A long tangle looks like an anchor, so the rope may still hang from an earlier origin. Returns the
 * height of each such origin above the end of `rappel`, highest first, given those above its start.
 */
export function carryEarlierOrigins(
  originHeightsM: readonly number[],
  rappel: Run,
  config: TrackerConfig,
): number[] {
  return [...originHeightsM, 0]
    .map((heightM) => heightM + getNetHeight(rappel))
    .filter((heightM) => !findCaution(heightM, { ropeOutM: 0, leadM: 0 }, config));
}

/** Returns the warning that applies if the rope hangs from `originHeightM` above this rappel. */
export function findCaution(
  originHeightM: number,
  { ropeOutM, leadM }: { ropeOutM: number; leadM: number },
  config: TrackerConfig,
): RopeWarning | null {
  const totalRopeOutM = ropeOutM + calculateRouteDistance(originHeightM, config.slopeDeg);
  return findWarning(getWarningZones("rappel", config), totalRopeOutM, leadM);
}
