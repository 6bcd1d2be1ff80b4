import type { ComponentType } from "react";

import type { Coordinates } from "@/features/tracking/geography";
import type { SegmentType } from "@/features/tracking/types";

/** `lon` is continuous along a track, so it exceeds ±180 beyond the antimeridian. */
export interface TrackPoint extends Coordinates {
  t: number;
  /** State from this point to the next one. Null where a gap follows. */
  type: SegmentType | null;
}

export interface Track {
  /** In time order, never empty. */
  points: readonly TrackPoint[];
  /** `points`, split wherever the state changes. */
  runs: readonly { type: SegmentType; points: readonly TrackPoint[] }[];
  start: TrackPoint;
  end: TrackPoint;
  /** Centre and size of the bounding box. */
  centre: Coordinates;
  latSpanDeg: number;
  lonSpanDeg: number;
}

export interface TrackMapProps {
  track: Track;
  /** The climber's position during a replay. */
  marker: TrackPoint | null;
}

/** Draws a track over the whole of its parent view. */
export type TrackMap = ComponentType<TrackMapProps>;
