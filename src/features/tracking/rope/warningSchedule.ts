import type { RopeGauge, RopeLimit, RopeWarning } from "../trackerTypes";

/** The first warning of a zone and its one repeat need no progress. */
const UNCONDITIONAL_WARNING_COUNT = 2;
const MIN_REPEAT_PROGRESS_M = 2;
/** During a stop, noise and drift can move the gauge this far into a zone. */
const STOP_HYSTERESIS_M = 0.6;

/** The warnings given so far for one limit of one run. */
export interface WarningHistory {
  limit: RopeLimit;
  count: number;
  lastRopeOutM: number;
}

/** A stop has no repeats, but progress too slow to be a movement still gets its first warning. */
export function findDueWarning(
  { warning, warningZones, ropeOutM }: RopeGauge,
  history: WarningHistory | null,
  isStopped: boolean,
): RopeWarning | null {
  const zone = warningZones.find(({ limit }) => limit === warning?.limit);
  if (!zone) return null;

  if (history?.limit !== zone.limit) {
    const hysteresisM = Math.min(STOP_HYSTERESIS_M, (zone.endM - zone.startM) / 2);
    return !isStopped || ropeOutM >= zone.startM + hysteresisM ? warning : null;
  }
  const isRepeatDue =
    history.count < UNCONDITIONAL_WARNING_COUNT ||
    ropeOutM >= history.lastRopeOutM + MIN_REPEAT_PROGRESS_M;
  return isRepeatDue && !isStopped ? warning : null;
}

export function recordWarning(
  history: WarningHistory | null,
  limit: RopeLimit,
  ropeOutM: number,
): WarningHistory {
  return { limit, count: history?.limit === limit ? history.count + 1 : 1, lastRopeOutM: ropeOutM };
}
