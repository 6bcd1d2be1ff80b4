import { calculateHeight } from "../pressure";
import { MAX_SAMPLE_INTERVAL_MS } from "../sampler";
import type { TrackingState } from "../trackerTypes";
import type { Sample } from "../types";
import { GAP_OVERLAP_MS } from "./applyGap";
import { applyMovement } from "./applyMovement";
import {
  createMotionEstimator,
  INITIAL_MOTION,
  type Motion,
  type MotionEstimator,
} from "./motionEstimator";
import type { Movement } from "./movement";
import { createNoiseEstimator } from "./noiseEstimator";
import type { Run, RunConfig } from "./run";
import { createRunLog } from "./runLog";
import { getOpenRun, getRevisableRuns, type RunState } from "./runState";
import { createSegmentLog } from "./segmentLog";
import { getThresholds } from "./thresholds";

export interface Detection {
  motion: Motion;
  noiseM: number;
  /** Includes the movement in progress. */
  runs: RunState;
  /** Returns the movement in progress, ended at its stop if it has one that is not yet confirmed. */
  getFinalMovement: () => Movement | null;
}

type SegmentParts = Pick<TrackingState, "settledSegments" | "openSegments">;

interface Detector {
  addSample: (sample: Sample) => void;
  startPause: () => void;
  addMark: () => void;
  removeLastMark: () => void;
  getDetection: () => Detection;
  /** Includes a provisional pitch or rappel. */
  getLiveSegments: () => SegmentParts;
  getFinalSegments: () => SegmentParts;
}

/** Chains the detection stages: samples to motion, motion to runs, and runs to segments. */
export function createDetector(config: RunConfig): Detector {
  const settings = config.detectionSettings;
  const estimateNoise = createNoiseEstimator();
  const runLog = createRunLog(config);
  const segmentLog = createSegmentLog(settings);
  let motionEstimator: MotionEstimator | null = null;
  let firstPressureHpa: number | null = null;
  let spanStartT = 0;
  let isPaused = false;
  let thresholds = getThresholds(0, settings);
  let detection: Detection = {
    motion: INITIAL_MOTION,
    noiseM: 0,
    runs: runLog.getState(),
    getFinalMovement,
  };

  function getRunsWith(movement: Movement | null): RunState {
    return movement ? applyMovement(runLog.getState(), movement, config) : runLog.getState();
  }

  function updateDetection({ motion, noiseM }: Pick<Detection, "motion" | "noiseM">): void {
    detection = { motion, noiseM, runs: getRunsWith(motion.activeMovement), getFinalMovement };
  }

  function getFinalMovement(): Movement | null {
    return motionEstimator?.getFinalMovement(thresholds) ?? null;
  }

  function logMovement(movement: Movement | null): void {
    if (movement) runLog.addEvent({ type: "movement", movement });
  }

  function logGap(end: Sample): void {
    logMovement(getFinalMovement());
    const gap = { start: detection.motion, end, isPause: isPaused, toleranceM: thresholds.jumpM };
    runLog.addEvent({ type: "gap", gap });
  }

  function addSample(sample: Sample): void {
    const followsGap = isPaused || sample.t - detection.motion.t > MAX_SAMPLE_INTERVAL_MS;
    if (motionEstimator && followsGap) logGap(sample);
    if (!motionEstimator || followsGap) {
      motionEstimator = createMotionEstimator(sample, settings);
      spanStartT = sample.t;
    }
    isPaused = false;

    firstPressureHpa ??= sample.pressureHpa;
    const noiseM = estimateNoise(calculateHeight(sample.pressureHpa, firstPressureHpa));
    thresholds = getThresholds(noiseM, settings);
    const motion = motionEstimator.addSample(sample, thresholds);

    segmentLog.addPoint(motion, followsGap);
    logMovement(motion.completedMovement);
    // A movement that began within the last rate window may not be detected yet.
    if (!motion.activeMovement) runLog.extendRest(sample.t - thresholds.rateWindowS * 1000);
    updateDetection({ motion, noiseM });
  }

  /** Returns the time before which no run can start, closed ones aside. */
  function getFinalT(): number {
    const { interruptedRun, currentRun, candidateRun } = runLog.getState();
    const firstRun = interruptedRun ?? currentRun ?? candidateRun;
    return Math.min(firstRun?.start.t ?? Infinity, spanStartT - GAP_OVERLAP_MS);
  }

  function buildSegments(runs: RunState, provisionalRuns: readonly Run[]): SegmentParts {
    const { closedRuns } = runLog.getState();
    const unsettledRuns = [
      ...runs.closedRuns.slice(closedRuns.length),
      ...getRevisableRuns(runs),
      ...provisionalRuns,
    ];
    return {
      settledSegments: segmentLog.settleSegments(closedRuns, getFinalT()),
      openSegments: segmentLog.buildOpenSegments(unsettledRuns),
    };
  }

  return {
    addSample,
    startPause: () => {
      isPaused = true;
    },
    addMark: () => {
      runLog.addEvent({
        type: "mark",
        point: detection.motion,
        activeMovement: getFinalMovement(),
      });
      updateDetection(detection);
    },
    removeLastMark: () => {
      runLog.removeLastMark();
      segmentLog.clearSettledSegments();
      updateDetection(detection);
    },
    getDetection: () => detection,
    getLiveSegments: () => buildSegments(detection.runs, getProvisionalRuns(detection)),
    getFinalSegments: () => buildSegments(getRunsWith(getFinalMovement()), []),
  };
}

/** A retreat from the open run is listed as a run only while the badge shows it. */
function getProvisionalRuns({ motion, runs }: Detection): Run[] {
  const { candidateRun } = runs;
  const isShown = motion.activity !== "rest" && candidateRun?.end.t === motion.t;
  return candidateRun && (isShown || !getOpenRun(runs)) ? [candidateRun] : [];
}
