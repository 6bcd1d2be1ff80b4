import { roundToDecimals } from "@/features/tracking/rounding";
import { splitIntoHoursAndMinutes } from "@/lib/formatDuration";
import { convertFromMetric, convertLength, SPEED_UNITS, type UnitSystem } from "@/lib/units";

/** A longer duration is spoken in minutes. */
const MAX_SPOKEN_SECONDS = 55;

const LENGTH_NOUNS: Record<UnitSystem, [singular: string, plural: string]> = {
  metric: ["metre", "metres"],
  imperial: ["foot", "feet"],
};

/** Omits the thousands separator, which some speech engines read as a decimal mark. */
export function formatSpokenCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `displayValue` is already in metres or feet. */
export function appendSpokenLengthUnit(displayValue: number, units: UnitSystem): string {
  return formatSpokenCount(displayValue, ...LENGTH_NOUNS[units]);
}

export function roundSpokenLength(lengthM: number, units: UnitSystem): number {
  return Math.round(Math.abs(convertLength(lengthM, units)));
}

/** Formats the magnitude of `lengthM` in whole metres or feet. */
export function formatSpokenLength(lengthM: number, units: UnitSystem): string {
  return appendSpokenLengthUnit(roundSpokenLength(lengthM, units), units);
}

/** Keeps one decimal, because a usual climbing speed is only a few metres per minute. */
export function formatSpokenSpeed(speedMps: number, units: UnitSystem): string {
  const displayValue = roundToDecimals(convertFromMetric(speedMps, SPEED_UNITS[units]), 1);
  return `${appendSpokenLengthUnit(displayValue, units)} per minute`;
}

/** Formats as `45 seconds`, `16 minutes`, `2 hours` or `1 hour 43 minutes`. */
export function formatSpokenDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds <= MAX_SPOKEN_SECONDS) return formatSpokenCount(totalSeconds, "second");
  const { hours, minutes } = splitIntoHoursAndMinutes(durationMs);
  const hoursText = hours > 0 ? formatSpokenCount(hours, "hour") : "";
  const minutesText = minutes > 0 ? formatSpokenCount(minutes, "minute") : "";
  return `${hoursText} ${minutesText}`.trim();
}
