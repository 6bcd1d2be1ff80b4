import type { ReactNode } from "react";
import { View } from "react-native";

import type { ChartLayout } from "@/features/chart/chartLayout";
import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { clampValue } from "@/lib/clampValue";

import { EdgeHandle } from "./EdgeHandle";
import { SPAN_EDGES, type AdjustableSpan } from "../../timeRanges";

/** Keeps the frame off a line that runs along the top or the bottom of the plot. */
const FRAME_MARGIN = 5;

interface SpanHandlesProps extends AdjustableSpan {
  layout: ChartLayout;
  /** Receives the span at the end of a drag, after the last `onChange`. */
  onCommit: (span: TimeSpan) => void;
}

/** A chart overlay that frames `span`, dims the rest and has a handle on each movable edge. */
export function SpanHandles(props: SpanHandlesProps): ReactNode {
  const { span, ranges, layout } = props;
  const { plot, toX, visibleSpan } = layout;
  const toPlotX = (t: number): number => clampValue(toX(t) - plot.left, 0, plot.width);
  const edges = SPAN_EDGES.filter(
    (edge) =>
      ranges[edge].startT < ranges[edge].endT &&
      span[edge] >= visibleSpan.startT &&
      span[edge] <= visibleSpan.endT,
  );
  return (
    <>
      <View
        className="absolute flex-row"
        style={{
          ...plot,
          top: plot.top - FRAME_MARGIN,
          height: plot.height + 2 * FRAME_MARGIN,
          pointerEvents: "none",
        }}
      >
        <View className="bg-panel/60" style={{ width: toPlotX(span.startT) }} />
        <View className="flex-1 rounded-md border-2 border-foreground" />
        <View className="bg-panel/60" style={{ width: plot.width - toPlotX(span.endT) }} />
      </View>
      {edges.map((edge) => (
        <EdgeHandle key={edge} edge={edge} {...props} />
      ))}
    </>
  );
}
