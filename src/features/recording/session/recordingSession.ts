import type { Settings } from "@/features/settings/types";
import { createSampler, type Reading } from "@/features/tracking/sampler";
import type { Tracker, TrackingEvent } from "@/features/tracking/trackerTypes";
import type { Climb, Sample, Segment } from "@/features/tracking/types";

import {
  createSessionFiguresCalculator,
  hasPosition,
  type PositionedSample,
} from "./sessionFigures";
import type { AdjustableSetup, RecordingHeader, SessionSnapshot } from "../types";

/** A mark this soon after another is a repeated tap. */
const MIN_MARK_INTERVAL_MS = 3000;
/** Long enough to reach a stance after an accidental double press. */
const UNDO_WINDOW_MS = 10 * 60_000;

interface SessionOrigin {
  header: RecordingHeader;
  tracker: Tracker;
  /** With null, the first sample replaces `startPressureHpa` of the climb. */
  startPressureHpa: number | null;
  latestSamples: readonly Sample[];
  lastPosition: PositionedSample | null;
}

/** The state of one recording, with no input or output. A command returns whether it applied. */
export interface RecordingSession {
  addReading: (reading: Reading) => { sample: Sample | null; events: TrackingEvent[] };
  setPaused: (isPaused: boolean) => boolean;
  isPaused: () => boolean;
  markPitch: () => boolean;
  undoPitchMark: () => boolean;
  setWarningsMuted: (isMuted: boolean) => void;
  adjustSetup: (changes: Partial<AdjustableSetup>) => void;
  applySettings: (settings: Settings) => void;
  getHeader: () => RecordingHeader;
  getSegments: () => Segment[];
  getSnapshot: (nowEpochMs: number, isSensorSilent: boolean) => SessionSnapshot;
}

export function createRecordingSession(origin: SessionOrigin): RecordingSession {
  const { tracker, startPressureHpa, latestSamples } = origin;
  const sampler = createSampler(startPressureHpa, latestSamples);
  const calculateFigures = createSessionFiguresCalculator();
  let { header, lastPosition } = origin;
  let lastSampleT = latestSamples.at(-1)?.t ?? null;
  let lastMarkT = header.climb.pitchMarkTimes.at(-1) ?? -Infinity;

  function updateClimb(changes: Partial<Climb>): void {
    header = { ...header, climb: { ...header.climb, ...changes } };
  }

  function isPaused(): boolean {
    return header.climb.status === "paused";
  }

  function getUndoableMarkTime(): number | null {
    return (lastSampleT ?? 0) - lastMarkT < UNDO_WINDOW_MS ? lastMarkT : null;
  }

  return {
    addReading(reading) {
      if (isPaused()) return { sample: null, events: tracker.addPausedReading(reading) };
      const sample = sampler.addReading(reading);
      if (!sample) return { sample, events: [] };
      if (lastSampleT === null && startPressureHpa === null) {
        updateClimb({ startPressureHpa: sample.pressureHpa });
      }
      if (hasPosition(sample)) lastPosition = sample;
      lastSampleT = sample.t;
      return { sample, events: tracker.addSample(sample) };
    },
    setPaused(shouldPause) {
      if (shouldPause === isPaused()) return false;
      updateClimb({ status: shouldPause ? "paused" : "recording" });
      if (shouldPause)
        header = { ...header, pauseTimes: [...header.pauseTimes, tracker.startGap()] };
      return true;
    },
    isPaused,
    markPitch() {
      if (lastSampleT === null || lastSampleT - lastMarkT < MIN_MARK_INTERVAL_MS) return false;
      lastMarkT = tracker.markPitch();
      updateClimb({ pitchMarkTimes: [...header.climb.pitchMarkTimes, lastMarkT] });
      return true;
    },
    undoPitchMark() {
      if (getUndoableMarkTime() === null) return false;
      tracker.undoPitchMark();
      lastMarkT = -Infinity;
      updateClimb({ pitchMarkTimes: header.climb.pitchMarkTimes.slice(0, -1) });
      return true;
    },
    setWarningsMuted: tracker.setWarningsMuted,
    adjustSetup(changes) {
      tracker.updateRopeSetup(changes);
      updateClimb(changes);
    },
    applySettings({ ropeWarnMarginM, bodyKg }) {
      tracker.updateRopeSetup({ ropeWarnMarginM });
      if (bodyKg !== header.climb.bodyKg) updateClimb({ bodyKg });
    },
    getHeader: () => header,
    getSegments: tracker.getFinalSegments,
    getSnapshot(nowEpochMs, isSensorSilent) {
      const state = tracker.getState();
      const isIdle = isPaused() || isSensorSilent;
      return {
        ...calculateFigures({ state, header, isIdle, lastPosition, nowEpochMs }),
        climb: header.climb,
        rope: state.rope,
        isNoisy: state.isNoisy,
        undoableMarkT: getUndoableMarkTime(),
      };
    },
  };
}
