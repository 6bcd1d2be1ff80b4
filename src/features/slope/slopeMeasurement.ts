import { max, mean } from "d3-array";

import type { TiltReading } from "@/services/tilt/tiltSource";

const AVERAGING_DURATION_MS = 3000;
/** A reading this far from the average means that the phone moved, which restarts the average. */
const MOVEMENT_THRESHOLD_DEG = 5;

export interface SlopeMeasurement {
  /** Whole degrees from horizontal, averaged since the phone last moved. */
  slopeDeg: number;
  /** Largest difference between one reading and the average, rounded up. */
  deviationDeg: number;
  /** Elapsed fraction of the averaging duration. */
  progress: number;
  isComplete: boolean;
}

/** Ignores signs, which differ between the platforms. NaN for a zero vector. */
function calculateTiltDeg({ x, y, z }: TiltReading): number {
  return (Math.asin(Math.abs(y) / Math.hypot(x, y, z)) * 180) / Math.PI;
}

/** The returned function adds one reading. It returns null for an invalid one. */
export function createSlopeAverager(): (reading: TiltReading) => SlopeMeasurement | null {
  let startMs = 0;
  let tiltsDeg: number[] = [];

  return (reading) => {
    const tiltDeg = calculateTiltDeg(reading);
    if (Number.isNaN(tiltDeg)) return null;

    if (Math.abs(tiltDeg - (mean(tiltsDeg) ?? Infinity)) > MOVEMENT_THRESHOLD_DEG) {
      startMs = reading.timestampMs;
      tiltsDeg = [];
    }
    tiltsDeg.push(tiltDeg);

    const averageDeg = mean(tiltsDeg) ?? tiltDeg;
    const deviationDeg = max(tiltsDeg, (value) => Math.abs(value - averageDeg)) ?? 0;
    const progress = Math.min((reading.timestampMs - startMs) / AVERAGING_DURATION_MS, 1);
    return {
      slopeDeg: Math.round(averageDeg),
      deviationDeg: Math.max(Math.ceil(deviationDeg), 1),
      progress,
      isComplete: progress === 1,
    };
  };
}
