import { getTimes } from "suncalc";

const DAY_MS = 86_400_000;

interface Position {
  lat: number;
  lon: number;
}

/** Times are milliseconds since the Unix epoch. */
export interface FinishForecast {
  /** Null without an estimate, and once no time is left. */
  finishEpochMs: number | null;
  /** Null without a position, in polar day and in polar night. */
  sunsetEpochMs: number | null;
  /** Null where either time is null. */
  isAfterSunset: boolean | null;
}

export function forecastFinish(
  nowEpochMs: number,
  timeToFinishMs: number | null,
  position: Position | null,
): FinishForecast {
  const finishEpochMs = timeToFinishMs ? nowEpochMs + timeToFinishMs : null;
  const sunsetEpochMs = position && findSunset(position, nowEpochMs, finishEpochMs);
  const isAfterSunset =
    finishEpochMs === null || sunsetEpochMs === null ? null : finishEpochMs > sunsetEpochMs;
  return { finishEpochMs, sunsetEpochMs, isAfterSunset };
}

/**
 * Returns the sunset of the current solar day. A finish before that day's sunrise is still in the
 * previous night, so it is compared with the previous sunset.
 */
function findSunset(
  { lat, lon }: Position,
  nowEpochMs: number,
  finishEpochMs: number | null,
): number | null {
  const today = getTimes(new Date(nowEpochMs), lat, lon);
  const isBeforeSunrise =
    finishEpochMs !== null && today.sunrise !== null && finishEpochMs < today.sunrise.getTime();
  const { sunset } = isBeforeSunrise ? getTimes(new Date(nowEpochMs - DAY_MS), lat, lon) : today;
  return sunset?.getTime() ?? null;
}
