import { calculatePressure } from "@/features/tracking/pressure";
import type { Position, Reading } from "@/features/tracking/sampler";

import type { Random } from "./random";

export interface SensorOptions {
  /** RMS of the white sensor noise. */
  noiseM: number;
  /** RMS of the correlated noise that wind causes. */
  windM: number;
  driftMPerHour: number;
  /** Rate of pressure spikes, such as from a squeezed pocket. */
  spikesPerHour: number;
  /** Position of the start. Null gives readings without positions. */
  origin: Pick<Position, "lat" | "lon"> | null;
}

const START_PRESSURE_HPA = 880;
const WIND_CORRELATION_S = 8;
const GPS_ERROR_M = 2;
const GPS_CORRELATION_S = 900;
const METRES_PER_DEGREE = 111_320;

/** Returns the reading for each second's true height. */
export function simulateSensors(
  random: Random,
  heightsM: readonly number[],
  slopeDeg: number,
  options: SensorOptions,
): Reading[] {
  const getWindM = createCorrelatedNoise(random, options.windM, WIND_CORRELATION_S);
  const getSpikeM = createSpikeNoise(random, options.spikesPerHour);
  const getPosition = options.origin && createGpsModel(random, options.origin, slopeDeg);
  return heightsM.map((heightM, second) => {
    const errorM =
      random.getNormal(options.noiseM) +
      getWindM() +
      getSpikeM() +
      (options.driftMPerHour * second) / 3600;
    return {
      t: second * 1000,
      pressureHpa: calculatePressure(heightM + errorM, START_PRESSURE_HPA),
      position: getPosition?.(heightM) ?? null,
    };
  });
}

/** A first-order autoregressive process, advanced by one second per call. */
function createCorrelatedNoise(random: Random, rms: number, correlationS: number): () => number {
  const retention = Math.exp(-1 / correlationS);
  let value = 0;
  return () => {
    value = value * retention + random.getNormal(rms * Math.sqrt(1 - retention ** 2));
    return value;
  };
}

/** Spikes of 2 to 8 m that last 1 to 4 s, advanced by one second per call. */
function createSpikeNoise(random: Random, spikesPerHour: number): () => number {
  let remainingS = 0;
  let spikeM = 0;
  return () => {
    if (spikesPerHour > 0 && random.getBoolean(spikesPerHour / 3600)) {
      remainingS = Math.ceil(random.getUniform(0, 4));
      spikeM = random.getUniform(2, 8) * (random.getBoolean(0.5) ? 1 : -1);
    }
    return remainingS-- > 0 ? spikeM : 0;
  };
}

function createGpsModel(
  random: Random,
  origin: Pick<Position, "lat" | "lon">,
  slopeDeg: number,
): (heightM: number) => Position {
  const bearingRad = random.getUniform(0, 2 * Math.PI);
  const getNorthErrorM = createCorrelatedNoise(random, GPS_ERROR_M, GPS_CORRELATION_S);
  const getEastErrorM = createCorrelatedNoise(random, GPS_ERROR_M, GPS_CORRELATION_S);
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return (heightM) => {
    const horizontalM = heightM / Math.tan((slopeDeg * Math.PI) / 180);
    return {
      lat: origin.lat + (horizontalM * Math.cos(bearingRad) + getNorthErrorM()) / METRES_PER_DEGREE,
      lon: origin.lon + (horizontalM * Math.sin(bearingRad) + getEastErrorM()) / metresPerLonDegree,
      accuracyM: random.getUniform(3, 6),
    };
  };
}
