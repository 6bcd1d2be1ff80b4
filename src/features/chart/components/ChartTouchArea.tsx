import { useMemo, type ReactNode } from "react";
import { View } from "react-native";

import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { clampValue } from "@/lib/clampValue";
import type { UnitSystem } from "@/lib/units";

import type { Rectangle } from "../chartLayout";
import { describeChart, describeMoment } from "../chartText";
import type { ChartZoom } from "../hooks/useChartZoom";
import { getDuration } from "../visibleSpan";
import { stepZoom } from "../zoomSteps";
import { ChartGestureArea } from "./ChartGestureArea";

/** Shares of the visible span that one accessibility action moves by. */
const CURSOR_STEP_FRACTION = 0.05;
const PAN_STEP_FRACTION = 0.5;

interface ChartTouchAreaProps {
  timeline: ClimbTimeline;
  units: UnitSystem;
  plot: Rectangle;
  zoom: ChartZoom;
  cursorT: number | null;
  onSelectTime?: (t: number) => void;
}

/** Receives the gestures on the plot, and offers each of them as an accessibility action. */
export function ChartTouchArea({
  timeline,
  units,
  plot,
  zoom,
  cursorT,
  onSelectTime,
}: ChartTouchAreaProps): ReactNode {
  const summary = useMemo(() => describeChart(timeline, units), [timeline, units]);
  const t = cursorT ?? zoom.visibleSpan.startT;
  const { title, values } = describeMoment(timeline, t, units);

  function stepCursor(direction: 1 | -1): void {
    const stepMs = Math.round(getDuration(zoom.visibleSpan) * CURSOR_STEP_FRACTION);
    onSelectTime?.(clampValue(t + direction * stepMs, zoom.domain.startT, zoom.domain.endT));
  }

  const actions = [
    { name: "increment", label: "Later moment", execute: () => stepCursor(1) },
    { name: "decrement", label: "Earlier moment", execute: () => stepCursor(-1) },
    { name: "zoomIn", label: "Zoom in", execute: () => stepZoom(zoom, "in", cursorT) },
    { name: "zoomOut", label: "Zoom out", execute: () => stepZoom(zoom, "out", cursorT) },
    { name: "panEarlier", label: "Show earlier", execute: () => zoom.panBy(-PAN_STEP_FRACTION) },
    { name: "panLater", label: "Show later", execute: () => zoom.panBy(PAN_STEP_FRACTION) },
    { name: "resetZoom", label: "Reset zoom", execute: zoom.resetZoom },
  ];

  return (
    <View
      accessible
      role="slider"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={Math.round(timeline.endT / 1000)}
      aria-valuenow={Math.round(t / 1000)}
      aria-valuetext={[title, ...values].join(", ")}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.execute()
      }
      className="absolute inset-y-0"
      style={{ left: plot.left, width: plot.width }}
    >
      <ChartGestureArea width={plot.width} zoom={zoom} onSelectTime={onSelectTime} />
    </View>
  );
}
