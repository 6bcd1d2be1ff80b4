import type { Detection } from "../detection/detector";
import { getGaugedRun } from "../detection/runState";
import { MAX_WEATHER_RATE_MPS } from "../detection/thresholds";
import { calculateRouteDistance } from "../routeDistance";
import type { RopeGauge, RopeLimit, RopeSetup, RopeWarning } from "../trackerTypes";
import { isOffRope } from "./usableRopeLength";

/** The first warning of a zone and its one repeat need no progress. */
const UNCONDITIONAL_WARNING_COUNT = 2;
const MIN_REPEAT_PROGRESS_M = 2;
/** After a retreat of this distance out of a zone, entering it again gives a first warning. */
const MIN_RESET_RETREAT_M = 4;
/** After this time without progress the climber is stopped. */
const QUIET_STOP_MS = 20_000;
/** During a stop, noise can move the gauge this far into a zone. */
const STOP_HYSTERESIS_M = 0.6;

/** The warnings given so far for one limit of one run. */
export interface WarningHistory {
  limit: RopeLimit;
  count: number;
  lastRopeOutM: number;
}

/** A stop has no repeats, and a first warning only further into the zone than drift explains. */
export function findDueWarning(
  { warning, warningZones, ropeOutM }: RopeGauge,
  history: WarningHistory | null,
  detection: Detection,
  setup: RopeSetup,
): RopeWarning | null {
  const zone = warningZones.find(({ limit }) => limit === warning?.limit);
  if (!warning || !zone) return null;

  if (history?.limit === zone.limit) {
    if (isOffRope(ropeOutM, zone.endM)) return null;
    const isRepeatDue =
      history.count < UNCONDITIONAL_WARNING_COUNT ||
      ropeOutM >= history.lastRopeOutM + MIN_REPEAT_PROGRESS_M;
    return isRepeatDue && !isStopped(detection) && !hasPendingStop(detection) ? warning : null;
  }
  if (!isStopped(detection)) return warning;

  const hysteresisM = Math.min(STOP_HYSTERESIS_M, (zone.endM - zone.startM) / 2);
  const maxDriftM = (MAX_WEATHER_RATE_MPS * getStopDurationMs(detection)) / 1000;
  const toleranceM = Math.max(hysteresisM, calculateRouteDistance(maxDriftM, setup.slopeDeg));
  return ropeOutM >= zone.startM + toleranceM ? warning : null;
}

export function recordWarning(
  history: WarningHistory | null,
  limit: RopeLimit,
  ropeOutM: number,
): WarningHistory {
  return { limit, count: history?.limit === limit ? history.count + 1 : 1, lastRopeOutM: ropeOutM };
}

/** True after a fall, a re-ascent or a change to a steeper slope has left the warned zone. */
export function hasRetreated({ warning, ropeOutM }: RopeGauge, history: WarningHistory): boolean {
  return !warning && ropeOutM <= history.lastRopeOutM - MIN_RESET_RETREAT_M;
}

export function getStopDurationMs({ motion, runs }: Detection): number {
  return motion.t - (getGaugedRun(runs)?.end ?? motion).t;
}

export function isStopped(detection: Detection): boolean {
  return getStopDurationMs(detection) > QUIET_STOP_MS;
}

/** With a noisy sensor, a movement stays active long after the stop that a fit already shows. */
function hasPendingStop({ motion, getFinalMovement }: Detection): boolean {
  return motion.t - (getFinalMovement()?.end ?? motion).t > QUIET_STOP_MS;
}
