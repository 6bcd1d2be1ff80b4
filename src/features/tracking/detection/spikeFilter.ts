import type { Point } from "./movement";

/** A gust or a squeezed pocket can outlast the two samples that the sampler's median removes. */
const MAX_SPIKE_S = 5;

/** Takes each point and returns whether to keep it. */
type SpikeFilter = (point: Point, jumpM: number) => boolean;

/**
 * Rejects a point whose height change exceeds that of the previous speed by over `jumpM`. A change
 * that outlasts `MAX_SPIKE_S`, such as a fall, then passes.
 */
export function createSpikeFilter(): SpikeFilter {
  let accepted: Point = { t: -Infinity, heightM: 0 };
  let speedMps = 0;

  return (point, jumpM) => {
    const elapsedS = Math.max(1, Math.round((point.t - accepted.t) / 1000));
    const changeM = Math.abs(point.heightM - accepted.heightM);
    if (changeM > speedMps * elapsedS + jumpM && elapsedS <= MAX_SPIKE_S) return false;
    accepted = point;
    speedMps = changeM / elapsedS;
    return true;
  };
}
