// Edits of whole log entries: pitches, rappels and rests. Each `t` is a recorded time.
import { containsTime } from "@/features/tracking/figures/annotations";
import { groupSegments } from "@/features/tracking/figures/logEntries";
import type { ClimbRecord, SegmentType } from "@/features/tracking/types";

import {
  detachOuterRests,
  ENTRY_KINDS,
  isMoving,
  replaceGroups,
  setSegmentType,
  transformGroupAt,
} from "./regroup";
import { splitSegment } from "./segmentEdits";

/** Divides the pitch or rappel at `t` in two. A stop at `t` becomes the rest between them. */
export function splitEntry(record: ClimbRecord, t: number): ClimbRecord {
  const isInStop = record.segments.some(
    (segment) => containsTime(segment, t) && !isMoving(segment),
  );
  return transformGroupAt(isInStop ? record : splitSegment(record, t), t, ({ kind, segments }) => [
    ...detachOuterRests({ kind, segments: segments.filter(({ startT }) => startT < t) }),
    ...detachOuterRests({ kind, segments: segments.filter(({ startT }) => startT >= t) }),
  ]);
}

/**
 * Joins the entries from `t` to `neighborT` into one of the kind at `t`, or of the kind at
 * `neighborT` if `t` is in a rest. The segments of entries of another kind become stops.
 */
export function mergeEntries(record: ClimbRecord, t: number, neighborT: number): ClimbRecord {
  const groups = groupSegments(record.segments);
  const target = groups.find((group) => containsTime(group, t));
  const neighbor = groups.find((group) => containsTime(group, neighborT));
  if (!target || !neighbor || target === neighbor) return record;

  const kind = target.kind === "rest" ? neighbor.kind : target.kind;
  const indexes = [groups.indexOf(target), groups.indexOf(neighbor)];
  const startIndex = Math.min(...indexes);
  const endIndex = Math.max(...indexes) + 1;
  const segments = groups
    .slice(startIndex, endIndex)
    .flatMap((group) =>
      group.kind === kind
        ? group.segments
        : group.segments.map((segment) => setSegmentType(segment, "rest")),
    );
  return replaceGroups(record, [
    ...groups.slice(0, startIndex),
    { kind, segments },
    ...groups.slice(endIndex),
  ]);
}

/** Changes the kind of the entry at `t`. A pitch or rappel keeps its stops. */
export function retypeEntry(record: ClimbRecord, t: number, type: SegmentType): ClimbRecord {
  return transformGroupAt(record, t, (group) => {
    const segments = group.segments.map((segment) =>
      group.kind === "rest" || isMoving(segment) ? setSegmentType(segment, type) : segment,
    );
    return [{ kind: ENTRY_KINDS[type], segments }];
  });
}
