import type { ReactNode } from "react";
import { View } from "react-native";

import { colors } from "@/lib/theme";

import type { PixelPoint } from "../svgPaths";

export const MARKER_RADIUS = 10;

/** A dot with a halo in the colour of its state, centred on `point` of its parent view. */
export function PositionMarker({ point }: { point: PixelPoint }): ReactNode {
  const backgroundColor = colors[point.type ?? "rest"];
  return (
    <View
      testID="position-marker"
      className="absolute items-center justify-center"
      style={{
        left: -MARKER_RADIUS,
        top: -MARKER_RADIUS,
        width: 2 * MARKER_RADIUS,
        height: 2 * MARKER_RADIUS,
        transform: [{ translateX: point.x }, { translateY: point.y }],
      }}
    >
      <View className="absolute inset-0 rounded-full opacity-30" style={{ backgroundColor }} />
      <View className="size-3 rounded-full border border-panel" style={{ backgroundColor }} />
    </View>
  );
}
