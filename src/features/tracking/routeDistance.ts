import { INPUT_RANGES } from "./limits";

/** Returns the unrounded distance along the route, with the sign of `heightM`. */
export function calculateRouteDistance(heightM: number, slopeDeg: number): number {
  const effectiveSlopeDeg = Math.max(slopeDeg, INPUT_RANGES.slopeDeg.min);
  return heightM / Math.sin((effectiveSlopeDeg * Math.PI) / 180);
}
