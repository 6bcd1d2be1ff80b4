import { calculateHeight } from "../pressure";
import { MAX_SAMPLE_INTERVAL_MS } from "../sampler";
import type { Sample, Segment } from "../types";
import { applyMovement } from "./applyMovement";
import { createMotionDetector, type Motion, type MotionDetector } from "./motionDetector";
import { createNoiseEstimator } from "./noiseEstimator";
import type { Run, RunConfig } from "./run";
import { createRunLog } from "./runLog";
import { getOpenRun, getRevisableRuns, type RunState } from "./runState";
import { createSegmentLog } from "./segmentLog";
import { getThresholds } from "./thresholds";

export interface Detection {
  motion: Motion;
  noiseM: number;
  /** Smallest height change that is not noise. */
  toleranceM: number;
  /** Includes the movement in progress. */
  runs: RunState;
}

interface Detector {
  addSample: (sample: Sample) => void;
  startPause: () => void;
  addMark: () => void;
  removeLastMark: () => void;
  getDetection: () => Detection;
  getSegments: (includesProvisional: boolean) => {
    settledSegments: readonly Segment[];
    openSegments: Segment[];
  };
}

const INITIAL_MOTION: Motion = {
  t: 0,
  heightM: 0,
  smoothedHeightM: 0,
  speedMps: 0,
  activity: "rest",
  activitySinceT: 0,
  activeMovement: null,
  completedMovement: null,
};

/** Chains the detection stages: samples to motion, motion to runs, and runs to segments. */
export function createDetector(config: RunConfig): Detector {
  const settings = config.detectionSettings;
  const estimateNoise = createNoiseEstimator();
  const runLog = createRunLog(config);
  const segmentLog = createSegmentLog(settings);
  let detectMotion: MotionDetector | null = null;
  let firstPressureHpa: number | null = null;
  let isPaused = false;
  let detection: Detection = {
    motion: INITIAL_MOTION,
    noiseM: 0,
    toleranceM: 0,
    runs: runLog.getState(),
  };

  function getRuns({ activeMovement }: Motion): RunState {
    return activeMovement
      ? applyMovement(runLog.getState(), activeMovement, config)
      : runLog.getState();
  }

  function endGap(sample: Sample, toleranceM: number): void {
    const { motion } = detection;
    if (motion.activeMovement)
      runLog.addEvent({ type: "movement", movement: motion.activeMovement });
    runLog.addEvent({
      type: "gap",
      gap: { start: motion, end: sample, isPause: isPaused, toleranceM },
    });
    detectMotion = null;
  }

  function addSample(sample: Sample): void {
    firstPressureHpa ??= sample.pressureHpa;
    const noiseM = estimateNoise(calculateHeight(sample.pressureHpa, firstPressureHpa));
    const thresholds = getThresholds(noiseM, settings);
    const followsGap =
      detectMotion !== null && (isPaused || sample.t - detection.motion.t > MAX_SAMPLE_INTERVAL_MS);
    if (followsGap) endGap(sample, thresholds.jumpM);
    isPaused = false;

    detectMotion ??= createMotionDetector(sample, settings);
    const motion = detectMotion(sample, thresholds);
    segmentLog.addPoint(motion, followsGap);
    if (motion.completedMovement)
      runLog.addEvent({ type: "movement", movement: motion.completedMovement });
    // A movement that began within the last rate window may not be detected yet.
    if (!motion.activeMovement) runLog.extendRest(sample.t - thresholds.rateWindowS * 1000);
    detection = { motion, noiseM, toleranceM: thresholds.toleranceM, runs: getRuns(motion) };
  }

  /** A retreat from the open run is listed as a run only while the badge shows it. */
  function getProvisionalRuns(): Run[] {
    const { motion, runs } = detection;
    const { candidateRun } = runs;
    const isShown = motion.activity !== "rest" && candidateRun?.end.t === motion.t;
    return candidateRun && (isShown || !getOpenRun(runs)) ? [candidateRun] : [];
  }

  return {
    addSample,
    startPause: () => {
      isPaused = true;
    },
    addMark: () => {
      const { motion } = detection;
      runLog.addEvent({
        type: "mark",
        point: motion.activeMovement?.end ?? motion,
        activeMovement: motion.activeMovement,
      });
      detection = { ...detection, runs: getRuns(motion) };
    },
    removeLastMark: () => {
      runLog.removeLastMark();
      segmentLog.clearSettledRuns();
      detection = { ...detection, runs: getRuns(detection.motion) };
    },
    getDetection: () => detection,
    getSegments: (includesProvisional) => {
      const { closedRuns } = runLog.getState();
      const openRuns = [
        ...detection.runs.closedRuns.slice(closedRuns.length),
        ...getRevisableRuns(detection.runs),
        ...(includesProvisional ? getProvisionalRuns() : []),
      ];
      return {
        settledSegments: segmentLog.settleRuns(closedRuns),
        openSegments: segmentLog.buildOpenSegments(openRuns),
      };
    },
  };
}
