import { max } from "d3-array";
import { scaleLinear } from "d3-scale";

import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { formatLengthValue } from "@/lib/formatNumber";
import { typeScale } from "@/lib/theme";
import type { UnitSystem } from "@/lib/units";

import { findHeightRange } from "./heightDomain";

/** IBM Plex Mono advances by 0.6 em. */
export const AXIS_CHARACTER_WIDTH = typeScale.label.fontSize * 0.6;
export const AXIS_LABEL_GAP = 8;
const MIN_AXIS_CHARACTER_COUNT = 3;
const PLOT_MARGINS = { top: 8, right: 8, bottom: 22 };

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** Positions in pixels from the top left corner of the chart. The conversions don't clamp. */
export interface ChartLayout {
  plot: Rectangle;
  visibleSpan: TimeSpan;
  toX: (t: number) => number;
  toTime: (x: number) => number;
}

export interface AxisTick {
  /** Pixels along the axis. */
  position: number;
  label: string;
}

/** Fits the widest height label, so that neither zooming nor a new origin moves the plot. */
export function calculateAxisWidth(
  timeline: ClimbTimeline,
  units: UnitSystem,
  hasMovableOrigin = false,
): number {
  const [lowestM, highestM] = findHeightRange(timeline);
  const characterCount = max(
    hasMovableOrigin ? [lowestM - highestM] : [lowestM, highestM],
    (heightM) => formatLengthValue(heightM, units).length,
  );
  const labelWidth = Math.max(characterCount ?? 0, MIN_AXIS_CHARACTER_COUNT) * AXIS_CHARACTER_WIDTH;
  return Math.ceil(labelWidth) + AXIS_LABEL_GAP;
}

export function createChartLayout(
  size: Size,
  axisWidth: number,
  visibleSpan: TimeSpan,
): ChartLayout {
  const plot = {
    left: axisWidth,
    top: PLOT_MARGINS.top,
    width: Math.max(1, size.width - axisWidth - PLOT_MARGINS.right),
    height: size.height - PLOT_MARGINS.top - PLOT_MARGINS.bottom,
  };
  const timeScale = scaleLinear(
    [visibleSpan.startT, visibleSpan.endT],
    [plot.left, plot.left + plot.width],
  );
  return { plot, visibleSpan, toX: timeScale, toTime: (x) => timeScale.invert(x) };
}
