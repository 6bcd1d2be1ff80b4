// Applies an edit to an `EditTarget`, at the level of that target.
import type { ClimbRecord, SegmentType } from "@/features/tracking/types";

import { setSpanSlope } from "./edits/climbEdits";
import { mergeEntries, retypeEntry, splitEntry } from "./edits/entryEdits";
import { mergeSegments, retypeSegment, splitSegment } from "./edits/segmentEdits";
import type { EditTarget } from "./editTargets";

/** Consecutive rests form one log entry, so a rest always splits into segments. */
export function splitTarget(record: ClimbRecord, target: EditTarget, t: number): ClimbRecord {
  const split = target.level === "entry" && target.type !== "rest" ? splitEntry : splitSegment;
  return split(record, t);
}

export function mergeTargets(
  record: ClimbRecord,
  target: EditTarget,
  neighbor: EditTarget,
): ClimbRecord {
  const merge = target.level === "entry" ? mergeEntries : mergeSegments;
  return merge(record, target.startT, neighbor.startT);
}

export function retypeTarget(
  record: ClimbRecord,
  target: EditTarget,
  type: SegmentType,
): ClimbRecord {
  if (type === target.type) return record;
  const retype = target.level === "entry" ? retypeEntry : retypeSegment;
  return retype(record, target.startT, type);
}

export function setTargetSlope(
  record: ClimbRecord,
  target: EditTarget,
  slopeDeg: number | null,
): ClimbRecord {
  return setSpanSlope(
    record,
    target.level === "entry" ? target.entry.recordedSpan : target,
    slopeDeg,
  );
}
