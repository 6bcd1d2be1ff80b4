import { containsTime } from "@/features/tracking/figures/annotations";
import { groupSegments, type SegmentGroup } from "@/features/tracking/figures/logEntries";
import { MAX_NOTE_LENGTH } from "@/features/tracking/limits";
import type { ClimbRecord, PitchAnnotation, Segment } from "@/features/tracking/types";

/**
 * Returns the annotations of `record`, anchored in `editedSegments`. An anchor follows its segment,
 * or else the nearest later, then earlier, segment of its pitch that is still part of a pitch.
 */
export function reanchorAnnotations(
  { climb, segments }: ClimbRecord,
  editedSegments: readonly Segment[],
): PitchAnnotation[] {
  if (climb.pitchAnnotations.length === 0) return climb.pitchAnnotations;
  const pitchSegmentsById = new Map(
    editedSegments
      .filter(({ pitchNo }) => pitchNo !== null)
      .map((segment) => [segment.id, segment]),
  );
  const pitches = listPitches(segments);
  return climb.pitchAnnotations.map((annotation) => {
    const pitch = pitches.find((group) => containsTime(group, annotation.t));
    const candidates = pitch?.segments.flatMap(({ id }) => pitchSegmentsById.get(id) ?? []) ?? [];
    const target = candidates.find(({ endT }) => endT > annotation.t) ?? candidates.at(-1);
    if (!target || containsTime(target, annotation.t)) return annotation;
    return { ...annotation, t: target.startT };
  });
}

/**
 * Appends to the climb's note the text of each annotation whose pitch no longer exists. An
 * annotation that would exceed `MAX_NOTE_LENGTH` stays stored at its anchor.
 */
export function moveOrphanedAnnotationsToNote(record: ClimbRecord): ClimbRecord {
  const pitches = listPitches(record.segments);
  const pitchAnnotations: PitchAnnotation[] = [];
  let { note } = record.climb;
  for (const annotation of record.climb.pitchAnnotations) {
    const isOrphaned = !pitches.some((pitch) => containsTime(pitch, annotation.t));
    const text = [annotation.grade, annotation.note].filter(Boolean).join(": ");
    const extendedNote = [note, text].filter(Boolean).join("\n");
    if (isOrphaned && extendedNote.length <= MAX_NOTE_LENGTH) note = extendedNote;
    else pitchAnnotations.push(annotation);
  }
  return { ...record, climb: { ...record.climb, note, pitchAnnotations } };
}

function listPitches(segments: readonly Segment[]): SegmentGroup[] {
  return groupSegments(segments).filter(({ kind }) => kind === "pitch");
}
