import type { ReactNode } from "react";
import { View } from "react-native";

import { calculateOverlap, type TimeSpan } from "@/features/tracking/figures/logEntries";

import type { ChartLayout } from "../chartLayout";

/** Covers the stroke of a line on the edge of the span, and keeps a short span visible. */
const OUTSET = 1.5;

const VARIANT_CLASS_NAMES = { highlight: "bg-accent/20", dim: "bg-panel/60" };

interface SpanOverlayProps {
  span: TimeSpan;
  layout: ChartLayout;
  variant: keyof typeof VARIANT_CLASS_NAMES;
}

/** Tints the visible part of `span` over the whole height of the plot. */
export function SpanOverlay({ span, layout, variant }: SpanOverlayProps): ReactNode {
  const { plot, visibleSpan, toX } = layout;
  if (calculateOverlap(span, visibleSpan) === 0) return null;
  const left = toX(Math.max(span.startT, visibleSpan.startT));
  const right = toX(Math.min(span.endT, visibleSpan.endT));
  return (
    <View
      className={VARIANT_CLASS_NAMES[variant]}
      style={{
        position: "absolute",
        left: left - OUTSET,
        top: plot.top - OUTSET,
        width: right - left + 2 * OUTSET,
        height: plot.height + 2 * OUTSET,
      }}
    />
  );
}
