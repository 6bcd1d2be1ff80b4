import { greatest, group } from "d3-array";

import { getStartDate } from "@/features/climbs/climbDates";
import type { ClimbOverview } from "@/features/climbs/types";

import { selectOwnClimbs, sumAscentHeight } from "./ownClimbs";

export type PersonalBestKind = "biggestDay" | "longestPitch" | "longestRappel" | "mostPitches";

export interface PersonalBest {
  kind: PersonalBestKind;
  /** A count for `mostPitches`, otherwise metres. */
  value: number;
  /** For a `biggestDay` of several climbs, the one with the most ascent. */
  overview: ClimbOverview;
  /** The number of climbs that `value` sums. */
  climbCount: number;
}

function findBestClimb(
  kind: PersonalBestKind,
  climbs: readonly ClimbOverview[],
  field: "ascentHeightM" | "longestPitchM" | "longestRappelM" | "pitchCount",
): PersonalBest | null {
  const overview = greatest(climbs, ({ summary }) => summary[field] ?? 0);
  const value = overview?.summary[field];
  return overview && value ? { kind, value, overview, climbCount: 1 } : null;
}

function findBiggestDay(climbs: readonly ClimbOverview[]): PersonalBest | null {
  const climbsByDate = group(climbs, (climb) => {
    const { year, monthIndex, day } = getStartDate(climb);
    return Date.UTC(year, monthIndex, day);
  });
  const dayClimbs = greatest(climbsByDate.values(), sumAscentHeight) ?? [];
  const best = findBestClimb("biggestDay", dayClimbs, "ascentHeightM");
  return best && { ...best, value: sumAscentHeight(dayClimbs), climbCount: dayClimbs.length };
}

/** `overviews` are newest first. The earliest climb wins a tie, and an unset best is omitted. */
export function findPersonalBests(overviews: readonly ClimbOverview[]): PersonalBest[] {
  const climbs = selectOwnClimbs(overviews).reverse();
  return [
    findBiggestDay(climbs),
    findBestClimb("longestPitch", climbs, "longestPitchM"),
    findBestClimb("longestRappel", climbs, "longestRappelM"),
    findBestClimb("mostPitches", climbs, "pitchCount"),
  ].filter((best) => best !== null);
}
