import { roundToCentimetres } from "../rounding";
import type { DetectionSettings, Segment } from "../types";
import type { Point } from "./movement";
import type { Run } from "./run";

/** Recorded time between two gaps. */
export interface Span {
  start: Point;
  end: Point;
}

/** The end of the segments that are already built. */
export interface SegmentCursor {
  point: Point;
  spanIndex: number;
  segmentCount: number;
  pitchCount: number;
  rappelCount: number;
}

export const INITIAL_CURSOR: SegmentCursor = {
  point: { t: -Infinity, heightM: 0 },
  spanIndex: 0,
  segmentCount: 0,
  pitchCount: 0,
  rappelCount: 0,
};

type SegmentLabel = Pick<Segment, "type" | "pitchNo" | "rappelNo">;

const REST_LABEL: SegmentLabel = { type: "rest", pitchNo: null, rappelNo: null };

interface SegmentBuilder {
  segments: Segment[];
  /** Appends the rest before `run`, then the run. */
  appendRun: (run: Run) => void;
  appendRest: (end: Point) => void;
  getCursor: () => SegmentCursor;
}

/** Builds consecutive segments from `cursor`. They cover `spans` only. */
export function createSegmentBuilder(
  cursor: SegmentCursor,
  spans: readonly Span[],
  settings: DetectionSettings,
): SegmentBuilder {
  const segments: Segment[] = [];
  let { point, spanIndex, segmentCount, pitchCount, rappelCount } = cursor;

  function appendSegment(
    start: Point,
    end: Point,
    { type, pitchNo, rappelNo }: SegmentLabel,
  ): void {
    if (end.t <= start.t) return;
    const endHeightM = roundToCentimetres(end.heightM);
    const last = segments.at(-1);
    if (
      last?.endT === start.t &&
      last.type === type &&
      last.pitchNo === pitchNo &&
      last.rappelNo === rappelNo
    ) {
      last.endT = end.t;
      last.endHeightM = endHeightM;
      return;
    }
    pitchCount = pitchNo ?? pitchCount;
    rappelCount = rappelNo ?? rappelCount;
    segments.push({
      id: ++segmentCount,
      type,
      startT: start.t,
      endT: end.t,
      startHeightM: roundToCentimetres(start.heightM),
      endHeightM,
      slopeDeg: null,
      pitchNo,
      rappelNo,
      manual: false,
    });
  }

  function extendTo(end: Point, label: SegmentLabel): void {
    if (end.t <= point.t) return;
    for (let span = spans[spanIndex]; span; span = spans[++spanIndex]) {
      const start = span.start.t > point.t ? span.start : point;
      point = span.end.t < end.t ? span.end : end;
      appendSegment(start, point, label);
      if (point === end || span === spans.at(-1)) break;
    }
  }

  function getNextLabel({ direction }: Run): SegmentLabel {
    return direction === 1
      ? { type: "climb", pitchNo: pitchCount + 1, rappelNo: null }
      : { type: "rappel", pitchNo: null, rappelNo: rappelCount + 1 };
  }

  function appendRun(run: Run): void {
    const renumbersAfterRest = run.direction === 1 && settings.countPitchAfterEveryRest;
    extendTo(run.start, REST_LABEL);
    const start = point;
    const firstIndex = segments.length;
    let label = getNextLabel(run);

    for (const movement of run.movements) {
      const followsRest = movement.start.t > point.t;
      extendTo(movement.start, { ...label, type: "rest" });
      if (followsRest && renumbersAfterRest) label = getNextLabel(run);
      extendTo(movement.end, label);
    }
    extendTo(run.end, { ...label, type: "rest" });
    includeGapHeights(segments.slice(firstIndex), start, point);
  }

  return {
    segments,
    appendRun,
    appendRest: (end) => extendTo(end, REST_LABEL),
    getCursor: () => ({ point, spanIndex, segmentCount, pitchCount, rappelCount }),
  };
}

/** Where a run starts or ends in a gap, its outermost segment takes the height change of that gap. */
function includeGapHeights(runSegments: readonly Segment[], start: Point, end: Point): void {
  const first = runSegments[0];
  const last = runSegments.at(-1);
  if (first && first.startT > start.t) first.startHeightM = roundToCentimetres(start.heightM);
  if (last && last.endT < end.t) last.endHeightM = roundToCentimetres(end.heightM);
}
