import { createLiveFiguresCalculator } from "@/features/tracking/figures/liveFigures";
import { forecastFinish } from "@/features/tracking/figures/sunset";
import type { TrackingState } from "@/features/tracking/trackerTypes";
import type { ProfilePoint, Sample } from "@/features/tracking/types";

import { createLiveProfile } from "./liveProfile";
import type { RecordingHeader, SessionSnapshot } from "../types";

const PROFILE_INTERVAL_MS = 5000;

export type PositionedSample = Sample & { lat: number; lon: number };

export function hasPosition(sample: Sample): sample is PositionedSample {
  return sample.lat !== null && sample.lon !== null;
}

interface FiguresInput {
  state: TrackingState;
  header: RecordingHeader;
  isIdle: boolean;
  lastPosition: PositionedSample | null;
  nowEpochMs: number;
}

type SessionFigures = Pick<SessionSnapshot, "figures" | "forecast" | "profile">;

/** The returned function caches between calls, so that its cost doesn't grow with the recording. */
export function createSessionFiguresCalculator(): (input: FiguresInput) => SessionFigures {
  const calculateFigures = createLiveFiguresCalculator();
  let profile: ProfilePoint[] = [];
  let profileT = -Infinity;

  return ({ state, header: { climb, referencePlan }, isIdle, lastPosition, nowEpochMs }) => {
    if (state.t - profileT >= PROFILE_INTERVAL_MS) {
      profile = createLiveProfile(state);
      profileT = state.t;
    }
    const figures = calculateFigures(state, { setup: climb, isIdle, referencePlan });
    const forecast = forecastFinish(nowEpochMs, figures.timeToFinishMs, lastPosition);
    return { figures, forecast, profile };
  };
}
