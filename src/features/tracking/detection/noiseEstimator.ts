/** Measures sensor noise within seconds of Start. */
const SHORT_LAG_SAMPLES = 1;
/** Also measures wind gusts, which last for several samples. */
const LONG_LAG_SAMPLES = 12;
const WINDOW_SAMPLES = 600;
/** The median is recalculated each time that this share of the window is new. */
const REFRESH_RATIO = 0.1;
/** Frequent changes of speed also raise the long-lag estimate, so the short-lag one limits it. */
const MAX_LONG_TO_SHORT_RATIO = 3;
/** A sensor with its own filter shows wind at the long lag only. Applies after the warm-up. */
const FILTERED_WIND_ALLOWANCE_M = 0.4;
const WARM_UP_SAMPLES = 300;
/** Median absolute second difference of Gaussian noise with an RMS of 1. */
const UNIT_NOISE_MEDIAN = 0.6745 * Math.sqrt(6);

/** Takes each unsmoothed height and returns the RMS noise in metres. */
type NoiseEstimator = (rawHeightM: number) => number;

/**
 * Uses the median of second differences. A second difference is zero at any constant speed, and the
 * median ignores spikes, falls and changes of speed.
 */
export function createNoiseEstimator(): NoiseEstimator {
  const estimateShortLagNoise = createLagEstimator(SHORT_LAG_SAMPLES);
  const estimateLongLagNoise = createLagEstimator(LONG_LAG_SAMPLES);
  let sampleCount = 0;

  return (rawHeightM) => {
    const shortLagM = estimateShortLagNoise(rawHeightM);
    const allowanceM = ++sampleCount > WARM_UP_SAMPLES ? FILTERED_WIND_ALLOWANCE_M : 0;
    const maxLongLagM = MAX_LONG_TO_SHORT_RATIO * shortLagM + allowanceM;
    return Math.max(shortLagM, Math.min(maxLongLagM, estimateLongLagNoise(rawHeightM)));
  };
}

function createLagEstimator(lagSamples: number): NoiseEstimator {
  const heightsM: number[] = [];
  const differencesM = new Float64Array(WINDOW_SAMPLES);
  // One change of speed affects 2 × lagSamples differences, so as many zeros outweigh the first one.
  let differenceCount = 2 * lagSamples;
  let newCount = 0;
  let noiseM = 0;

  return (rawHeightM) => {
    if (heightsM.push(rawHeightM) <= 2 * lagSamples) return noiseM;
    const middleM = heightsM[lagSamples] ?? 0;
    const oldestM = heightsM.shift() ?? 0;
    differencesM[differenceCount++ % WINDOW_SAMPLES] = Math.abs(rawHeightM - 2 * middleM + oldestM);

    const windowLength = Math.min(differenceCount, WINDOW_SAMPLES);
    if (++newCount >= REFRESH_RATIO * windowLength) {
      const sortedM = differencesM.slice(0, windowLength).sort();
      noiseM = (sortedM[Math.floor(windowLength / 2)] ?? 0) / UNIT_NOISE_MEDIAN;
      newCount = 0;
    }
    return noiseM;
  };
}
