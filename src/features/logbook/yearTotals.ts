import { range, rollup, sort, sum } from "d3-array";

import { getStartDate } from "@/features/climbs/climbDates";
import type { ClimbOverview } from "@/features/climbs/types";

import { selectOwnClimbs, sumAscentHeight } from "./ownClimbs";

export interface YearTotals {
  climbCount: number;
  pitchCount: number;
  rappelCount: number;
  ascentHeightM: number;
  descentHeightM: number;
  durationMs: number;
  /** Twelve ascent heights, January first. */
  monthlyHeightsM: number[];
}

export function calculateYearTotals(overviews: readonly ClimbOverview[], year: number): YearTotals {
  const climbs = selectOwnClimbs(overviews).filter((climb) => getStartDate(climb).year === year);
  const heightsByMonth = rollup(climbs, sumAscentHeight, (climb) => getStartDate(climb).monthIndex);
  return {
    climbCount: climbs.length,
    pitchCount: sum(climbs, ({ summary }) => summary.pitchCount),
    rappelCount: sum(climbs, ({ summary }) => summary.rappelCount),
    ascentHeightM: sumAscentHeight(climbs),
    descentHeightM: sum(climbs, ({ summary }) => summary.descentHeightM),
    durationMs: sum(climbs, ({ summary }) => summary.durationMs),
    monthlyHeightsM: range(12).map((monthIndex) => heightsByMonth.get(monthIndex) ?? 0),
  };
}

/** Returns `currentYear` and each year with one of the user's own climbs, in ascending order. */
export function listLogbookYears(
  overviews: readonly ClimbOverview[],
  currentYear: number,
): number[] {
  const climbYears = selectOwnClimbs(overviews).map((climb) => getStartDate(climb).year);
  return sort(new Set([currentYear, ...climbYears]));
}
