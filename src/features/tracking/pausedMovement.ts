import { MIN_RUN_HEIGHT_M } from "./detection/run";
import { createSampler, MEDIAN_SAMPLE_COUNT, type Reading } from "./sampler";

/** Exceeds the length of a pressure spike. */
const MIN_DISPLACED_SAMPLES = 5;
const MARGIN_PER_NOISE = 1;

/** Takes each reading of one pause. Returns true once, when the climber has moved 4 m. */
export type PausedMovementDetector = (reading: Reading) => boolean;

export function createPausedMovementDetector(noiseM: number): PausedMovementDetector {
  const sampler = createSampler(null);
  let sampleCount = 0;
  let referenceM = 0;
  let displacedCount = 0;

  return (reading) => {
    const sample = sampler.addReading(reading);
    if (!sample || displacedCount === MIN_DISPLACED_SAMPLES) return false;
    if (++sampleCount <= MEDIAN_SAMPLE_COUNT) referenceM = sample.heightM;
    const isDisplaced =
      Math.abs(sample.heightM - referenceM) >= MIN_RUN_HEIGHT_M + MARGIN_PER_NOISE * noiseM;
    displacedCount = isDisplaced ? displacedCount + 1 : 0;
    return displacedCount === MIN_DISPLACED_SAMPLES;
  };
}
