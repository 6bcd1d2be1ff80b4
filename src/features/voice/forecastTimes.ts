import type { FinishForecast } from "@/features/tracking/figures/sunset";
import { DATE_PATTERNS, formatLocalDate } from "@/lib/formatDate";

/** Returns local times such as `14:10`, for speech and for the screen. An unknown time is null. */
export function formatForecastTimes(
  { finishEpochMs, sunsetEpochMs }: FinishForecast,
  utcOffsetMin: number,
): { finishTime: string | null; sunsetTime: string | null } {
  function formatTime(epochMs: number | null): string | null {
    return epochMs === null ? null : formatLocalDate(epochMs, utcOffsetMin, DATE_PATTERNS.time);
  }

  return { finishTime: formatTime(finishEpochMs), sunsetTime: formatTime(sunsetEpochMs) };
}
