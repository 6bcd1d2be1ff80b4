import { createSampler } from "@/features/tracking/sampler";
import { createTracker } from "@/features/tracking/tracker";
import type { TrackerConfig } from "@/features/tracking/trackerTypes";
import type { Segment } from "@/features/tracking/types";
import { summarizeRuns } from "@dev/analyze/analyzeTrace";
import { buildTrace } from "@dev/scenarios/buildTrace";
import { DEFAULT_TRACKER_CONFIG } from "@dev/scenarios/createClimbRecord";
import type { TraceStep } from "@dev/scenarios/types";

/** Feeds a noise-free trace to a sampler and a tracker, up to a given second at a time. */
export function createTraceDriver(steps: TraceStep[], config: Partial<TrackerConfig> = {}) {
  const readings = buildTrace(steps);
  const sampler = createSampler(null);
  const tracker = createTracker({ ...DEFAULT_TRACKER_CONFIG, ...config });
  const events = [];
  let nextSecond = 0;

  function consumeReadings(lastSecond, handleReading) {
    for (; nextSecond <= lastSecond; nextSecond++) {
      const newEvents = handleReading(readings[nextSecond]);
      events.push(...newEvents.map((event) => ({ ...event, second: nextSecond })));
    }
    return driver;
  }

  const getHeights = (numberField) =>
    summarizeRuns(tracker.getFinalSegments(), numberField).map(({ heightM }) => heightM);

  const driver = {
    tracker,
    playUntil: (second = readings.length - 1) =>
      consumeReadings(second, (reading) => tracker.addSample(sampler.addReading(reading))),
    /** Drops the readings before `second`. */
    dropUntil: (second) => consumeReadings(second - 1, () => []),
    /** Pauses now and resumes with the reading at `second`. */
    pauseUntil: (second) => {
      tracker.startGap();
      return consumeReadings(second - 1, tracker.addPausedReading);
    },
    getEvents: (type) => events.filter((event) => event.type === type),
    getEventSeconds: (type) => driver.getEvents(type).map(({ second }) => second),
    getGauge: () => tracker.getState().rope,
    getPitchHeights: () => getHeights("pitchNo"),
    getRappelHeights: () => getHeights("rappelNo"),
    formatFinalSegments: () => formatSegments(tracker.getFinalSegments()),
  };
  return driver;
}

export function trackSteps(steps: TraceStep[], config: Partial<TrackerConfig> = {}) {
  return createTraceDriver(steps, config).playUntil();
}

/** Formats each segment with its times in seconds, such as "60-360 climb pitch 1". */
export function formatSegments(segments: readonly Segment[]) {
  return segments.map(({ startT, endT, type, pitchNo, rappelNo }) =>
    [
      `${startT / 1000}-${endT / 1000}`,
      type,
      pitchNo && `pitch ${pitchNo}`,
      rappelNo && `rappel ${rappelNo}`,
    ]
      .filter(Boolean)
      .join(" "),
  );
}

export const restFor = (durationS: number): TraceStep => [durationS, 0];
export const climbBy = (heightM: number, speedMps = 0.1): TraceStep => [
  Math.round(heightM / speedMps),
  heightM,
];
export const descendBy = (heightM: number, speedMps = 0.5): TraceStep => [
  Math.round(heightM / speedMps),
  -heightM,
];
export const fallBy = (heightM: number): TraceStep => [2, -heightM];

export function repeatSteps(count: number, ...steps: TraceStep[]): TraceStep[] {
  return Array.from({ length: count }, () => steps).flat();
}
