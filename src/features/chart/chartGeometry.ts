import { scaleLinear } from "d3-scale";

import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { formatNumber } from "@/lib/formatNumber";
import { convertFromMetric, convertToMetric, LENGTH_UNITS, type UnitSystem } from "@/lib/units";

import type { AxisTick, ChartLayout } from "./chartLayout";
import { decimateHeights } from "./decimateHeights";
import { calculateHeightDomain, getOriginHeight } from "./heightDomain";
import { createSeries, SERIES_LABELS, type SeriesName } from "./secondarySeries";
import { createAreaPath, createStatePaths, projectProfile, type StatePaths } from "./svgPaths";
import { createTimeTicks } from "./timeTicks";

/** Height of one subplot, its title included. */
export const SUBPLOT_HEIGHT = 68;
const SUBPLOT_TITLE_HEIGHT = 30;
/** In pixels. A bucket yields two points, and is narrower than the height line's stroke. */
const BUCKET_WIDTH = 2;
const HEIGHT_TICK_SPACING = 32;

interface PlotGeometry {
  paths: StatePaths;
  ticks: AxisTick[];
}

interface HeightGeometry extends PlotGeometry {
  areaPath: string;
  toY: (heightM: number) => number;
}

interface SubplotGeometry extends PlotGeometry {
  title: string;
  top: number;
}

export interface ChartGeometry {
  height: HeightGeometry;
  /** Stacked below the height plot, each with its own value axis. */
  subplots: SubplotGeometry[];
  timeTicks: AxisTick[];
}

interface ChartInput {
  timeline: ClimbTimeline;
  layout: ChartLayout;
  units: UnitSystem;
  seriesNames: readonly SeriesName[];
  /** The labels of the time and height axes count from this moment. Defaults to 0. */
  originT?: number;
}

/** Computes one redraw. Its cost follows the width of the plot, not the sample count. */
export function createChartGeometry(input: ChartInput): ChartGeometry {
  const { layout, seriesNames, originT = 0 } = input;
  const heightBottom = layout.plot.top + layout.plot.height - seriesNames.length * SUBPLOT_HEIGHT;
  return {
    height: createHeightGeometry(input, heightBottom),
    subplots: seriesNames.map((name, index) =>
      createSubplotGeometry(input, name, heightBottom + (index + 1) * SUBPLOT_HEIGHT),
    ),
    timeTicks: createTimeTicks(layout, originT),
  };
}

function createHeightGeometry(
  { timeline, layout, units, originT = 0 }: ChartInput,
  bottom: number,
): HeightGeometry {
  const { plot, visibleSpan, toX } = layout;
  const profile = decimateHeights(timeline, visibleSpan, plot.width / BUCKET_WIDTH);
  const domainM = calculateHeightDomain(profile);
  const toY = scaleLinear(domainM, [bottom, plot.top]);
  const points = projectProfile(profile, toX, toY);

  const unit = LENGTH_UNITS[units];
  const originM = getOriginHeight(timeline, originT);
  const ticks = scaleLinear()
    .domain(domainM.map((heightM) => convertFromMetric(heightM - originM, unit)))
    .ticks((bottom - plot.top) / HEIGHT_TICK_SPACING)
    .map((value) => ({
      position: toY(originM + convertToMetric(value, unit)),
      label: formatNumber(value),
    }));
  return { paths: createStatePaths(points), areaPath: createAreaPath(points, bottom), ticks, toY };
}

function createSubplotGeometry(
  { timeline, layout, units }: ChartInput,
  name: SeriesName,
  bottom: number,
): SubplotGeometry {
  const { plot, visibleSpan, toX } = layout;
  const bucketCount = plot.width / BUCKET_WIDTH;
  const series = createSeries(name, timeline, { span: visibleSpan, bucketCount, units });
  const top = bottom - SUBPLOT_HEIGHT + SUBPLOT_TITLE_HEIGHT;
  const toY = scaleLinear([0, series.maxValue], [bottom, top]).nice();
  const points = series.points.map(({ t, value, type }) => ({ x: toX(t), y: toY(value), type }));
  return {
    title: `${SERIES_LABELS[name]} (${series.unitSymbol})`,
    top,
    paths: createStatePaths(points),
    ticks: toY.domain().map((value) => ({ position: toY(value), label: formatNumber(value) })),
  };
}
