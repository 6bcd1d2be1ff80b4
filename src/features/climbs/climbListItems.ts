import { groups } from "d3-array";

import { getStartDate } from "./climbDates";
import type { ClimbOverview } from "./types";

export interface ClimbListItem {
  type: "month" | "climb";
  key: string;
  /** For a `month` heading, the first climb below it. */
  overview: ClimbOverview;
}

function getMonthOrdinal(overview: ClimbOverview): number {
  const { year, monthIndex } = getStartDate(overview);
  return year * 12 + monthIndex;
}

/** Groups `overviews` under month headings, latest month first. Each group keeps their order. */
export function createClimbListItems(overviews: readonly ClimbOverview[]): ClimbListItem[] {
  return groups(overviews, getMonthOrdinal)
    .sort(([first], [second]) => second - first)
    .flatMap(([monthOrdinal, monthOverviews]) =>
      monthOverviews.flatMap((overview, index): ClimbListItem[] => {
        const row = { type: "climb", key: overview.climb.id, overview } as const;
        return index > 0 ? [row] : [{ type: "month", key: `month-${monthOrdinal}`, overview }, row];
      }),
    );
}
