import Papa from "papaparse";

import { roundToDecimals } from "@/features/tracking/rounding";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { ClimbRecord } from "@/features/tracking/types";
import { formatLocalDate } from "@/lib/formatDate";
import { ENTRY_KIND_LABELS, PITCH_ROLE_LABELS } from "@/lib/labels";
import { convertLength, LENGTH_UNITS, type UnitSystem } from "@/lib/units";

/**
 * Text that a spreadsheet would alter: a formula, a grade such as 5.10 (read as 5.1) or a grade
 * such as 4/5 (read as a date). Papa Parse's default pattern also misses a formula with two lines.
 */
const REINTERPRETED_TEXT_PATTERN = /^(\s*[=+\-@]|\d+\.\d*0$|\d+ ?[/-] ?\d+$)/;

/** Returns one row for each pitch, rappel and rest. The climb's note is in the first row. */
export function createCsv(record: ClimbRecord, units: UnitSystem): string {
  const { climb, logEntries, startEpochMs } = createClimbTimeline(record);
  const { symbol } = LENGTH_UNITS[units];
  const toLengthCell = (lengthM: number | null): number | null =>
    lengthM === null ? null : roundToDecimals(convertLength(lengthM, units), 2);

  const header = [
    "Climb",
    "Type",
    "Number",
    "Start",
    "Duration (s)",
    `Start height (${symbol})`,
    `Height change (${symbol})`,
    `Distance (${symbol})`,
    "Grade",
    "Led or followed",
    "Note",
    "Climb note",
  ];
  const rows = logEntries.map(({ annotation, ...entry }, index) => [
    climb.name,
    ENTRY_KIND_LABELS[entry.kind],
    entry.number,
    formatLocalDate(startEpochMs + entry.startT, climb.utcOffsetMin, "yyyy-MM-dd HH:mm:ss"),
    Math.round(entry.durationMs / 1000),
    toLengthCell(entry.segments[0]?.startHeightM ?? null),
    toLengthCell(entry.heightM),
    toLengthCell(entry.distanceM),
    annotation?.grade,
    annotation?.role && PITCH_ROLE_LABELS[annotation.role],
    annotation?.note,
    index === 0 ? climb.note : null,
  ]);
  const csv = Papa.unparse([header, ...rows], {
    escapeFormulae: REINTERPRETED_TEXT_PATTERN,
    quotes: (value) => typeof value === "string",
  });
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
