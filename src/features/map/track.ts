import { bisector, extent } from "d3-array";

import { splitIntoStateRuns } from "@/features/chart/stateRuns";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { findDominantSegment } from "@/features/tracking/timeline/segmentSpans";
import type { Track, TrackPoint } from "@/services/map/trackMap";

import { thinFixes } from "./thinFixes";

const pointBisector = bisector((point: TrackPoint) => point.t);

/** Returns null for a climb with no position fix. */
export function createTrack(timeline: ClimbTimeline): Track | null {
  const points = thinFixes(timeline).map(({ t, lat, lon }, index, fixes) => {
    const span = { startT: t, endT: fixes[index + 1]?.t ?? t };
    return { t, lat, lon, type: findDominantSegment(timeline.segments, span)?.type ?? null };
  });
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return null;

  const [south = 0, north = 0] = extent(points, (point) => point.lat);
  const [west = 0, east = 0] = extent(points, (point) => point.lon);
  return {
    points,
    runs: splitIntoStateRuns(points),
    start,
    end,
    centre: { lat: (south + north) / 2, lon: (west + east) / 2 },
    latSpanDeg: north - south,
    lonSpanDeg: east - west,
  };
}

/** Counts the points of `track` at or before `t`. */
export function countPassedPoints(track: Track, t: number): number {
  return pointBisector.right(track.points, t);
}

/** Returns the position on `track` at `t`, with the state of that moment. */
export function locateMarker(track: Track, timeline: ClimbTimeline, t: number): TrackPoint {
  const passedCount = countPassedPoints(track, t);
  const before = track.points[passedCount - 1] ?? track.start;
  const after = track.points[passedCount] ?? track.end;
  const fraction = after.t > before.t ? (t - before.t) / (after.t - before.t) : 0;
  return {
    t,
    lat: before.lat + (after.lat - before.lat) * fraction,
    lon: before.lon + (after.lon - before.lon) * fraction,
    type: timeline.findSegmentAt(t)?.type ?? null,
  };
}
