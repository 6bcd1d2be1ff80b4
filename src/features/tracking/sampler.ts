import { median } from "d3-array";

import { calculateHeight, isValidPressure, roundPressure } from "./pressure";
import { roundToCentimetres, roundToDecimals } from "./rounding";
import type { Sample } from "./types";

export const MEDIAN_SAMPLE_COUNT = 5;

/** A longer interval between two samples is a gap. */
export const MAX_SAMPLE_INTERVAL_MS = 10_000;

export interface Position {
  lat: number;
  lon: number;
  accuracyM: number | null;
}

export interface Reading {
  /** Milliseconds since Start. */
  t: number;
  pressureHpa: number;
  position?: Position | null;
}

export interface Sampler {
  /** Returns null for an invalid reading, and for one in a second that already has a sample. */
  addReading: (reading: Reading) => Sample | null;
}

/**
 * With a null `startPressureHpa`, the `pressureHpa` of the first sample is the start pressure.
 * `storedSamples` continues a recording; only its last five samples are read.
 */
export function createSampler(
  startPressureHpa: number | null,
  storedSamples: readonly Sample[] = [],
): Sampler {
  let referenceHpa = startPressureHpa;
  let lastT = -Infinity;
  let windowHpa: number[] = [];

  function addToWindow(t: number, pressureHpa: number): void {
    if (t - lastT > MAX_SAMPLE_INTERVAL_MS) windowHpa = [];
    if (windowHpa.push(pressureHpa) > MEDIAN_SAMPLE_COUNT) windowHpa.shift();
    lastT = t;
  }

  for (const sample of storedSamples.slice(-MEDIAN_SAMPLE_COUNT)) {
    addToWindow(sample.t, sample.pressureHpa);
  }

  function addReading(reading: Reading): Sample | null {
    const t = Math.round(reading.t);
    const isInNewSecond = t >= 0 && Math.floor(t / 1000) > Math.floor(lastT / 1000);
    if (!Number.isFinite(t) || !isInNewSecond || !isValidPressure(reading.pressureHpa)) return null;

    const pressureHpa = roundPressure(reading.pressureHpa);
    referenceHpa ??= pressureHpa;
    addToWindow(t, pressureHpa);
    const heightM = calculateHeight(median(windowHpa) ?? pressureHpa, referenceHpa);
    return {
      t,
      pressureHpa,
      heightM: roundToCentimetres(heightM),
      ...roundPosition(reading.position),
    };
  }

  return { addReading };
}

function roundPosition(position: Reading["position"]): Pick<Sample, "lat" | "lon" | "gpsAccM"> {
  if (!position) return { lat: null, lon: null, gpsAccM: null };
  return {
    lat: roundToDecimals(position.lat, 6),
    lon: roundToDecimals(position.lon, 6),
    gpsAccM: position.accuracyM === null ? null : Math.round(position.accuracyM),
  };
}
