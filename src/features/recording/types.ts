import type { Database } from "@/db/database";
import type { Settings } from "@/features/settings/types";
import type { ClimbFigures } from "@/features/tracking/figures/climbFigures";
import type { ReferencePlan } from "@/features/tracking/figures/referencePlan";
import type { FinishForecast } from "@/features/tracking/figures/sunset";
import type { RopeGauge } from "@/features/tracking/trackerTypes";
import type { Climb, ProfilePoint, RouteSetup, Sample } from "@/features/tracking/types";
import type { Announcer } from "@/features/voice/announcer";
import type { AppServices } from "@/services/appServices";

export type RecordingServices = Pick<
  AppServices,
  | "clock"
  | "haptics"
  | "keepAwake"
  | "locationSource"
  | "pressureSource"
  | "randomSource"
  | "recordingService"
  | "triggerSource"
>;

export interface RecordingDependencies {
  services: RecordingServices;
  database: Database;
  announcer: Announcer;
  getSettings: () => Settings;
}

export interface StartRequest {
  setup: RouteSetup;
  referencePlan: ReferencePlan | null;
  pressuresBeforeStartHpa: readonly number[];
}

/** The part of the setup that can change during a recording. */
export type AdjustableSetup = Pick<RouteSetup, "ropeLengthM" | "rappelRigging" | "slopeDeg">;

/** Everything that is stored of an unfinished climb, except its samples. Replaced on each change. */
export interface RecordingHeader {
  climb: Climb;
  /** Time of the last sample before each pause and each app kill. */
  pauseTimes: number[];
  referencePlan: ReferencePlan | null;
}

export interface InterruptedRecording {
  header: RecordingHeader;
  lastSample: Pick<Sample, "t" | "heightM"> | null;
}

export interface SessionSnapshot {
  climb: Climb;
  figures: ClimbFigures;
  rope: RopeGauge;
  forecast: FinishForecast;
  profile: ProfilePoint[];
  isNoisy: boolean;
  /** Time of the pitch mark that Undo would remove. */
  undoableMarkT: number | null;
}

export interface ResourceStatus {
  /** Why the recording would stop with the screen off. The screen is kept on meanwhile. */
  screenOffBlocker: "location" | "service" | null;
}

export interface RecordingSnapshot extends SessionSnapshot, ResourceStatus {
  isSensorSilent: boolean;
  hasSaveFailed: boolean;
}

export interface RecordingCommands {
  pauseRecording: () => void;
  resumeRecording: () => void;
  markPitch: () => void;
  undoPitchMark: () => void;
  speakStatus: () => void;
  setWarningsMuted: (isMuted: boolean) => void;
  adjustSetup: (changes: Partial<AdjustableSetup>) => void;
}

export type RecordingState =
  | { phase: "loading" }
  | { phase: "loadFailed" }
  | { phase: "idle"; hasReachedLimit: boolean }
  /** `replayProgress` runs from 0 to 1 while the stored samples are read, and is null before. */
  | { phase: "interrupted"; recording: InterruptedRecording; replayProgress: number | null }
  | { phase: "active"; snapshot: RecordingSnapshot; commands: RecordingCommands };
