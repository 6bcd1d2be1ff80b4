import type { Settings } from "@/features/settings/types";
import { calculateStartPressure, STANDARD_PRESSURE_HPA } from "@/features/tracking/pressure";
import { createTracker } from "@/features/tracking/tracker";
import type { Climb, DetectionSettings } from "@/features/tracking/types";
import { ROUTE_TYPE_LABELS } from "@/lib/labels";

import { createRecordingSession, type RecordingSession } from "./recordingSession";
import type { RecordingDependencies, StartRequest } from "../types";

function selectDetectionSettings(settings: Settings): DetectionSettings {
  return {
    climbRateMinMps: settings.climbRateMinMps,
    restWindowS: settings.restWindowS,
    minBelayRestS: settings.minBelayRestS,
    minAnchorRestS: settings.minAnchorRestS,
    countPitchAfterEveryRest: settings.countPitchAfterEveryRest,
  };
}

export function startSession(
  { services: { clock, randomSource }, getSettings }: RecordingDependencies,
  { setup, referencePlan, pressuresBeforeStartHpa }: StartRequest,
): RecordingSession {
  const settings = getSettings();
  const startPressureHpa = calculateStartPressure(pressuresBeforeStartHpa);
  const climb: Climb = {
    ...setup,
    id: randomSource.createUuid(),
    name: setup.name.trim() || `${ROUTE_TYPE_LABELS[setup.routeType]} climb`,
    createdAt: new Date(clock.getEpochMs()).toISOString(),
    utcOffsetMin: clock.getUtcOffsetMin(),
    bodyKg: settings.bodyKg,
    // Where no reading preceded Start, the first sample replaces the standard pressure.
    startPressureHpa: startPressureHpa ?? STANDARD_PRESSURE_HPA,
    status: "recording",
    revision: 1,
    cloudId: null,
    cloudSyncedAt: null,
    sharedFrom: false,
    trimStartT: null,
    trimEndT: null,
    driftCorrectionM: 0,
    pitchMarkTimes: [],
    detectionSettings: selectDetectionSettings(settings),
    note: "",
    pitchAnnotations: [],
  };
  return createRecordingSession({
    header: { climb, pauseTimes: [], referencePlan },
    tracker: createTracker({ ...climb, ropeWarnMarginM: settings.ropeWarnMarginM }),
    startPressureHpa,
    latestSamples: [],
    lastPosition: null,
  });
}
