import { MISSING_VALUE } from "./formatNumber";

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Rounds `durationMs` to the nearest minute. */
export function splitIntoHoursAndMinutes(durationMs: number): { hours: number; minutes: number } {
  const totalMinutes = Math.round(durationMs / 60_000);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** Formats as `45 s`, `16 min` or `5h 30m`. */
export function formatDuration(durationMs: number | null): string {
  if (durationMs === null) return MISSING_VALUE;
  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds < 60) return `${totalSeconds} s`;
  const { hours, minutes } = splitIntoHoursAndMinutes(durationMs);
  return hours === 0 ? `${minutes} min` : `${hours}h ${padTwoDigits(minutes)}m`;
}

/** Formats as `0h46` or `1h43`, which keeps one width in a table column. */
export function formatHoursAndMinutes(durationMs: number | null): string {
  if (durationMs === null) return MISSING_VALUE;
  const { hours, minutes } = splitIntoHoursAndMinutes(durationMs);
  return `${hours}h${padTwoDigits(minutes)}`;
}

/** Formats as `2:14` or `1:43:08`. The last field is always seconds. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}
