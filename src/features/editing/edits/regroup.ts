import { containsTime } from "@/features/tracking/figures/annotations";
import {
  groupSegments,
  numberSegments,
  type LogEntryKind,
  type SegmentGroup,
} from "@/features/tracking/figures/logEntries";
import { createSampleView } from "@/features/tracking/timeline/sampleView";
import type { ClimbRecord, Segment, SegmentType } from "@/features/tracking/types";

import { reanchorAnnotations } from "./annotationEdits";

export type GroupDraft = Pick<SegmentGroup, "kind" | "segments">;

export const ENTRY_KINDS: Record<SegmentType, LogEntryKind> = {
  climb: "pitch",
  rappel: "rappel",
  rest: "rest",
};

export const ENTRY_TYPES: Record<LogEntryKind, SegmentType> = {
  pitch: "climb",
  rappel: "rappel",
  rest: "rest",
};

/** Replaces all segments, renumbers them and keeps each annotation on its pitch. */
export function replaceGroups(record: ClimbRecord, groups: readonly GroupDraft[]): ClimbRecord {
  const segments = numberSegments(groups);
  const pitchAnnotations = reanchorAnnotations(record, segments);
  return { ...record, segments, climb: { ...record.climb, pitchAnnotations } };
}

/** Replaces the group at recorded time `t` by the result of `transform`. */
export function transformGroupAt(
  record: ClimbRecord,
  t: number,
  transform: (group: SegmentGroup) => GroupDraft[],
): ClimbRecord {
  const groups = groupSegments(record.segments).flatMap((group) =>
    containsTime(group, t) ? transform(group) : group,
  );
  return replaceGroups(record, groups);
}

/** Moves the rests at both ends out of a pitch or rappel. One with no movement becomes a rest. */
export function detachOuterRests({ kind, segments }: GroupDraft): GroupDraft[] {
  const startIndex = segments.findIndex(isMoving);
  if (startIndex < 0) return [{ kind: "rest", segments }];
  const endIndex = segments.findLastIndex(isMoving) + 1;
  return [
    { kind: "rest", segments: segments.slice(0, startIndex) },
    { kind, segments: segments.slice(startIndex, endIndex) },
    { kind: "rest", segments: segments.slice(endIndex) },
  ];
}

export function isMoving(segment: Segment): boolean {
  return segment.type !== "rest";
}

export function setSegmentType(segment: Segment, type: SegmentType): Segment {
  return segment.type === type ? segment : { ...segment, type, manual: true };
}

/** Returns the height at recorded time `t`, with no trim or drift correction applied. */
export function getRecordedHeight(record: ClimbRecord, t: number): number {
  const climb = { ...record.climb, trimStartT: null, trimEndT: null, driftCorrectionM: 0 };
  return createSampleView({ ...record, climb }).getHeightAt(t);
}
