import { millisecondsInDay } from "date-fns/constants";

import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { DATE_PATTERNS, formatLocalDate } from "@/lib/formatDate";

import type { ClimbOverview } from "./types";

export interface CalendarDate {
  year: number;
  /** 0 is January. */
  monthIndex: number;
  day: number;
}

export function getCalendarDate(epochMs: number, utcOffsetMin: number): CalendarDate {
  const date = new Date(epochMs + utcOffsetMin * 60_000);
  return { year: date.getUTCFullYear(), monthIndex: date.getUTCMonth(), day: date.getUTCDate() };
}

/** Returns the date of the trimmed start, in the local time of the route. */
export function getStartDate({ climb, summary }: ClimbOverview): CalendarDate {
  return getCalendarDate(summary.startEpochMs, climb.utcOffsetMin);
}

/** Formats the trimmed start, in the local time of the route. */
export function formatStartDate({ climb, summary }: ClimbOverview, pattern: string): string {
  return formatLocalDate(summary.startEpochMs, climb.utcOffsetMin, pattern);
}

/** Formats the local time at `t`, with the weekday if the climb spans more than 24 hours. */
export function formatTimeOfDay(timeline: ClimbTimeline, t: number): string {
  const pattern =
    timeline.endT > millisecondsInDay ? `EEE ${DATE_PATTERNS.time}` : DATE_PATTERNS.time;
  return formatLocalDate(timeline.startEpochMs + t, timeline.climb.utcOffsetMin, pattern);
}
