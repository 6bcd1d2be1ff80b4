import { createSpikeFilter } from "./detection/spikeFilter";
import { getJumpThreshold } from "./detection/thresholds";
import { createSampler, MEDIAN_SAMPLE_COUNT, type Reading } from "./sampler";

/** 4 m, less the rounding of pressure on capture. */
const MIN_DISPLACEMENT_M = 3.98;
const DISPLACEMENT_PER_NOISE = 4;

/** Takes each reading of one pause. Returns true once, when the climber has moved. */
export type PausedMovementDetector = (reading: Reading) => boolean;

export function createPausedMovementDetector(noiseM: number): PausedMovementDetector {
  const sampler = createSampler(null);
  const acceptPoint = createSpikeFilter();
  const thresholdM = Math.max(MIN_DISPLACEMENT_M, DISPLACEMENT_PER_NOISE * noiseM);
  let sampleCount = 0;
  let referenceM = 0;
  let hasMoved = false;

  return (reading) => {
    const sample = sampler.addReading(reading);
    if (!sample || hasMoved || !acceptPoint(sample, getJumpThreshold(noiseM))) return false;
    // The first height with a full median is the reference, since a single reading can be a spike.
    if (++sampleCount <= MEDIAN_SAMPLE_COUNT) referenceM = sample.heightM;
    hasMoved = Math.abs(sample.heightM - referenceM) >= thresholdM;
    return hasMoved;
  };
}
