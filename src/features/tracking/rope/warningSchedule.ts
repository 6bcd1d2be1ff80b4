import type { RopeLimit } from "../trackerTypes";

export const MIN_WARNING_INTERVAL_MS = 15_000;
/** The first warning of a zone and its one repeat need no progress. */
const UNCONDITIONAL_WARNING_COUNT = 2;
const MIN_REPEAT_PROGRESS_M = 2;

/** The warnings given so far for one limit of one run. */
export interface WarningHistory {
  limit: RopeLimit;
  count: number;
  lastRopeOutM: number;
}

export function isWarningDue(
  history: WarningHistory | null,
  limit: RopeLimit,
  ropeOutM: number,
): boolean {
  return (
    history?.limit !== limit ||
    history.count < UNCONDITIONAL_WARNING_COUNT ||
    ropeOutM >= history.lastRopeOutM + MIN_REPEAT_PROGRESS_M
  );
}

export function recordWarning(
  history: WarningHistory | null,
  limit: RopeLimit,
  ropeOutM: number,
): WarningHistory {
  return { limit, count: history?.limit === limit ? history.count + 1 : 1, lastRopeOutM: ropeOutM };
}
