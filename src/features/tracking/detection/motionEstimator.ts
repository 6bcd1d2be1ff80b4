import type { DetectionSettings, Sample, SegmentType } from "../types";
import { createHeightSeries } from "./heightSeries";
import type { Movement } from "./movement";
import { createMovementDetector } from "./movementDetector";
import { createSpikeFilter } from "./spikeFilter";
import type { Thresholds } from "./thresholds";
import { estimateTrend } from "./trend";

/** The climber's motion at one sample. */
export interface Motion {
  t: number;
  /** Free of spikes and smoothed, without further delay during a movement. */
  heightM: number;
  /** Positive upward. */
  speedMps: number;
  activity: SegmentType;
  activitySinceT: number;
  activeMovement: Movement | null;
  completedMovement: Movement | null;
}

export const INITIAL_MOTION: Motion = {
  t: 0,
  heightM: 0,
  speedMps: 0,
  activity: "rest",
  activitySinceT: 0,
  activeMovement: null,
  completedMovement: null,
};

export interface MotionEstimator {
  addSample: (sample: Sample, thresholds: Thresholds) => Motion;
  /** Returns the active movement as it ends if no further sample follows. */
  getFinalMovement: (thresholds: Thresholds) => Movement | null;
}

/** Chains the signal stages for the samples between two gaps, `firstSample` included. */
export function createMotionEstimator(
  firstSample: Sample,
  settings: DetectionSettings,
): MotionEstimator {
  const acceptPoint = createSpikeFilter();
  const series = createHeightSeries(firstSample.t);
  const movementDetector = createMovementDetector(series, settings);
  let motion: Motion = { ...INITIAL_MOTION, activitySinceT: firstSample.t };

  function addSample(sample: Sample, thresholds: Thresholds): Motion {
    const { t } = sample;
    if (acceptPoint(sample, thresholds.jumpM)) series.appendPoint(t, sample.heightM);
    const { activeMovement, isHeld, completedMovement } = movementDetector.detectMovement(
      t,
      thresholds,
    );

    let { activity, activitySinceT } = motion;
    if (activeMovement && isHeld) {
      activity = activeMovement.direction === 1 ? "climb" : "rappel";
      activitySinceT = activeMovement.start.t;
    } else if (completedMovement && activity !== "rest") {
      activity = "rest";
      activitySinceT = completedMovement.end.t;
    }

    const { heightM, speedMps } = estimateTrend(series, activeMovement !== null, thresholds);
    motion = { t, heightM, speedMps, activity, activitySinceT, activeMovement, completedMovement };
    return motion;
  }

  function getFinalMovement(thresholds: Thresholds): Movement | null {
    if (!motion.activeMovement) return null;
    return {
      ...motion.activeMovement,
      end: movementDetector.findPendingStop(thresholds) ?? motion,
    };
  }

  return { addSample, getFinalMovement };
}
