import { useMemo, type ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import { createChartGeometry } from "../chartGeometry";
import { calculateAxisWidth, createChartLayout, type ChartLayout } from "../chartLayout";
import { useAutoPan } from "../hooks/useAutoPan";
import type { ChartZoom } from "../hooks/useChartZoom";
import { useLayoutSize } from "../hooks/useLayoutSize";
import type { SeriesName } from "../secondarySeries";
import { ChartCanvas } from "./ChartCanvas";
import { ChartCursor } from "./ChartCursor";
import { ChartTouchArea } from "./ChartTouchArea";
import { SpanOverlay } from "./SpanOverlay";

const NO_SERIES: readonly SeriesName[] = [];

interface ClimbChartProps {
  timeline: ClimbTimeline;
  zoom: ChartZoom;
  /** In pixels, with the axes and the subplots. */
  height: number;
  /** The series to plot below the height. */
  seriesNames?: readonly SeriesName[];
  /** The axis labels count from this moment. Every other time is one of `timeline`. */
  originT?: number;
  cursorT?: number | null;
  /** Dims the plot after `cursorT`. */
  isFutureDimmed?: boolean;
  highlightedSpan?: TimeSpan | null;
  /** Receives whole milliseconds for a tap, and for each movement of a drag. */
  onSelectTime?: (t: number) => void;
  /** Returns absolutely positioned views, which receive touches before the chart does. */
  renderOverlay?: (layout: ChartLayout) => ReactNode;
}

/** Height over time, coloured by state. It is drawn for the background of a `Panel`. */
export function ClimbChart(props: ClimbChartProps): ReactNode {
  const { timeline, height } = props;
  const [size, handleLayout] = useLayoutSize();
  const isEmpty = timeline.sampleCount === 0 || timeline.segments.length === 0;
  return (
    <View testID="climb-chart" style={{ height }} onLayout={handleLayout}>
      {isEmpty ? (
        <Text variant="caption" className="m-auto text-center">
          No heights were recorded
        </Text>
      ) : (
        size && <ChartLayers {...props} width={size.width} />
      )}
    </View>
  );
}

function ChartLayers({
  timeline,
  zoom,
  width,
  height,
  seriesNames = NO_SERIES,
  originT,
  cursorT = null,
  isFutureDimmed = false,
  highlightedSpan,
  onSelectTime,
  renderOverlay,
}: ClimbChartProps & { width: number }): ReactNode {
  const { units } = useSettings();
  const { visibleSpan } = zoom;
  const size = useMemo(() => ({ width, height }), [width, height]);
  const axisWidth = useMemo(
    () => calculateAxisWidth(timeline, units, originT !== undefined),
    [timeline, units, originT],
  );
  const layout = useMemo(
    () => createChartLayout(size, axisWidth, visibleSpan),
    [size, axisWidth, visibleSpan],
  );
  const geometry = useMemo(
    () => createChartGeometry({ timeline, layout, units, seriesNames, originT }),
    [timeline, layout, units, seriesNames, originT],
  );
  useAutoPan(
    zoom,
    cursorT ?? highlightedSpan?.startT ?? null,
    cursorT ?? highlightedSpan?.endT ?? null,
  );

  return (
    <>
      <View aria-hidden className="absolute inset-0">
        {highlightedSpan && (
          <SpanOverlay span={highlightedSpan} layout={layout} variant="highlight" />
        )}
        <ChartCanvas size={size} plot={layout.plot} geometry={geometry} />
        {cursorT !== null && isFutureDimmed && (
          <SpanOverlay
            span={{ startT: cursorT, endT: timeline.endT }}
            layout={layout}
            variant="dim"
          />
        )}
        {cursorT !== null && (
          <ChartCursor timeline={timeline} t={cursorT} layout={layout} toY={geometry.height.toY} />
        )}
      </View>
      <ChartTouchArea
        timeline={timeline}
        units={units}
        plot={layout.plot}
        zoom={zoom}
        cursorT={cursorT}
        onSelectTime={onSelectTime}
      />
      {renderOverlay?.(layout)}
    </>
  );
}
