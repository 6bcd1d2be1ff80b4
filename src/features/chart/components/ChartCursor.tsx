import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { colors } from "@/lib/theme";

import type { ChartLayout } from "../chartLayout";
import { isTimeVisible } from "../visibleSpan";
import { PositionMarker } from "./PositionMarker";

interface ChartCursorProps {
  timeline: ClimbTimeline;
  t: number;
  layout: ChartLayout;
  toY: (heightM: number) => number;
}

export function ChartCursor({ timeline, t, layout, toY }: ChartCursorProps): ReactNode {
  const { plot, visibleSpan, toX } = layout;
  if (!isTimeVisible(visibleSpan, t)) return null;
  const x = toX(t);
  const segment = timeline.findSegmentAt(t);
  return (
    <>
      <View className="absolute -left-px" style={{ top: plot.top, transform: [{ translateX: x }] }}>
        <Svg width={2} height={plot.height}>
          <Line x1={1} x2={1} y2={plot.height} stroke={colors.secondary} strokeDasharray="3 3" />
        </Svg>
      </View>
      {segment && (
        <PositionMarker point={{ x, y: toY(timeline.getHeightAt(t)), type: segment.type }} />
      )}
    </>
  );
}
