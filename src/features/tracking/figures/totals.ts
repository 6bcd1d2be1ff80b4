import { roundToCentimetres } from "../rounding";
import type { RunKind } from "../trackerTypes";
import type { Segment, SegmentType } from "../types";
import {
  calculateDisplacement,
  calculateProgress,
  getEntryKind,
  isSameEntry,
  type Displacement,
} from "./logEntries";

/** Running sums over the pitches, or over the rappels. */
export interface DirectionTotals {
  count: number;
  /** Progress of every entry before the latest one. */
  earlier: Displacement;
  /** Signed sum over the segments of the latest entry. */
  latest: Displacement;
  /** `Totals.elapsedMs` at the start of the latest entry. */
  latestStartMs: number;
  /** Sum and count of the cycles: the elapsed times from the start of one entry to the next. */
  cycleTimeMs: number;
  cycleCount: number;
}

/** Running sums over a prefix of a climb's segments. Immutable, so any prefix can be cached. */
export interface Totals {
  pitch: DirectionTotals;
  rappel: DirectionTotals;
  restCount: number;
  timeMs: Record<SegmentType, number>;
  elapsedMs: number;
  /** Duration of the trailing run of segments of one type. */
  stateDurationMs: number;
  lastSegment: Segment | undefined;
  /** Kind of the latest entry that is not a rest. */
  lastDirection: RunKind | null;
  /** Height at the start of the latest sequence of pitches with no rappel between them. */
  ascentStartHeightM: number;
}

const NO_DISPLACEMENT: Displacement = { heightM: 0, distanceM: 0 };

const EMPTY_DIRECTION_TOTALS: DirectionTotals = {
  count: 0,
  earlier: NO_DISPLACEMENT,
  latest: NO_DISPLACEMENT,
  latestStartMs: 0,
  cycleTimeMs: 0,
  cycleCount: 0,
};

export const EMPTY_TOTALS: Totals = {
  pitch: EMPTY_DIRECTION_TOTALS,
  rappel: EMPTY_DIRECTION_TOTALS,
  restCount: 0,
  timeMs: { climb: 0, rappel: 0, rest: 0 },
  elapsedMs: 0,
  stateDurationMs: 0,
  lastSegment: undefined,
  lastDirection: null,
  ascentStartHeightM: 0,
};

export function addSegment(totals: Totals, segment: Segment, climbSlopeDeg: number): Totals {
  const { lastSegment } = totals;
  const durationMs = segment.endT - segment.startT;
  const kind = getEntryKind(segment);
  const startsEntry = !lastSegment || !isSameEntry(lastSegment, segment);
  const next: Totals = {
    ...totals,
    timeMs: { ...totals.timeMs, [segment.type]: totals.timeMs[segment.type] + durationMs },
    elapsedMs: totals.elapsedMs + durationMs,
    stateDurationMs: durationMs + (lastSegment?.type === segment.type ? totals.stateDurationMs : 0),
    lastSegment: segment,
  };
  if (kind === "rest") {
    if (startsEntry) next.restCount += 1;
    return next;
  }

  const direction = startsEntry ? startEntry(totals, kind) : totals[kind];
  const displacement = calculateDisplacement(segment, lastSegment, climbSlopeDeg);
  const latest = {
    heightM: direction.latest.heightM + displacement.heightM,
    distanceM: direction.latest.distanceM + displacement.distanceM,
  };
  next[kind] = { ...direction, latest };
  next.lastDirection = kind;
  if (kind === "pitch" && totals.lastDirection !== "pitch") {
    next.ascentStartHeightM = segment.startHeightM;
  }
  return next;
}

function startEntry(totals: Totals, kind: RunKind): DirectionTotals {
  const { count, latestStartMs, cycleTimeMs, cycleCount } = totals[kind];
  // A pitch's cycle includes its lower-off, but two rappels with a pitch between them form no cycle.
  const endsCycle = kind === "pitch" ? count > 0 : totals.lastDirection === "rappel";
  return {
    count: count + 1,
    earlier: getTotalProgress(totals, kind),
    latest: NO_DISPLACEMENT,
    latestStartMs: totals.elapsedMs,
    cycleTimeMs: endsCycle ? cycleTimeMs + totals.elapsedMs - latestStartMs : cycleTimeMs,
    cycleCount: endsCycle ? cycleCount + 1 : cycleCount,
  };
}

export function getLatestProgress(totals: Totals, kind: RunKind): Displacement {
  const { latest } = totals[kind];
  return {
    heightM: calculateProgress(kind, latest.heightM),
    distanceM: calculateProgress(kind, latest.distanceM),
  };
}

export function getTotalProgress(totals: Totals, kind: RunKind): Displacement {
  const { earlier } = totals[kind];
  const latest = getLatestProgress(totals, kind);
  return {
    heightM: roundToCentimetres(earlier.heightM + latest.heightM),
    distanceM: roundToCentimetres(earlier.distanceM + latest.distanceM),
  };
}

/** Tells whether the last segment belongs to a pitch, or to a rappel. */
export function isEntryOpen({ lastSegment }: Totals, kind: RunKind): boolean {
  return lastSegment !== undefined && getEntryKind(lastSegment) === kind;
}
