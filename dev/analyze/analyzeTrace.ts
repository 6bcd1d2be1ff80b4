import { groups } from "d3-array";

import { roundToCentimetres } from "@/features/tracking/rounding";
import type { Reading } from "@/features/tracking/sampler";
import { createTracker } from "@/features/tracking/tracker";
import type { TrackerConfig } from "@/features/tracking/trackerTypes";
import type { Segment, SegmentType } from "@/features/tracking/types";
import { DEFAULT_TRACKER_CONFIG, sampleReadings } from "@dev/scenarios/createClimbRecord";

/** `heightM` is positive for pitches and for rappels. */
interface RunSummary {
  startT: number;
  endT: number;
  heightM: number;
}

interface TraceAnalysis {
  pitches: RunSummary[];
  rappels: RunSummary[];
  ropeWarnings: { t: number }[];
  ropeCautions: { t: number }[];
  /** Each change of the state badge, at the time that it was shown. */
  liveStates: { t: number; type: SegmentType }[];
}

export function analyzeTrace(
  readings: readonly Reading[],
  config: Partial<TrackerConfig>,
): TraceAnalysis {
  const tracker = createTracker({ ...DEFAULT_TRACKER_CONFIG, ...config });
  const events: Omit<TraceAnalysis, "pitches" | "rappels"> = {
    ropeWarnings: [],
    ropeCautions: [],
    liveStates: [],
  };

  for (const sample of sampleReadings(readings)) {
    const { t } = sample;
    for (const { type } of tracker.addSample(sample)) {
      if (type === "ropeWarning") events.ropeWarnings.push({ t });
      if (type === "ropeCaution") events.ropeCautions.push({ t });
    }
    const { activity } = tracker.getState();
    if (activity !== events.liveStates.at(-1)?.type) events.liveStates.push({ t, type: activity });
  }

  const segments = tracker.getFinalSegments();
  return {
    pitches: summarizeRuns(segments, "pitchNo"),
    rappels: summarizeRuns(segments, "rappelNo"),
    ...events,
  };
}

export function summarizeRuns(
  segments: readonly Segment[],
  numberField: "pitchNo" | "rappelNo",
): RunSummary[] {
  return groups(segments, (segment) => segment[numberField]).flatMap(([runNo, runSegments]) => {
    const first = runSegments[0];
    const last = runSegments.at(-1);
    if (runNo === null || !first || !last) return [];
    const heightM = roundToCentimetres(Math.abs(last.endHeightM - first.startHeightM));
    return { startT: first.startT, endT: last.endT, heightM };
  });
}
