import { createDetector } from "./detection/detector";
import { getOpenRun } from "./detection/runState";
import { createPausedMovementDetector, type PausedMovementDetector } from "./pausedMovement";
import { createRopeMonitor } from "./rope/ropeMonitor";
import type { Tracker, TrackerConfig, TrackingEvent, TrackingState } from "./trackerTypes";

/** RMS noise above which the reading is reported as noisy. */
const NOISY_LEVEL_M = 1;

export function createTracker(initialConfig: TrackerConfig): Tracker {
  let config = initialConfig;
  let heightM = 0;
  let announcedStartT = -Infinity;
  let detectPausedMovement: PausedMovementDetector | null = null;
  const detector = createDetector(initialConfig);
  const ropeMonitor = createRopeMonitor(() => config);

  function announceNewRun(): TrackingEvent | null {
    const run = getOpenRun(detector.getDetection().runs);
    if (!run || run.start.t <= announcedStartT) return null;
    const segment = detector
      .getLiveSegments()
      .openSegments.findLast(({ startT, endT }) => startT < run.end.t && endT > run.start.t);
    // A run that began in a gap can have no segment yet.
    if (!segment) return null;
    announcedStartT = run.start.t;
    if (segment.pitchNo) return { type: "pitchConfirmed", pitchNo: segment.pitchNo };
    return segment.rappelNo ? { type: "rappelConfirmed", rappelNo: segment.rappelNo } : null;
  }

  function getState(): TrackingState {
    const detection = detector.getDetection();
    const { motion, noiseM } = detection;
    return {
      t: motion.t,
      heightM,
      activity: motion.activity,
      activitySinceT: motion.activitySinceT,
      noiseM,
      isNoisy: noiseM > NOISY_LEVEL_M,
      rope: ropeMonitor.getGauge(detection),
      ...detector.getLiveSegments(),
    };
  }

  return {
    addSample: (sample) => {
      heightM = sample.heightM;
      detectPausedMovement = null;
      detector.addSample(sample);
      const events = [announceNewRun(), ropeMonitor.checkRope(detector.getDetection())];
      return events.filter((event) => event !== null);
    },
    markPitch: () => {
      detector.addMark();
      return detector.getDetection().motion.t;
    },
    undoPitchMark: detector.removeLastMark,
    startGap: () => {
      const { motion, noiseM } = detector.getDetection();
      detector.startPause();
      detectPausedMovement ??= createPausedMovementDetector(noiseM);
      return motion.t;
    },
    addPausedReading: (reading) =>
      detectPausedMovement?.(reading) ? [{ type: "movedWhilePaused" }] : [],
    updateRopeSetup: (changes) => {
      config = { ...config, ...changes };
    },
    setWarningsMuted: (isMuted) => ropeMonitor.setMuted(detector.getDetection(), isMuted),
    getState,
    getFinalSegments: () => {
      const { settledSegments, openSegments } = detector.getFinalSegments();
      return [...settledSegments, ...openSegments];
    },
  };
}
