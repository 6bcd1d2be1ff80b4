import { roundToCentimetres } from "../rounding";
import { calculateRouteDistance } from "../routeDistance";
import type { RunKind } from "../trackerTypes";
import type { Segment } from "../types";

export type LogEntryKind = RunKind | "rest";

export interface TimeSpan {
  startT: number;
  endT: number;
}

/** The consecutive segments of one pitch, one rappel or one rest between them. */
export interface SegmentGroup extends TimeSpan {
  kind: LogEntryKind;
  /** 1-based position among the groups of the same `kind`. */
  number: number;
  segments: Segment[];
}

export interface Displacement {
  heightM: number;
  distanceM: number;
}

/** Returns the milliseconds that two spans share. */
export function calculateOverlap(first: TimeSpan, second: TimeSpan): number {
  return Math.max(0, Math.min(first.endT, second.endT) - Math.max(first.startT, second.startT));
}

export function getEntryKind(segment: Segment): LogEntryKind {
  if (segment.pitchNo !== null) return "pitch";
  return segment.rappelNo === null ? "rest" : "rappel";
}

export function isSameEntry(first: Segment, second: Segment): boolean {
  return first.pitchNo === second.pitchNo && first.rappelNo === second.rappelNo;
}

export function groupSegments(segments: readonly Segment[]): SegmentGroup[] {
  const groups: SegmentGroup[] = [];
  const counts = { pitch: 0, rappel: 0, rest: 0 };
  let previous: Segment | undefined;
  for (const segment of segments) {
    const group = groups[groups.length - 1];
    if (group && previous && isSameEntry(previous, segment)) {
      group.segments.push(segment);
      group.endT = segment.endT;
    } else {
      const kind = getEntryKind(segment);
      const { startT, endT } = segment;
      groups.push({ kind, number: ++counts[kind], startT, endT, segments: [segment] });
    }
    previous = segment;
  }
  return groups;
}

/** Flattens `groups`, numbering their pitches and their rappels from 1. Empty groups are skipped. */
export function numberSegments(
  groups: readonly Pick<SegmentGroup, "kind" | "segments">[],
): Segment[] {
  let pitchCount = 0;
  let rappelCount = 0;
  return groups.flatMap(({ kind, segments }) => {
    if (segments.length === 0) return [];
    const pitchNo = kind === "pitch" ? ++pitchCount : null;
    const rappelNo = kind === "rappel" ? ++rappelCount : null;
    return segments.map((segment) =>
      segment.pitchNo === pitchNo && segment.rappelNo === rappelNo
        ? segment
        : { ...segment, pitchNo, rappelNo },
    );
  });
}

/**
 * Returns the signed height and route distance that `segment` adds to its log entry. A gap inside
 * an entry acts as a stop, so the height change since `previous` is included.
 */
export function calculateDisplacement(
  segment: Segment,
  previous: Segment | undefined,
  climbSlopeDeg: number,
): Displacement {
  const continuesEntry = previous !== undefined && isSameEntry(previous, segment);
  const heightM =
    segment.endHeightM - (continuesEntry ? previous.endHeightM : segment.startHeightM);
  return { heightM, distanceM: calculateRouteDistance(heightM, segment.slopeDeg ?? climbSlopeDeg) };
}

/** Converts a signed sum to the progress in the direction of `kind`, which is never negative. */
export function calculateProgress(kind: RunKind, signedM: number): number {
  return Math.max(0, roundToCentimetres(kind === "pitch" ? signedM : -signedM));
}

export interface GroupMeasurements {
  /** Excludes gaps. */
  durationMs: number;
  /** Net height change: negative for a rappel. */
  heightM: number;
  /** Net distance along the route, never negative. Null for a rest. */
  distanceM: number | null;
}

export function measureGroup(
  { kind, segments }: Pick<SegmentGroup, "kind" | "segments">,
  climbSlopeDeg: number,
): GroupMeasurements {
  let durationMs = 0;
  let heightM = 0;
  let distanceM = 0;
  let previous: Segment | undefined;
  for (const segment of segments) {
    const displacement = calculateDisplacement(segment, previous, climbSlopeDeg);
    durationMs += segment.endT - segment.startT;
    heightM += displacement.heightM;
    distanceM += displacement.distanceM;
    previous = segment;
  }
  return {
    durationMs,
    heightM: roundToCentimetres(heightM),
    distanceM: kind === "rest" ? null : calculateProgress(kind, distanceM),
  };
}
