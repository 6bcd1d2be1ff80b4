import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { clampValue } from "@/lib/clampValue";

import { MIN_SPAN_MS } from "./edits/climbEdits";

export const SPAN_EDGES = ["startT", "endT"] as const;
export type SpanEdge = (typeof SPAN_EDGES)[number];

/** A span whose edges the user moves, each within its own range. */
export interface AdjustableSpan {
  span: TimeSpan;
  ranges: Record<SpanEdge, TimeSpan>;
  formatEdge: (span: TimeSpan, edge: SpanEdge) => string;
  onChange: (span: TimeSpan) => void;
}

/** Moves `t` by `deltaMs`, rounded to whole seconds, and keeps it within `range`. */
export function shiftTime(t: number, deltaMs: number, range: TimeSpan): number {
  return clampValue(t + Math.round(deltaMs / 1000) * 1000, range.startT, range.endT);
}

/** Narrows the range of `edge` so that it can't make the span shorter than `MIN_SPAN_MS`. */
export function getEdgeRange(
  { span, ranges }: Pick<AdjustableSpan, "span" | "ranges">,
  edge: SpanEdge,
): TimeSpan {
  const { startT, endT } = ranges[edge];
  const maxShrinkMs = Math.max(0, span.endT - span.startT - MIN_SPAN_MS);
  return edge === "startT"
    ? { startT, endT: Math.min(endT, span.startT + maxShrinkMs) }
    : { startT: Math.max(startT, span.endT - maxShrinkMs), endT };
}

export function mapSpan({ startT, endT }: TimeSpan, convertTime: (t: number) => number): TimeSpan {
  return { startT: convertTime(startT), endT: convertTime(endT) };
}
