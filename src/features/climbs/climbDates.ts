import { formatLocalDate } from "@/lib/formatDate";

import type { ClimbOverview } from "./types";

export interface CalendarMonth {
  year: number;
  /** 0 is January. */
  monthIndex: number;
}

export function getCalendarMonth(epochMs: number, utcOffsetMin: number): CalendarMonth {
  const date = new Date(epochMs + utcOffsetMin * 60_000);
  return { year: date.getUTCFullYear(), monthIndex: date.getUTCMonth() };
}

function getStartEpochMs({ climb }: ClimbOverview): number {
  return Date.parse(climb.createdAt) + (climb.trimStartT ?? 0);
}

/** Returns the month of the trimmed start, in the local time of the route. */
export function getStartMonth(overview: ClimbOverview): CalendarMonth {
  return getCalendarMonth(getStartEpochMs(overview), overview.climb.utcOffsetMin);
}

/** Formats the trimmed start, in the local time of the route. */
export function formatStartDate(overview: ClimbOverview, pattern: string): string {
  return formatLocalDate(getStartEpochMs(overview), overview.climb.utcOffsetMin, pattern);
}
