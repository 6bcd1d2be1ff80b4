import type { Detection } from "../detection/detector";
import { getNetHeight } from "../detection/movement";
import type { Run } from "../detection/run";
import { getGaugedRun, getOpenRun } from "../detection/runState";
import { calculateRouteDistance } from "../routeDistance";
import type { RopeGauge, TrackerConfig, TrackingEvent } from "../trackerTypes";
import { calculateRappelLead, type GaugeState, readGauge } from "./ropeGauge";
import {
  isWarningDue,
  MIN_WARNING_INTERVAL_MS,
  recordWarning,
  type WarningHistory,
} from "./warningSchedule";
import { findWarning } from "./warningZones";

/** Rope out beyond the rope length by this distance turns the gauge off. */
const GAUGE_OFF_EXCESS_M = 10;
const GAUGE_RESET_STOP_MS = 60_000;
/** After a stop of this length, noise and drift no longer trigger a warning. */
const QUIET_STOP_MS = 25_000;
const QUIET_TOLERANCE_RATIO = 1;

interface RunRopeState extends GaugeState {
  warnings: WarningHistory | null;
  /** Heights descended from each earlier anchor on which the rope may still hang. */
  carriedHeightsM: number[];
}

interface RopeMonitor {
  update: (detection: Detection, config: TrackerConfig) => TrackingEvent[];
  getGauge: (detection: Detection, config: TrackerConfig) => RopeGauge;
  setMuted: (detection: Detection, isMuted: boolean) => void;
}

export function createRopeMonitor(): RopeMonitor {
  const statesByStartT = new Map<number, RunRopeState>();
  let idleState = createState();
  let lastRun: Run | null = null;
  let lastWarningT = -Infinity;

  function createState(): RunRopeState {
    return { zeroPoint: null, isMuted: false, isOff: false, warnings: null, carriedHeightsM: [] };
  }

  function getState(run: Run | null): RunRopeState {
    if (!run) return idleState;
    let state = statesByStartT.get(run.start.t);
    if (!state) {
      state = idleState;
      idleState = createState();
      const previous = lastRun;
      if (previous?.direction === -1 && run.direction === -1 && !getState(previous).warnings) {
        state.carriedHeightsM = [...getState(previous).carriedHeightsM, 0].map(
          (heightM) => heightM + getNetHeight(previous),
        );
      }
      statesByStartT.set(run.start.t, state);
    }
    return state;
  }

  function update({ motion, runs, toleranceM }: Detection, config: TrackerConfig): TrackingEvent[] {
    const run = getGaugedRun(runs);
    if (!run) return [];
    const state = getState(run);
    lastRun = getOpenRun(runs) ?? lastRun;
    const stopMs = motion.t - run.end.t;
    if (state.isOff) {
      if (stopMs >= GAUGE_RESET_STOP_MS) Object.assign(state, createState(), { zeroPoint: motion });
      return [];
    }
    const { ropeOutM, warning, warningZones } = readGauge(run, motion, state, config);
    if (ropeOutM > config.ropeLengthM + GAUGE_OFF_EXCESS_M) {
      state.isOff = true;
      return [{ type: "ropeGaugeOff" }];
    }
    const isStationary =
      stopMs > QUIET_STOP_MS &&
      run.direction * (motion.smoothedHeightM - run.end.heightM) <
        QUIET_TOLERANCE_RATIO * toleranceM;
    if (state.isMuted || isStationary || motion.t - lastWarningT < MIN_WARNING_INTERVAL_MS)
      return [];
    if (warning && isWarningDue(state.warnings, warning.limit, ropeOutM)) {
      state.warnings = recordWarning(state.warnings, warning.limit, ropeOutM);
      lastWarningT = motion.t;
      return [{ type: "ropeWarning", ...warning }];
    }
    const carriedM = state.carriedHeightsM[0];
    const caution =
      carriedM !== undefined &&
      findWarning(
        warningZones,
        ropeOutM + calculateRouteDistance(carriedM, config.slopeDeg),
        calculateRappelLead(motion, config.slopeDeg),
      );
    if (!caution) return [];
    state.carriedHeightsM.shift();
    return [{ type: "ropeCaution", remainingM: caution.remainingM }];
  }

  return {
    update,
    getGauge: ({ motion, runs }, config) =>
      readGauge(getGaugedRun(runs), motion, getState(getGaugedRun(runs)), config),
    setMuted: ({ runs }, isMuted) => {
      getState(getGaugedRun(runs)).isMuted = isMuted;
    },
  };
}
