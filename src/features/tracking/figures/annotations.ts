import type { Climb, PitchAnnotation } from "../types";
import type { TimeSpan } from "./logEntries";

export type PitchDetails = Omit<PitchAnnotation, "t">;

/** The end of `span` is exclusive, so a boundary belongs to one entry only. */
export function containsTime(span: TimeSpan, t: number): boolean {
  return t >= span.startT && t < span.endT;
}

/**
 * Returns the details anchored in `recordedSpan`, or null. A merged pitch keeps the annotations of
 * all its parts in storage, and they are combined here.
 */
export function findPitchDetails(
  annotations: readonly PitchAnnotation[],
  recordedSpan: TimeSpan,
): PitchDetails | null {
  const matches = annotations.filter(({ t }) => containsTime(recordedSpan, t));
  if (matches.length === 0) return null;
  const joinField = (field: "grade" | "note", separator: string): string =>
    [...new Set(matches.map((match) => match[field]))].filter(Boolean).join(separator);
  return {
    grade: joinField("grade", " / "),
    role: matches.find(({ role }) => role !== null)?.role ?? null,
    note: joinField("note", "\n"),
  };
}

/** Replaces the annotation of the pitch `entry`. Blank `details` remove it. */
export function setPitchAnnotation(
  climb: Climb,
  entry: { recordedSpan: TimeSpan },
  { grade, role, note }: PitchDetails,
): Climb {
  const { recordedSpan } = entry;
  const pitchAnnotations = climb.pitchAnnotations.filter(({ t }) => !containsTime(recordedSpan, t));
  if (grade || role || note) pitchAnnotations.push({ t: recordedSpan.startT, grade, role, note });
  pitchAnnotations.sort((first, second) => first.t - second.t);
  return { ...climb, pitchAnnotations };
}
