import type { Detection } from "../detection/detector";
import { getGaugedRun } from "../detection/runState";
import type { RopeGauge, RopeLimit, RopeWarning } from "../trackerTypes";

/** The first warning of a zone and its one repeat need no progress. */
const UNCONDITIONAL_WARNING_COUNT = 2;
const MIN_REPEAT_PROGRESS_M = 2;
/** After this time without progress the climber is stopped. */
const QUIET_STOP_MS = 20_000;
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
  detection: Detection,
): RopeWarning | null {
  const zone = warningZones.find(({ limit }) => limit === warning?.limit);
  if (!zone) return null;

  if (history?.limit !== zone.limit) {
    const hysteresisM = Math.min(STOP_HYSTERESIS_M, (zone.endM - zone.startM) / 2);
    return !isStopped(detection) || ropeOutM >= zone.startM + hysteresisM ? warning : null;
  }
  const isRepeatDue =
    history.count < UNCONDITIONAL_WARNING_COUNT ||
    ropeOutM >= history.lastRopeOutM + MIN_REPEAT_PROGRESS_M;
  return isRepeatDue && !isStopped(detection) && !hasPendingStop(detection) ? warning : null;
}

export function recordWarning(
  history: WarningHistory | null,
  limit: RopeLimit,
  ropeOutM: number,
): WarningHistory {
  return { limit, count: history?.limit === limit ? history.count + 1 : 1, lastRopeOutM: ropeOutM };
}

export function isStopped({ motion, runs }: Detection): boolean {
  return motion.t - (getGaugedRun(runs)?.end ?? motion).t > QUIET_STOP_MS;
}

/** With a noisy sensor, a movement stays active long after the stop that a fit already shows. */
function hasPendingStop({ motion, getFinalMovement }: Detection): boolean {
  return motion.t - (getFinalMovement()?.end ?? motion).t > QUIET_STOP_MS;
}
