import type { Detection } from "../detection/detector";
import type { Run } from "../detection/run";
import { getGaugedRun, getOpenRun } from "../detection/runState";
import type { RopeGauge, TrackerConfig, TrackingEvent } from "../trackerTypes";
import { carryEarlierOrigins, findCaution } from "./caution";
import { calculateWarningLead, type GaugeState, readGauge } from "./ropeGauge";
import { findDueWarning, isStopped, recordWarning, type WarningHistory } from "./warningSchedule";

const MIN_ALERT_INTERVAL_MS = 15_000;
/** Rope out beyond the rope length by this distance turns the gauge off. */
const GAUGE_OFF_EXCESS_M = 10;
const GAUGE_RESET_STOP_MS = 60_000;

interface RopeState extends GaugeState {
  warnings: WarningHistory | null;
  /** Heights above this rappel of the earlier origins that have had no caution, highest first. */
  earlierOriginsM: readonly number[];
}

const INITIAL_STATE: Readonly<RopeState> = {
  zeroPoint: null,
  isMuted: false,
  isOff: false,
  warnings: null,
  earlierOriginsM: [],
};

interface RopeMonitor {
  /** Call once for each sample. */
  update: (detection: Detection) => TrackingEvent | null;
  getGauge: (detection: Detection) => RopeGauge;
  setMuted: (detection: Detection, isMuted: boolean) => void;
}

export function createRopeMonitor(getConfig: () => TrackerConfig): RopeMonitor {
  // A run that reopens after a long fall or an undone mark continues with its own state.
  const statesByStartT = new Map<number, RopeState>();
  let nextRunState = { ...INITIAL_STATE };
  let lastConfirmedRun: Run | null = null;
  let lastWarningT = -Infinity;
  let lastCautionT = -Infinity;

  function getState(run: Run | null): RopeState {
    return (run && statesByStartT.get(run.start.t)) ?? nextRunState;
  }

  function startRun(run: Run): void {
    const previous = getState(lastConfirmedRun);
    const earlierOriginsM =
      lastConfirmedRun?.direction === -1 && run.direction === -1 && !previous.warnings
        ? carryEarlierOrigins(previous.earlierOriginsM, lastConfirmedRun, getConfig())
        : [];
    statesByStartT.set(run.start.t, { ...nextRunState, earlierOriginsM });
    nextRunState = { ...INITIAL_STATE };
  }

  function issueWarning(
    state: RopeState,
    gauge: RopeGauge,
    detection: Detection,
  ): TrackingEvent | null {
    const warning = findDueWarning(gauge, state.warnings, detection);
    if (!warning) return null;
    state.warnings = recordWarning(state.warnings, warning.limit, gauge.ropeOutM);
    lastWarningT = detection.motion.t;
    return { type: "ropeWarning", ...warning };
  }

  /** Has its own interval, so that a caution never delays a warning. */
  function issueCaution(
    state: RopeState,
    { ropeOutM }: RopeGauge,
    detection: Detection,
  ): TrackingEvent | null {
    const { motion } = detection;
    const originHeightM = state.earlierOriginsM[0];
    if (originHeightM === undefined || motion.t - lastCautionT < MIN_ALERT_INTERVAL_MS) return null;
    const leadM = calculateWarningLead("rappel", detection, getConfig().slopeDeg);
    const caution = findCaution(originHeightM, { ropeOutM, leadM }, getConfig());
    if (!caution || isStopped(detection)) return null;
    state.earlierOriginsM = state.earlierOriginsM.slice(1);
    lastCautionT = motion.t;
    return { type: "ropeCaution", remainingM: caution.remainingM };
  }

  function update(detection: Detection): TrackingEvent | null {
    const { motion, runs } = detection;
    const run = getGaugedRun(runs);
    if (!run) return null;
    if (!statesByStartT.has(run.start.t)) startRun(run);
    lastConfirmedRun = getOpenRun(runs) ?? lastConfirmedRun;

    const state = getState(run);
    const stopMs = motion.t - run.end.t;
    if (state.isOff) {
      if (stopMs >= GAUGE_RESET_STOP_MS)
        statesByStartT.set(run.start.t, { ...INITIAL_STATE, zeroPoint: motion });
      return null;
    }

    const gauge = readGauge(detection, state, getConfig());
    state.isOff = gauge.ropeOutM > getConfig().ropeLengthM + GAUGE_OFF_EXCESS_M;
    if (state.isOff) return { type: "ropeGaugeOff" };
    if (state.isMuted || motion.t - lastWarningT < MIN_ALERT_INTERVAL_MS) return null;

    return gauge.warning
      ? issueWarning(state, gauge, detection)
      : issueCaution(state, gauge, detection);
  }

  return {
    update,
    getGauge: (detection) =>
      readGauge(detection, getState(getGaugedRun(detection.runs)), getConfig()),
    setMuted: ({ runs }, isMuted) => {
      getState(getGaugedRun(runs)).isMuted = isMuted;
    },
  };
}
