import type { DetectionSettings } from "../types";

/** Averaging for this time per metre of RMS noise leaves at most about 0.4 m of it. */
const SMOOTHING_S_PER_NOISE_M = 22;
const MAX_SMOOTHING_S = 45;
const TREND_S_PER_NOISE_M = 5;
const MAX_TREND_S = 15;
const TOLERANCE_PER_NOISE = 4.7;
/** Smoothing grows with the noise, so the tolerance for a noisy sensor grows only slowly. */
const NOISY_TOLERANCE_M = 1.9;
const NOISY_TOLERANCE_PER_NOISE = 0.1;
const MIN_JUMP_M = 1.1;
const JUMP_PER_NOISE = 2;

/** A weather front moves the measured height by up to 25 m an hour. */
export const MAX_WEATHER_RATE_MPS = 25 / 3600;

export interface Thresholds {
  /** Number of seconds averaged into one smoothed height. */
  smoothingS: number;
  /** Length of each of the two windows that give the speed. */
  trendS: number;
  /** Smallest change of the smoothed height that is a movement. */
  toleranceM: number;
  /** Window of the rate test: the time that `toleranceM` takes at `climbRateMinMps`. */
  rateWindowS: number;
  /** A larger change within one sample may be a spike. */
  jumpM: number;
}

/** With a `noiseM` of zero there is no further smoothing, and the window is `restWindowS`. */
export function getThresholds(noiseM: number, settings: DetectionSettings): Thresholds {
  const noiseToleranceM = Math.min(
    TOLERANCE_PER_NOISE * noiseM,
    NOISY_TOLERANCE_M + NOISY_TOLERANCE_PER_NOISE * noiseM,
  );
  const toleranceM = Math.max(settings.climbRateMinMps * settings.restWindowS, noiseToleranceM);
  return {
    smoothingS: Math.min(MAX_SMOOTHING_S, 1 + Math.floor(SMOOTHING_S_PER_NOISE_M * noiseM)),
    trendS: Math.min(MAX_TREND_S, 1 + Math.round(TREND_S_PER_NOISE_M * noiseM)),
    toleranceM,
    rateWindowS: Math.round(toleranceM / settings.climbRateMinMps),
    jumpM: getJumpThreshold(noiseM),
  };
}

export function getJumpThreshold(noiseM: number): number {
  return MIN_JUMP_M + JUMP_PER_NOISE * noiseM;
}
