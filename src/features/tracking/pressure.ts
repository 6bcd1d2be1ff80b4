import { median } from "d3-array";

import { roundToDecimals } from "./rounding";

export const PRESSURE_RANGE_HPA = { min: 250, max: 1100 } as const;

/** Height change that ordinary weather causes. */
export const TYPICAL_DRIFT_M_PER_HOUR = 4;

/** Sea-level pressure of the standard atmosphere. */
export const STANDARD_PRESSURE_HPA = 1013.25;

/** Number of readings before Start that decide the start pressure. */
export const START_READING_COUNT = 5;

export function isValidPressure(pressureHpa: number): boolean {
  return pressureHpa >= PRESSURE_RANGE_HPA.min && pressureHpa <= PRESSURE_RANGE_HPA.max;
}

export function roundPressure(pressureHpa: number): number {
  return roundToDecimals(pressureHpa, 3);
}

/** Returns the median of the last five valid pressures, or null if none is valid. */
export function calculateStartPressure(pressuresHpa: readonly number[]): number | null {
  const medianHpa = median(pressuresHpa.filter(isValidPressure).slice(-START_READING_COUNT));
  return medianHpa === undefined ? null : roundPressure(medianHpa);
}

const SCALE_HEIGHT_M = 44330;
const PRESSURE_EXPONENT = 0.1903;

/** The international barometric formula. */
export function calculateHeight(pressureHpa: number, startPressureHpa: number): number {
  return SCALE_HEIGHT_M * (1 - (pressureHpa / startPressureHpa) ** PRESSURE_EXPONENT);
}

/** The inverse of `calculateHeight`. */
export function calculatePressure(heightM: number, startPressureHpa: number): number {
  return startPressureHpa * (1 - heightM / SCALE_HEIGHT_M) ** (1 / PRESSURE_EXPONENT);
}
