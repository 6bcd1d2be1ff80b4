import type { Detection } from "../detection/detector";
import type { Point } from "../detection/movement";
import type { Run } from "../detection/run";
import { getGaugedRun } from "../detection/runState";
import type { RopeGauge, TrackerConfig, TrackingEvent } from "../trackerTypes";
import { findCaution, isWithinReach, updateOrigins } from "./caution";
import { type GaugeState, readGauge } from "./ropeGauge";
import { isOffRope } from "./usableRopeLength";
import {
  findDueWarning,
  getStopDurationMs,
  hasRetreated,
  isStopped,
  recordWarning,
  type WarningHistory,
} from "./warningSchedule";

const MIN_ALERT_INTERVAL_MS = 15_000;
const GAUGE_RESET_STOP_MS = 60_000;

interface RopeState extends GaugeState {
  warnings: WarningHistory | null;
}

const INITIAL_STATE: Readonly<RopeState> = {
  zeroPoint: null,
  isMuted: false,
  isOff: false,
  warnings: null,
};

interface RopeMonitor {
  /** Call once for each sample. */
  checkRope: (detection: Detection) => TrackingEvent | null;
  getGauge: (detection: Detection) => RopeGauge;
  setMuted: (detection: Detection, isMuted: boolean) => void;
}

export function createRopeMonitor(getConfig: () => TrackerConfig): RopeMonitor {
  // A run that reopens after a long fall or an undone mark continues with its own state.
  const statesByStartT = new Map<number, RopeState>();
  let nextRunState = { ...INITIAL_STATE };
  // The starts of the descents that have had neither a warning nor a caution.
  let origins: readonly Point[] = [];
  let lastWarningT = -Infinity;
  let lastCautionT = -Infinity;

  function getState(run: Run | null): RopeState {
    return (run && statesByStartT.get(run.start.t)) ?? nextRunState;
  }

  function startRun(run: Run): void {
    // The rope cannot hang from an origin that is over its usable length above a new run.
    origins = origins.filter((origin) => isWithinReach(origin, run.start, getConfig()));
    statesByStartT.set(run.start.t, nextRunState);
    nextRunState = { ...INITIAL_STATE };
  }

  function issueWarning(
    state: RopeState,
    gauge: RopeGauge,
    detection: Detection,
  ): TrackingEvent | null {
    const warning = findDueWarning(gauge, state.warnings, detection, getConfig());
    if (!warning) return null;
    state.warnings = recordWarning(state.warnings, warning.limit, gauge.ropeOutM);
    lastWarningT = detection.motion.t;
    return { type: "ropeWarning", ...warning };
  }

  /** Has its own interval, so that a caution never delays a warning. */
  function issueCaution(run: Run, detection: Detection): TrackingEvent | null {
    const { t } = detection.motion;
    const isRappelling = run.direction === -1 && !isStopped(detection);
    if (!isRappelling || t - lastCautionT < MIN_ALERT_INTERVAL_MS) return null;
    for (const origin of origins) {
      const caution = origin.t < run.start.t && findCaution(origin, detection, getConfig());
      if (!caution) continue;
      origins = origins.filter((other) => other !== origin);
      lastCautionT = t;
      return { type: "ropeCaution", remainingM: caution.remainingM };
    }
    return null;
  }

  function checkRope(detection: Detection): TrackingEvent | null {
    const { motion, runs } = detection;
    const run = getGaugedRun(runs);
    if (!run) return null;
    if (!statesByStartT.has(run.start.t)) startRun(run);

    const state = getState(run);
    if (state.isOff) {
      if (getStopDurationMs(detection) >= GAUGE_RESET_STOP_MS) {
        statesByStartT.set(run.start.t, { ...INITIAL_STATE, zeroPoint: motion });
      }
      return null;
    }

    const gauge = readGauge(detection, state, getConfig());
    state.isOff = isOffRope(gauge.ropeOutM, getConfig().ropeLengthM);
    if (state.isOff) return { type: "ropeGaugeOff" };
    if (state.warnings && hasRetreated(gauge, state.warnings)) state.warnings = null;
    const isWarnedRappel = run.direction === -1 && (state.warnings ?? gauge.warning) !== null;
    origins = isWarnedRappel ? [] : updateOrigins(origins, detection);

    if (state.isMuted || motion.t - lastWarningT < MIN_ALERT_INTERVAL_MS) return null;
    return gauge.warning ? issueWarning(state, gauge, detection) : issueCaution(run, detection);
  }

  return {
    checkRope,
    getGauge: (detection) =>
      readGauge(detection, getState(getGaugedRun(detection.runs)), getConfig()),
    setMuted: ({ runs }, isMuted) => {
      getState(getGaugedRun(runs)).isMuted = isMuted;
    },
  };
}
