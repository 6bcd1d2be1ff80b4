import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { LogEntry } from "@/features/tracking/timeline/timelineLog";
import type { Segment, SegmentType } from "@/features/tracking/types";

import { MIN_SPAN_MS } from "./edits/climbEdits";
import { ENTRY_TYPES } from "./edits/regroup";

export type EditLevel = "entry" | "segment";

/** A log entry or a segment. `startT` and `endT` bound its part inside the trim, in recorded time. */
export interface EditTarget extends TimeSpan {
  level: EditLevel;
  type: SegmentType;
  /** The entry itself, or the entry that contains the segment. */
  entry: LogEntry;
  /** In timeline time. */
  segments: Segment[];
}

export interface EditSelection {
  target: EditTarget;
  previous: EditTarget | undefined;
  next: EditTarget | undefined;
  /** The neighbors that `target` can merge with, in time order. */
  mergeCandidates: EditTarget[];
}

export function listEditTargets(timeline: ClimbTimeline, level: EditLevel): EditTarget[] {
  const createTarget = (entry: LogEntry, segment?: Segment): EditTarget => ({
    level,
    type: segment?.type ?? ENTRY_TYPES[entry.kind],
    entry,
    segments: segment ? [segment] : entry.segments,
    startT: timeline.toRecordedTime((segment ?? entry).startT),
    endT: timeline.toRecordedTime((segment ?? entry).endT),
  });
  return timeline.logEntries.flatMap((entry) =>
    level === "entry"
      ? createTarget(entry)
      : entry.segments.map((segment) => createTarget(entry, segment)),
  );
}

/** Selects the last target that starts at or before `recordedT`, or else the first one. */
export function selectTarget(
  targets: readonly EditTarget[],
  recordedT: number,
): EditSelection | null {
  const index = Math.max(
    0,
    targets.findLastIndex(({ startT }) => startT <= recordedT),
  );
  const target = targets[index];
  if (!target) return null;

  const mergeCandidates = [-1, 1].flatMap((step) => {
    const neighbor = targets[index + step];
    if (!neighbor) return [];
    if (target.level === "segment") return sharesBoundary(target, neighbor) ? neighbor : [];
    // A pitch or rappel merges with the next one, across the rest between them.
    return neighbor.type === "rest" ? (targets[index + 2 * step] ?? neighbor) : neighbor;
  });
  return { target, previous: targets[index - 1], next: targets[index + 1], mergeCandidates };
}

function sharesBoundary(first: TimeSpan, second: TimeSpan): boolean {
  return first.endT === second.startT || second.endT === first.startT;
}

/** Returns the times at which `span` can be divided, or null if it is too short. */
export function getInnerSpan(span: TimeSpan): TimeSpan | null {
  const startT = span.startT + MIN_SPAN_MS;
  const endT = span.endT - MIN_SPAN_MS;
  return startT <= endT ? { startT, endT } : null;
}

/** Returns the range of each boundary: up to a gap, and short of emptying the target or a neighbor. */
export function getBoundaryRanges({
  target,
  previous,
  next,
}: EditSelection): Record<keyof TimeSpan, TimeSpan> {
  return {
    startT: getBoundaryRange(target.startT, previous, target),
    endT: getBoundaryRange(target.endT, target, next),
  };
}

function getBoundaryRange(t: number, before?: EditTarget, after?: EditTarget): TimeSpan {
  if (!before || !after || !sharesBoundary(before, after)) return { startT: t, endT: t };
  return {
    startT: t - calculateMaxShift([...before.segments].reverse()),
    endT: t + calculateMaxShift(after.segments),
  };
}

/** `segments` are ordered away from the boundary. */
function calculateMaxShift(segments: readonly Segment[]): number {
  let durationMs = 0;
  let previous: Segment | undefined;
  for (const segment of segments) {
    if (previous && !sharesBoundary(previous, segment)) break;
    durationMs += segment.endT - segment.startT;
    previous = segment;
  }
  return Math.max(0, durationMs - MIN_SPAN_MS);
}
