// Each `t` in this module is a recorded time.
import { max } from "d3-array";

import { containsTime } from "@/features/tracking/figures/annotations";
import { groupSegments } from "@/features/tracking/figures/logEntries";
import type { ClimbRecord, Segment, SegmentType } from "@/features/tracking/types";

import {
  detachOuterRests,
  ENTRY_KINDS,
  getRecordedHeight,
  replaceGroups,
  setSegmentType,
  transformGroupAt,
} from "./regroup";

/** Divides the segment around `t`. Both parts stay in the same log entry. */
export function splitSegment(record: ClimbRecord, t: number): ClimbRecord {
  const target = record.segments.find(({ startT, endT }) => startT < t && t < endT);
  if (!target) return record;
  const heightM = getRecordedHeight(record, t);
  const id = (max(record.segments, (segment) => segment.id) ?? 0) + 1;
  const parts = [
    { ...target, endT: t, endHeightM: heightM, manual: true },
    { ...target, id, startT: t, startHeightM: heightM, manual: true },
  ];
  const segments = record.segments.flatMap((segment) => (segment === target ? parts : segment));
  return { ...record, segments };
}

/** Extends the segment at `t` over the one at `neighborT`, if the two share a boundary. */
export function mergeSegments(record: ClimbRecord, t: number, neighborT: number): ClimbRecord {
  const target = findSegment(record, t);
  const neighbor = findSegment(record, neighborT);
  if (!target || !neighbor) return record;
  const [first, second] = t < neighborT ? [target, neighbor] : [neighbor, target];
  if (first.endT !== second.startT) return record;

  const { startT, startHeightM } = first;
  const { endT, endHeightM } = second;
  const merged = { ...target, startT, startHeightM, endT, endHeightM, manual: true };
  const groups = groupSegments(record.segments).flatMap((group) => {
    const segments = group.segments
      .filter((segment) => segment !== neighbor)
      .map((segment) => (segment === target ? merged : segment));
    const edited = { kind: group.kind, segments };
    return containsTime(group, neighborT) ? detachOuterRests(edited) : edited;
  });
  return replaceGroups(record, groups);
}

/** A segment that moves in another direction than its log entry becomes an entry of its own. */
export function retypeSegment(record: ClimbRecord, t: number, type: SegmentType): ClimbRecord {
  const target = findSegment(record, t);
  if (!target || target.type === type) return record;
  const retyped = setSegmentType(target, type);

  return transformGroupAt(record, t, ({ kind, segments }) => {
    const before = segments.slice(0, segments.indexOf(target));
    const after = segments.slice(before.length + 1);
    if (type === "rest" || ENTRY_KINDS[type] === kind) {
      return detachOuterRests({ kind, segments: [...before, retyped, ...after] });
    }
    return [
      ...detachOuterRests({ kind, segments: before }),
      { kind: ENTRY_KINDS[type], segments: [retyped] },
      ...detachOuterRests({ kind, segments: after }),
    ];
  });
}

function findSegment({ segments }: ClimbRecord, t: number): Segment | undefined {
  return segments.find((segment) => containsTime(segment, t));
}
