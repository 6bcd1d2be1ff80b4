import { range } from "d3-array";
import { memo, useMemo, type ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import type { Size } from "@/features/chart/chartLayout";
import { StateLines } from "@/features/chart/components/StateLines";
import { createStatePaths } from "@/features/chart/svgPaths";
import { colors } from "@/lib/theme";
import type { Track, TrackPoint } from "@/services/map/trackMap";

import { countPassedPoints } from "../track";
import type { TrackProjection } from "../trackProjection";

const STROKE_WIDTH = 3;
const DIMMED_OPACITY = 0.35;

interface LayerProps {
  track: Track;
  projection: TrackProjection;
}

/** SVG content: square cells of `spacing` pixels. */
export const Grid = memo(function Grid({
  size,
  spacing,
}: {
  size: Size;
  spacing: number;
}): ReactNode {
  const columns = range(spacing / 2, size.width, spacing).map((x) => `M${x},0V${size.height}`);
  const rows = range(spacing / 2, size.height, spacing).map((y) => `M0,${y}H${size.width}`);
  return <Path d={[...columns, ...rows].join("")} stroke={colors.control} />;
});

export const WholeTrack = memo(function WholeTrack({
  track,
  projection,
  isDimmed,
}: LayerProps & { isDimmed: boolean }): ReactNode {
  const paths = createStatePaths(track.points.map(projection.projectPoint));
  return (
    <G opacity={isDimmed ? DIMMED_OPACITY : 1}>
      <StateLines paths={paths} strokeWidth={STROKE_WIDTH} />
    </G>
  );
});

/** SVG content: the track up to `marker`. Only its last edge changes with each frame. */
export function PassedTrack({
  track,
  projection: { projectPoint },
  marker,
}: LayerProps & { marker: TrackPoint }): ReactNode {
  const passedCount = countPassedPoints(track, marker.t);
  const passedPaths = useMemo(
    () => createStatePaths(track.points.slice(0, passedCount).map(projectPoint)),
    [track, passedCount, projectPoint],
  );
  const lastEdge = [track.points[passedCount - 1] ?? marker, marker];
  return (
    <>
      <StateLines paths={passedPaths} strokeWidth={STROKE_WIDTH} />
      <StateLines paths={createStatePaths(lastEdge.map(projectPoint))} strokeWidth={STROKE_WIDTH} />
    </>
  );
}

/** SVG content: a dot at the start of the track and a square at its end. */
export const EndpointMarks = memo(function EndpointMarks({
  track,
  projection,
}: LayerProps): ReactNode {
  const start = projection.projectPoint(track.start);
  const end = projection.projectPoint(track.end);
  return (
    <G strokeWidth={2}>
      <Rect
        x={end.x - 6}
        y={end.y - 6}
        width={12}
        height={12}
        rx={2}
        fill={colors.panel}
        stroke={colors.foreground}
      />
      <Circle cx={start.x} cy={start.y} r={4.5} fill={colors.foreground} />
    </G>
  );
});
