import { containsTime } from "@/features/tracking/figures/annotations";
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
    editedSegments.filter(isInPitch).map((segment) => [segment.id, segment]),
  );
  return climb.pitchAnnotations.map((annotation) => {
    const pitchNo = segments.find((segment) => containsTime(segment, annotation.t))?.pitchNo;
    if (!pitchNo) return annotation;
    const candidates = segments
      .filter((segment) => segment.pitchNo === pitchNo)
      .flatMap(({ id }) => pitchSegmentsById.get(id) ?? []);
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
  const pitchSegments = record.segments.filter(isInPitch);
  const pitchAnnotations: PitchAnnotation[] = [];
  let { note } = record.climb;
  for (const annotation of record.climb.pitchAnnotations) {
    const isOrphaned = !pitchSegments.some((segment) => containsTime(segment, annotation.t));
    const text = [annotation.grade, annotation.note].filter(Boolean).join(": ");
    const extendedNote = [note, text].filter(Boolean).join("\n");
    if (isOrphaned && extendedNote.length <= MAX_NOTE_LENGTH) note = extendedNote;
    else pitchAnnotations.push(annotation);
  }
  return { ...record, climb: { ...record.climb, note, pitchAnnotations } };
}

function isInPitch(segment: Segment): boolean {
  return segment.pitchNo !== null;
}
