import Papa from "papaparse";

import { isValidPressure, PRESSURE_RANGE_HPA } from "@/features/tracking/pressure";
import type { Reading } from "@/features/tracking/sampler";

const TIME_COLUMN = "elapsed_ms";
const PRESSURE_COLUMN = "pressure_hpa";

type Row = Partial<Record<string, string>>;

/** Parses a pressure trace. Throws an `Error` that names the missing column or the invalid cell. */
export function parseTraceCsv(text: string): Reading[] {
  const { data: rows, meta } = Papa.parse<Row>(text, {
    header: true,
    skipEmptyLines: "greedy",
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  for (const column of [TIME_COLUMN, PRESSURE_COLUMN]) {
    if (!meta.fields?.includes(column)) throw new Error(`the header has no "${column}" column`);
  }

  const readings = rows.map((row, rowIndex) => ({
    t: parseNumber(row, rowIndex, TIME_COLUMN),
    pressureHpa: parseNumber(row, rowIndex, PRESSURE_COLUMN),
  }));
  if (!readings.some(({ pressureHpa }) => isValidPressure(pressureHpa))) {
    const { min, max } = PRESSURE_RANGE_HPA;
    throw new Error(`no data row has a ${PRESSURE_COLUMN} from ${min} to ${max}`);
  }
  return readings;
}

function parseNumber(row: Row, rowIndex: number, column: string): number {
  const cell = row[column]?.trim() ?? "";
  if (cell === "" || !Number.isFinite(Number(cell))) {
    throw new Error(`data row ${rowIndex + 1}: ${column} must be a number, got "${cell}"`);
  }
  return Number(cell);
}
