import type { DetectionSettings, Sample, SegmentType } from "../types";
import { createHeightSeries } from "./heightSeries";
import type { Movement } from "./movement";
import { createMovementDetector } from "./movementDetector";
import { createSpikeFilter } from "./spikeFilter";
import type { Thresholds } from "./thresholds";

/** The climber's motion at one sample. */
export interface Motion {
  t: number;
  /** Free of spikes and smoothed, without further delay at a constant speed. */
  heightM: number;
  /** Steadier than `heightM`, but delayed in proportion to the noise. */
  smoothedHeightM: number;
  /** Positive upward. */
  speedMps: number;
  activity: SegmentType;
  activitySinceT: number;
  activeMovement: Movement | null;
  completedMovement: Movement | null;
}

export type MotionDetector = (sample: Sample, thresholds: Thresholds) => Motion;

/** Chains the signal stages for the samples between two gaps, `firstSample` included. */
export function createMotionDetector(
  firstSample: Sample,
  settings: DetectionSettings,
): MotionDetector {
  const removeSpikes = createSpikeFilter(firstSample.heightM);
  const series = createHeightSeries(firstSample.t);
  const detectMovement = createMovementDetector(series, settings);
  let activity: SegmentType = "rest";
  let activitySinceT = firstSample.t;

  return ({ t, heightM }, thresholds) => {
    series.append(t, removeSpikes(heightM, thresholds.jumpM));
    const { activeMovement, isHeld, completedMovement } = detectMovement(t, thresholds);
    if (activeMovement && isHeld) {
      activity = activeMovement.direction === 1 ? "climb" : "rappel";
      activitySinceT = activeMovement.start.t;
    } else if (completedMovement && activity !== "rest") {
      activity = "rest";
      activitySinceT = completedMovement.end.t;
    }

    const { smoothingS, trendS } = thresholds;
    const index = series.getLastIndex();
    const recentM = series.getMean(index - trendS + 1, index);
    const speedMps = (recentM - series.getMean(index - 2 * trendS + 1, index - trendS)) / trendS;
    return {
      t,
      heightM: recentM + (speedMps * (trendS - 1)) / 2,
      smoothedHeightM: series.getMean(index - smoothingS + 1, index),
      speedMps,
      activity,
      activitySinceT,
      activeMovement,
      completedMovement,
    };
  };
}
