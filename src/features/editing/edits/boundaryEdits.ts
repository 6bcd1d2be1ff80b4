import { sum } from "d3-array";

import {
  calculateOverlap,
  groupSegments,
  type TimeSpan,
} from "@/features/tracking/figures/logEntries";
import type { ClimbRecord, Segment } from "@/features/tracking/types";

import { getRecordedHeight, replaceGroups } from "./regroup";

/**
 * Moves the segment boundary at `boundaryT` to `targetT`, both in recorded time. The segment that
 * grows replaces whatever it passes. Returns `record` if the boundary would enter or cross a gap.
 */
function moveBoundary(record: ClimbRecord, boundaryT: number, targetT: number): ClimbRecord {
  const span = { startT: Math.min(boundaryT, targetT), endT: Math.max(boundaryT, targetT) };
  const isForward = targetT > boundaryT;
  const growing = record.segments.find(
    (segment) => (isForward ? segment.endT : segment.startT) === boundaryT,
  );
  if (!growing || boundaryT === targetT || !isCovered(record.segments, span)) return record;

  const heightM = getRecordedHeight(record, targetT);
  const newStart = { startT: targetT, startHeightM: heightM, manual: true };
  const newEnd = { endT: targetT, endHeightM: heightM, manual: true };
  const segments = record.segments
    .filter(({ startT, endT }) => startT < span.startT || endT > span.endT)
    .map((segment) => {
      if (segment === growing) return { ...segment, ...(isForward ? newEnd : newStart) };
      const isCut = segment.startT < targetT && targetT < segment.endT;
      return isCut ? { ...segment, ...(isForward ? newStart : newEnd) } : segment;
    });
  return replaceGroups(record, groupSegments(segments));
}

/** Moves both boundaries of `span` to those of `targetSpan`, in an order that never empties it. */
export function moveBoundaries(
  record: ClimbRecord,
  span: TimeSpan,
  targetSpan: TimeSpan,
): ClimbRecord {
  const edges: (keyof TimeSpan)[] =
    targetSpan.endT > span.endT ? ["endT", "startT"] : ["startT", "endT"];
  return edges.reduce((edited, edge) => moveBoundary(edited, span[edge], targetSpan[edge]), record);
}

function isCovered(segments: readonly Segment[], span: TimeSpan): boolean {
  const coveredMs = sum(segments, (segment) => calculateOverlap(segment, span));
  return coveredMs === span.endT - span.startT;
}
