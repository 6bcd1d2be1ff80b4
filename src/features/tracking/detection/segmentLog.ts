import type { DetectionSettings, Segment } from "../types";
import type { Point } from "./movement";
import type { Run } from "./run";
import { createSegmentBuilder, INITIAL_CURSOR, type Span } from "./segmentBuilder";

interface SegmentLog {
  /** Extends the recorded time to `point`. */
  addPoint: (point: Point, followsGap: boolean) => void;
  /** Returns the segments of `closedRuns`, building only those of runs added since the last call. */
  settleRuns: (closedRuns: readonly Run[]) => readonly Segment[];
  /** Returns the segments from the last settled run to the last point. */
  buildOpenSegments: (openRuns: readonly Run[]) => Segment[];
  clearSettledRuns: () => void;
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
    settleRuns: (closedRuns) => {
      if (closedRuns.length > settled.runCount) {
        const builder = createSegmentBuilder(settled.cursor, spans, settings);
        closedRuns.slice(settled.runCount).forEach(builder.appendRun);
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
    clearSettledRuns: () => {
      settled = INITIAL_SETTLED;
    },
  };
}
