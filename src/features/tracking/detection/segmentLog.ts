import type { DetectionSettings, Segment } from "../types";
import type { Point } from "./movement";
import type { Run } from "./run";
import { createSegmentBuilder, INITIAL_CURSOR, type Span } from "./segmentBuilder";

interface SegmentLog {
  /** Extends the recorded time to `point`. */
  addPoint: (point: Point, followsGap: boolean) => void;
  /** Settles `closedRuns`, then each span of rest that ends by `finalT`. Builds only what is new. */
  settleSegments: (closedRuns: readonly Run[], finalT: number) => readonly Segment[];
  /** Returns the segments from the last settled one to the last point. */
  buildOpenSegments: (openRuns: readonly Run[]) => Segment[];
  clearSettledSegments: () => void;
}

const INITIAL_SETTLED = { runCount: 0, segments: [] as readonly Segment[], cursor: INITIAL_CURSOR };

export function createSegmentLog(settings: DetectionSettings): SegmentLog {
  const spans: Span[] = [];
  let settled = INITIAL_SETTLED;

  return {
    addPoint: (point, followsGap) => {
      const span = spans.at(-1);
      if (span && !followsGap) span.end = point;
      else spans.push({ start: point, end: point });
    },
    settleSegments: (closedRuns, finalT) => {
      const restEnd = spans.findLast(({ end }) => end.t <= finalT)?.end;
      const hasNewRest = restEnd && restEnd.t > settled.cursor.point.t;
      if (closedRuns.length > settled.runCount || hasNewRest) {
        const builder = createSegmentBuilder(settled.cursor, spans, settings);
        closedRuns.slice(settled.runCount).forEach(builder.appendRun);
        if (hasNewRest) builder.appendRest(restEnd);
        settled = {
          runCount: closedRuns.length,
          segments: settled.segments.concat(builder.segments),
          cursor: builder.getCursor(),
        };
      }
      return settled.segments;
    },
    buildOpenSegments: (openRuns) => {
      const builder = createSegmentBuilder(settled.cursor, spans, settings);
      openRuns.forEach(builder.appendRun);
      const lastSpan = spans.at(-1);
      if (lastSpan) builder.appendRest(lastSpan.end);
      return builder.segments;
    },
    clearSettledSegments: () => {
      settled = INITIAL_SETTLED;
    },
  };
}
