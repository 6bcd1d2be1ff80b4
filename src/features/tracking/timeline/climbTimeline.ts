import { bisector } from "d3-array";

import { calculateFigures, type ClimbFigures } from "../figures/climbFigures";
import { addSegment, EMPTY_TOTALS, type Totals } from "../figures/totals";
import { calculateRouteDistance } from "../routeDistance";
import type { Climb, ClimbRecord, Segment } from "../types";
import { createSampleView, type SampleView } from "./sampleView";
import { createLogEntries, type LogEntry } from "./timelineLog";

/** The speed at a moment is averaged over this time on each side of it, within its segment. */
const SPEED_HALF_WINDOW_MS = 10_000;

const segmentBisector = bisector((segment: Segment) => segment.startT);

export interface MomentFigures extends ClimbFigures {
  /** Speed along the route: 0 in a rest, null in a gap. */
  speedMps: number | null;
  /** Null in a gap. */
  slopeDeg: number | null;
}

/** A stored climb as the user sees it: trimmed, drift-corrected and numbered from 1. */
export interface ClimbTimeline extends SampleView {
  climb: Climb;
  /** Wall-clock time of `t` = 0, in milliseconds since the Unix epoch. */
  startEpochMs: number;
  segments: readonly Segment[];
  logEntries: readonly LogEntry[];
  /** Returns null in a gap. A shared boundary belongs to the later segment. */
  findSegmentAt: (t: number) => Segment | null;
  getSpeedAt: (t: number) => number | null;
  getSlopeAt: (t: number) => number | null;
  getTotalsAt: (t: number) => Totals;
  getFiguresAt: (t: number) => MomentFigures;
}

/** Takes time proportional to the segment count. Each lookup by time is a binary search. */
export function createClimbTimeline(record: ClimbRecord): ClimbTimeline {
  const { climb } = record;
  const view = createSampleView(record);
  const logEntries = createLogEntries(record, view);
  const segments = logEntries.flatMap((entry) => entry.segments);
  let prefixTotals: Totals[] | undefined;

  const findSegmentIndex = (t: number): number => segmentBisector.right(segments, t) - 1;

  function findSegmentAt(t: number): Segment | null {
    const segment = segments[findSegmentIndex(t)];
    return segment && t <= segment.endT ? segment : null;
  }

  function getSlopeAt(t: number): number | null {
    const segment = findSegmentAt(t);
    return segment && (segment.slopeDeg ?? climb.slopeDeg);
  }

  function getSpeedAt(t: number): number | null {
    const segment = findSegmentAt(t);
    if (!segment) return null;
    const startT = Math.max(segment.startT, t - SPEED_HALF_WINDOW_MS);
    const endT = Math.min(segment.endT, t + SPEED_HALF_WINDOW_MS);
    if (segment.type === "rest" || endT === startT) return 0;
    const heightM = Math.abs(view.getHeightAt(endT) - view.getHeightAt(startT));
    const distanceM = calculateRouteDistance(heightM, segment.slopeDeg ?? climb.slopeDeg);
    return distanceM / ((endT - startT) / 1000);
  }

  function getTotalsAt(t: number): Totals {
    prefixTotals ??= calculatePrefixTotals(segments, climb.slopeDeg);
    const index = findSegmentIndex(t);
    const segment = segments[index];
    const totalsBefore = prefixTotals[index];
    if (!segment || !totalsBefore) return EMPTY_TOTALS;
    const elapsedPart =
      t < segment.endT ? { ...segment, endT: t, endHeightM: view.getHeightAt(t) } : segment;
    return addSegment(totalsBefore, elapsedPart, climb.slopeDeg);
  }

  function getFiguresAt(t: number): MomentFigures {
    const totals = getTotalsAt(t);
    const figures = calculateFigures({
      totals,
      // In a gap, the height stays where the last segment ended.
      heightM: totals.lastSegment?.endHeightM ?? view.getHeightAt(t),
      isIdle: findSegmentAt(t) === null,
      setup: climb,
      referencePlan: null,
    });
    return { ...figures, speedMps: getSpeedAt(t), slopeDeg: getSlopeAt(t) };
  }

  return {
    ...view,
    climb,
    startEpochMs: Date.parse(climb.createdAt) + view.toRecordedTime(0),
    segments,
    logEntries,
    findSegmentAt,
    getSpeedAt,
    getSlopeAt,
    getTotalsAt,
    getFiguresAt,
  };
}

/** Element `index` of the result sums the segments before `index`. */
function calculatePrefixTotals(segments: readonly Segment[], climbSlopeDeg: number): Totals[] {
  let totals = EMPTY_TOTALS;
  return segments.map((segment) => {
    const totalsBefore = totals;
    totals = addSegment(totals, segment, climbSlopeDeg);
    return totalsBefore;
  });
}
