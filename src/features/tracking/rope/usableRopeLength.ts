import type { RouteSetup, RouteType } from "../types";

/** Exceeds the error of the gauge over one rope length. */
const MAX_ROPE_EXCESS_M = 10;

/** False where the climber is lowered from the top, so that a stop is a hang and never a belay. */
export function isMultiPitchRoute(routeType: RouteType): boolean {
  return routeType === "multi" || routeType === "alpine";
}

/** Returns the longest pitch or rappel that the rope allows. */
export function getUsableRopeLength(
  kind: "pitch" | "rappel",
  setup: Pick<RouteSetup, "routeType" | "ropeLengthM" | "rappelRigging">,
): number {
  const usesFullLength =
    kind === "pitch" ? isMultiPitchRoute(setup.routeType) : setup.rappelRigging === "fullLength";
  return usesFullLength ? setup.ropeLengthM : setup.ropeLengthM / 2;
}

/** True where `distanceM` is too long for `ropeLengthM`, as in a walk-off or simul-climbing. */
export function isOffRope(distanceM: number, ropeLengthM: number): boolean {
  return distanceM > ropeLengthM + MAX_ROPE_EXCESS_M;
}
