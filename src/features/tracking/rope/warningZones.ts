import type { RopeLimit, RopeWarning, RunKind, TrackerConfig, WarningZone } from "../trackerTypes";
import { getUsableRopeLength, isMultiPitchRoute } from "./usableRopeLength";
import { roundToCentimetres } from "../rounding";

/** Returns the zones in ascending order. */
export function getWarningZones(kind: RunKind, config: TrackerConfig): WarningZone[] {
  function createZone(limit: RopeLimit, endM: number): WarningZone {
    return { limit, startM: Math.max(0, endM - config.ropeWarnMarginM), endM };
  }

  if (kind === "rappel") return [createZone("ropeEnd", getUsableRopeLength(kind, config))];
  const halfRopeZone = createZone("halfRope", config.ropeLengthM / 2);
  return isMultiPitchRoute(config.routeType)
    ? [halfRopeZone, createZone("ropeEnd", config.ropeLengthM)]
    : [halfRopeZone];
}

/** The last zone also warns past its end. `leadM` is rope that is about to run out. */
export function findWarning(
  zones: readonly WarningZone[],
  ropeOutM: number,
  leadM: number,
): RopeWarning | null {
  const zone = zones.findLast(({ startM }) => ropeOutM + leadM >= startM);
  if (!zone || (ropeOutM > zone.endM && zone !== zones.at(-1))) return null;
  return {
    limit: zone.limit,
    remainingM: roundToCentimetres(Math.max(0, zone.endM - ropeOutM - leadM)),
  };
}
