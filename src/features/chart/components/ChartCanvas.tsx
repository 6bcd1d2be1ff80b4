import { memo, type ReactNode } from "react";
import Svg, { G, Path, Text as SvgText, type TextProps } from "react-native-svg";

import { colors, fontFamilies, typeScale } from "@/lib/theme";

import type { ChartGeometry } from "../chartGeometry";
import {
  AXIS_CHARACTER_WIDTH,
  AXIS_LABEL_GAP,
  type AxisTick,
  type Rectangle,
  type Size,
} from "../chartLayout";
import { AreaFill } from "./AreaFill";
import { StateLines } from "./StateLines";

/** Distance from the vertical centre of a digit to its baseline. */
const BASELINE_OFFSET = 4;

interface ChartCanvasProps {
  size: Size;
  plot: Rectangle;
  geometry: ChartGeometry;
}

/** The axes and lines. Memoized, so that moving the cursor redraws none of them. */
export const ChartCanvas = memo(function ChartCanvas({
  size,
  plot,
  geometry,
}: ChartCanvasProps): ReactNode {
  return (
    <Svg width={size.width} height={size.height}>
      <ValueAxis ticks={geometry.height.ticks} plot={plot} />
      <AreaFill path={geometry.height.areaPath} />
      <StateLines paths={geometry.height.paths} strokeWidth={2.5} />
      {geometry.subplots.map(({ title, top, ticks, paths }) => (
        <G key={title}>
          <AxisLabel x={plot.left} y={top - AXIS_LABEL_GAP} fill={colors.secondary}>
            {title}
          </AxisLabel>
          <ValueAxis ticks={ticks} plot={plot} />
          <StateLines paths={paths} strokeWidth={1.5} />
        </G>
      ))}
      {geometry.timeTicks.map(({ position, label }) => (
        <AxisLabel
          key={label}
          x={Math.min(position, size.width - (label.length * AXIS_CHARACTER_WIDTH) / 2)}
          y={size.height - BASELINE_OFFSET}
          textAnchor="middle"
        >
          {label}
        </AxisLabel>
      ))}
    </Svg>
  );
});

function ValueAxis({ ticks, plot }: { ticks: AxisTick[]; plot: Rectangle }): ReactNode {
  const gridPath = ticks.map(({ position }) => `M${plot.left},${position}h${plot.width}`).join("");
  return (
    <>
      <Path d={gridPath} stroke={colors.border} />
      {ticks.map(({ position, label }) => (
        <AxisLabel
          key={label}
          x={plot.left - AXIS_LABEL_GAP}
          y={position + BASELINE_OFFSET}
          textAnchor="end"
        >
          {label}
        </AxisLabel>
      ))}
    </>
  );
}

function AxisLabel(props: TextProps): ReactNode {
  return (
    <SvgText
      fill={colors.muted}
      fontFamily={fontFamilies.mono}
      fontSize={typeScale.label.fontSize}
      {...props}
    />
  );
}
