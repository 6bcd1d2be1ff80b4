import type { Reading } from "./sampler";
import type {
  DetectionSettings,
  RouteSetup,
  RouteType,
  Sample,
  Segment,
  SegmentType,
} from "./types";

/** A run is a pitch or a rappel: consecutive segments with one rope origin. */
export type RunKind = "pitch" | "rappel";

/** The part of the configuration that can change during a recording. */
export interface RopeSetup extends Pick<RouteSetup, "slopeDeg" | "ropeLengthM" | "rappelRigging"> {
  ropeWarnMarginM: number;
}

export interface TrackerConfig extends RopeSetup {
  routeType: RouteType;
  detectionSettings: DetectionSettings;
}

export type RopeLimit = "halfRope" | "ropeEnd";

/** A range of rope out that warns of `limit`, which lies at `endM`. */
export interface WarningZone {
  limit: RopeLimit;
  startM: number;
  endM: number;
}

export interface RopeWarning {
  limit: RopeLimit;
  /** Distance to `limit`, in centimetre precision. Zero at and past the limit. */
  remainingM: number;
}

export interface RopeGauge {
  /** Null between pitches and rappels, where the gauge has the scale of a pitch. */
  kind: RunKind | null;
  ropeOutM: number;
  usableLengthM: number;
  warningZones: readonly WarningZone[];
  /** Set while rope out is in a warning zone, muted or not. */
  warning: RopeWarning | null;
  isMuted: boolean;
  isOff: boolean;
}

export type TrackingEvent =
  | ({ type: "ropeWarning" } & RopeWarning)
  /** `remainingM` applies if the previous rappel did not end at an anchor. */
  | { type: "ropeCaution"; remainingM: number }
  | { type: "ropeGaugeOff" }
  | { type: "pitchConfirmed"; pitchNo: number }
  | { type: "rappelConfirmed"; rappelNo: number }
  | { type: "movedWhilePaused" };

export interface TrackingState {
  /** Time of the last sample. */
  t: number;
  heightM: number;
  /** The state that the badge shows. */
  activity: SegmentType;
  activitySinceT: number;
  /** Estimated RMS sensor noise. */
  noiseM: number;
  isNoisy: boolean;
  rope: RopeGauge;
  /**
   * Final segments, up to the end of a whole pitch or rappel, or to a gap in a rest. The array is
   * replaced when it grows, and by `undoPitchMark`, the only call that can shorten it.
   */
  settledSegments: readonly Segment[];
  /** Revisable segments from the end of `settledSegments` to the last sample. */
  openSegments: readonly Segment[];
}

export interface Tracker {
  addSample: (sample: Sample) => TrackingEvent[];
  /** Ends the open pitch or rappel at the last sample. Returns the time for `pitchMarkTimes`. */
  markPitch: () => number;
  /** Restores the state that the tracker would have without its last mark. */
  undoPitchMark: () => void;
  /** Declares a gap from the last sample to the next one. Returns the time for `pauseTimes`. */
  startGap: () => number;
  /** Takes the readings of a pause, after `startGap`. Reports `movedWhilePaused` once per gap. */
  addPausedReading: (reading: Reading) => TrackingEvent[];
  updateRopeSetup: (changes: Partial<RopeSetup>) => void;
  /** A mute ends with the pitch or rappel. */
  setWarningsMuted: (isMuted: boolean) => void;
  getState: () => TrackingState;
  /** Returns all segments as if the recording stopped at the last sample. Changes no state. */
  getFinalSegments: () => Segment[];
}
