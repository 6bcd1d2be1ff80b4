export const ROUTE_TYPES = ["single", "multi", "sport", "alpine"] as const;
export type RouteType = (typeof ROUTE_TYPES)[number];

/** `doubled` reaches half of the rope length; `fullLength` (two ropes or a fixed strand) all of it. */
export const RAPPEL_RIGGINGS = ["doubled", "fullLength"] as const;
export type RappelRigging = (typeof RAPPEL_RIGGINGS)[number];

export const SEGMENT_TYPES = ["climb", "rappel", "rest"] as const;
export type SegmentType = (typeof SEGMENT_TYPES)[number];

export const CLIMB_STATUSES = ["recording", "paused", "finished"] as const;
export type ClimbStatus = (typeof CLIMB_STATUSES)[number];

export const PITCH_ROLES = ["led", "followed"] as const;
export type PitchRole = (typeof PITCH_ROLES)[number];

export interface DetectionSettings {
  climbRateMinMps: number;
  restWindowS: number;
  /** Shortest rest that ends a pitch on a `multi` or `alpine` route. */
  minBelayRestS: number;
  /** Shortest rest that ends a rappel. */
  minAnchorRestS: number;
  /** Numbers each climb segment after a rest as a new pitch. Never affects the rope gauge. */
  countPitchAfterEveryRest: boolean;
}

export interface RouteSetup {
  name: string;
  routeType: RouteType;
  slopeDeg: number;
  ropeLengthM: number;
  rappelRigging: RappelRigging;
  plannedHeightM: number | null;
  plannedPitches: number | null;
}

export interface PitchAnnotation {
  /** A time inside the annotated pitch. Unlike `pitchNo`, it is stable when pitches renumber. */
  t: number;
  grade: string;
  role: PitchRole | null;
  note: string;
}

export interface Climb extends RouteSetup {
  id: string;
  /** ISO 8601 UTC time of `t` = 0. */
  createdAt: string;
  /** Offset of local time at the route, positive east of Greenwich. */
  utcOffsetMin: number;
  /** Null in a share that omits the body weight. */
  bodyKg: number | null;
  startPressureHpa: number;
  status: ClimbStatus;
  revision: number;
  cloudId: string | null;
  cloudSyncedAt: string | null;
  /** True for another user's climb, which is read-only. */
  sharedFrom: boolean;
  /** Trim bounds in recorded time. Null leaves that end untrimmed. */
  trimStartT: number | null;
  trimEndT: number | null;
  /** Added to the height at the trimmed end, and linearly less back to zero at the trimmed start. */
  driftCorrectionM: number;
  pitchMarkTimes: number[];
  detectionSettings: DetectionSettings;
  note: string;
  pitchAnnotations: PitchAnnotation[];
}

export interface Sample {
  /** Whole milliseconds since Start on a monotonic clock, pauses included. */
  t: number;
  pressureHpa: number;
  /** Smoothed height above the start. */
  heightM: number;
  lat: number | null;
  lon: number | null;
  gpsAccM: number | null;
}

export interface Segment {
  /** Unique within one climb. */
  id: number;
  type: SegmentType;
  startT: number;
  endT: number;
  startHeightM: number;
  endHeightM: number;
  /** Overrides `Climb.slopeDeg`. */
  slopeDeg: number | null;
  /** Set on each segment of a pitch, its rests included. */
  pitchNo: number | null;
  /** Set on each segment of a rappel, its rests included. */
  rappelNo: number | null;
  manual: boolean;
}

/** A climb as stored. `segments` and `samples` are in time order, with no trim or drift applied. */
export interface ClimbRecord {
  climb: Climb;
  segments: readonly Segment[];
  samples: readonly Sample[];
}

/** One point of a downsampled height profile. */
export interface ProfilePoint {
  t: number;
  heightM: number;
  /** State from this point to the next one. Null where a gap follows. */
  type: SegmentType | null;
}
