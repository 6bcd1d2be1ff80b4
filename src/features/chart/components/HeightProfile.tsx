import { scaleLinear } from "d3-scale";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import type { ProfilePoint } from "@/features/tracking/types";

import type { Size } from "../chartLayout";
import { calculateHeightDomain } from "../heightDomain";
import { useLayoutSize } from "../hooks/useLayoutSize";
import { createAreaPath, createStatePaths, projectProfile } from "../svgPaths";
import { AreaFill } from "./AreaFill";
import { MARKER_RADIUS, PositionMarker } from "./PositionMarker";
import { StateLines } from "./StateLines";

const STROKE_WIDTH = 2;

interface ProfileOptions {
  points: readonly ProfilePoint[];
  hasFill?: boolean;
  hasEndMarker?: boolean;
}

interface HeightProfileProps extends ProfileOptions {
  /** Draws in the first frame. Without it, the profile measures the view that `className` sizes. */
  size?: Size;
  className?: string;
}

/** A decorative height line with no axes. */
export const HeightProfile = memo(function HeightProfile({
  size: fixedSize,
  className,
  ...options
}: HeightProfileProps): ReactNode {
  const [measuredSize, handleLayout] = useLayoutSize();
  const size = fixedSize ?? measuredSize;
  return (
    <View
      aria-hidden
      className={className}
      style={fixedSize}
      onLayout={fixedSize ? undefined : handleLayout}
    >
      {size && <ProfileDrawing size={size} {...options} />}
    </View>
  );
});

function ProfileDrawing({
  points,
  size,
  hasFill = false,
  hasEndMarker = false,
}: ProfileOptions & { size: Size }): ReactNode {
  const inset = hasEndMarker ? MARKER_RADIUS : STROKE_WIDTH;
  const toX = scaleLinear(
    [points[0]?.t ?? 0, points.at(-1)?.t ?? 0],
    [STROKE_WIDTH, size.width - inset],
  );
  const toY = scaleLinear(calculateHeightDomain(points), [size.height - inset, inset]);
  const pixelPoints = projectProfile(points, toX, toY);
  const endPoint = pixelPoints.at(-1);
  return (
    <View className="absolute">
      <Svg width={size.width} height={size.height}>
        {hasFill && <AreaFill path={createAreaPath(pixelPoints, size.height)} />}
        <StateLines paths={createStatePaths(pixelPoints)} strokeWidth={STROKE_WIDTH} />
      </Svg>
      {hasEndMarker && endPoint && <PositionMarker point={endPoint} />}
    </View>
  );
}
