import Papa from "papaparse";

import { isValidPressure, PRESSURE_RANGE_HPA } from "@/features/tracking/pressure";
import type { Reading } from "@/features/tracking/sampler";

const TIME_COLUMN = "elapsed_ms";
const PRESSURE_COLUMN = "pressure_hpa";

type Row = Partial<Record<string, string>>;

/** Parses a pressure trace. Throws an `Error` that names the missing column or the invalid row. */
export function parseTraceCsv(text: string): Reading[] {
  // Papa Parse expects one kind of line ending throughout.
  const normalizedText = text.replace(/\r\n?/g, "\n");
  const result = Papa.parse<Row>(normalizedText, {
    header: true,
    skipEmptyLines: "greedy",
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  for (const column of [TIME_COLUMN, PRESSURE_COLUMN]) {
    if (!result.meta.fields?.includes(column))
      throw new Error(`the header has no "${column}" column`);
  }

  // An unquoted decimal comma would otherwise drop the fraction.
  const extraFieldIndex = result.errors.find(({ code }) => code === "TooManyFields")?.row;
  if (extraFieldIndex !== undefined) {
    throw new Error(`data row ${extraFieldIndex + 1} has more fields than the header`);
  }

  const readings = result.data.map((row, rowIndex) => ({
    t: parseNumber(row, rowIndex, TIME_COLUMN),
    pressureHpa: parseNumber(row, rowIndex, PRESSURE_COLUMN),
  }));
  const unorderedIndex = readings.findIndex(({ t }, index) => t < (readings[index - 1]?.t ?? 0));
  if (unorderedIndex !== -1) {
    throw new Error(`data row ${unorderedIndex + 1}: ${TIME_COLUMN} is negative or decreases`);
  }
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
