import { findPitchDetails, type PitchDetails } from "../figures/annotations";
import {
  calculateOverlap,
  groupSegments,
  measureGroup,
  type GroupMeasurements,
  type SegmentGroup,
  type TimeSpan,
} from "../figures/logEntries";
import type { ClimbRecord, Segment } from "../types";
import type { SampleView } from "./sampleView";

/** One row of the log: a pitch, a rappel or a rest between them. */
export interface LogEntry extends SegmentGroup, GroupMeasurements {
  /** Unique within one timeline, such as `pitch-3`. */
  key: string;
  /** The span in recorded time, with any part that the trim hides. */
  recordedSpan: TimeSpan;
  /** Null except for an annotated pitch. */
  annotation: PitchDetails | null;
}

/** Clips the record's segments to `view`, and numbers the entries from the trimmed start. */
export function createLogEntries({ climb, segments }: ClimbRecord, view: SampleView): LogEntry[] {
  const trimSpan = { startT: view.toRecordedTime(0), endT: view.toRecordedTime(view.endT) };
  const counts = { pitch: 0, rappel: 0, rest: 0 };

  return groupSegments(segments).flatMap((group) => {
    const { kind } = group;
    const number = counts[kind] + 1;
    const clippedSegments = group.segments
      .filter((segment) => calculateOverlap(segment, trimSpan) > 0)
      .map((segment) => clipSegment(segment, view, number));
    const first = clippedSegments[0];
    const last = clippedSegments.at(-1);
    if (!first || !last) return [];

    counts[kind] = number;
    return {
      key: `${kind}-${number}`,
      kind,
      number,
      startT: first.startT,
      endT: last.endT,
      segments: clippedSegments,
      ...measureGroup({ kind, segments: clippedSegments }, climb.slopeDeg),
      recordedSpan: { startT: group.startT, endT: group.endT },
      annotation: kind === "pitch" ? findPitchDetails(climb.pitchAnnotations, group) : null,
    };
  });
}

function clipSegment(segment: Segment, view: SampleView, entryNumber: number): Segment {
  const startT = view.toTimelineTime(segment.startT);
  const endT = view.toTimelineTime(segment.endT);
  return {
    ...segment,
    startT: Math.max(0, startT),
    endT: Math.min(view.endT, endT),
    startHeightM:
      startT < 0
        ? view.getHeightAt(0)
        : view.toTimelineHeight(segment.startHeightM, segment.startT),
    endHeightM:
      endT > view.endT
        ? view.getHeightAt(view.endT)
        : view.toTimelineHeight(segment.endHeightM, segment.endT),
    pitchNo: segment.pitchNo === null ? null : entryNumber,
    rappelNo: segment.rappelNo === null ? null : entryNumber,
  };
}
