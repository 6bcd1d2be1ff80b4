import { bisectLeft } from "d3-array";

/** Measures sensor noise within seconds of Start. */
const SHORT_LAG_SAMPLES = 1;
/** Also measures wind gusts, which last for several samples. */
const LONG_LAG_SAMPLES = 12;
const WINDOW_SAMPLES = 600;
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
  // One change of speed affects 2 × lagSamples differences, so as many zeros outweigh the first one.
  const differencesM = new Array<number>(2 * lagSamples).fill(0);
  const sortedDifferencesM = [...differencesM];

  return (rawHeightM) => {
    if (heightsM.push(rawHeightM) > 2 * lagSamples) {
      const middleM = heightsM[lagSamples] ?? 0;
      const differenceM = Math.abs(rawHeightM - 2 * middleM + (heightsM.shift() ?? 0));
      differencesM.push(differenceM);
      sortedDifferencesM.splice(bisectLeft(sortedDifferencesM, differenceM), 0, differenceM);
    }
    if (differencesM.length > WINDOW_SAMPLES) {
      sortedDifferencesM.splice(bisectLeft(sortedDifferencesM, differencesM.shift() ?? 0), 1);
    }
    return (sortedDifferencesM[Math.floor(differencesM.length / 2)] ?? 0) / UNIT_NOISE_MEDIAN;
  };
}
