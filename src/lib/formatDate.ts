import { UTCDateMini } from "@date-fns/utc/date/mini";
import { format } from "date-fns/format";

/** date-fns patterns. */
export const DATE_PATTERNS = {
  time: "HH:mm",
  shortDay: "EEE d MMM",
  longDay: "EEEE d MMM",
  fullDate: "d MMM yyyy",
} as const;

/** Formats the local time at `utcOffsetMin`, whatever the phone's own time zone is. */
export function formatLocalDate(epochMs: number, utcOffsetMin: number, pattern: string): string {
  return format(new UTCDateMini(epochMs + utcOffsetMin * 60_000), pattern);
}
