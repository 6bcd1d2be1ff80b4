import { restoreTracker } from "@/features/tracking/restoreTracker";
import { createSampler, type Reading } from "@/features/tracking/sampler";
import { DEFAULT_DETECTION_SETTINGS } from "@/features/tracking/stylePresets";
import type { TrackerConfig } from "@/features/tracking/trackerTypes";
import type { Climb, ClimbRecord, Sample } from "@/features/tracking/types";

import { DEFAULT_SCENARIO_SETUP, TRACE_START_PRESSURE_HPA } from "./buildTrace";
import type { Scenario } from "./types";

export const DEFAULT_TRACKER_CONFIG: TrackerConfig = {
  ...DEFAULT_SCENARIO_SETUP,
  ropeWarnMarginM: 5,
  detectionSettings: DEFAULT_DETECTION_SETTINGS,
};

/** The first valid reading is the start pressure. */
export function sampleReadings(readings: readonly Reading[]): Sample[] {
  const sampler = createSampler(null);
  return readings.flatMap((reading) => sampler.addReading(reading) ?? []);
}

/** Runs `scenario` through the sampler and the tracker, and returns it as a finished climb. */
export function createClimbRecord(
  scenario: Scenario,
  climbOverrides: Partial<Climb> = {},
): ClimbRecord {
  const samples = sampleReadings(scenario.readings);
  const climb: Climb = {
    ...scenario.setup,
    id: "00000000-0000-4000-8000-000000000001",
    createdAt: "2026-06-13T06:30:00.000Z",
    utcOffsetMin: 120,
    bodyKg: 70,
    startPressureHpa: samples[0]?.pressureHpa ?? TRACE_START_PRESSURE_HPA,
    status: "finished",
    revision: 1,
    cloudId: null,
    cloudSyncedAt: null,
    sharedFrom: false,
    trimStartT: null,
    trimEndT: null,
    driftCorrectionM: 0,
    pitchMarkTimes: [],
    detectionSettings: DEFAULT_DETECTION_SETTINGS,
    note: "",
    pitchAnnotations: [],
    ...climbOverrides,
  };
  const tracker = restoreTracker(
    { ...DEFAULT_TRACKER_CONFIG, ...climb },
    { samples, pitchMarkTimes: climb.pitchMarkTimes, pauseTimes: [] },
  );
  return { climb, segments: tracker.getFinalSegments(), samples };
}
