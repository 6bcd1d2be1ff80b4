import { sum } from "d3-array";

import type { ClimbOverview } from "@/features/climbs/types";

/** A partner's climb counts toward nothing in the logbook. */
export function selectOwnClimbs(overviews: readonly ClimbOverview[]): ClimbOverview[] {
  return overviews.filter(({ climb }) => !climb.sharedFrom);
}

export function sumAscentHeight(overviews: readonly ClimbOverview[]): number {
  return sum(overviews, ({ summary }) => summary.ascentHeightM);
}
