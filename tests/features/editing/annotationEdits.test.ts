import { moveOrphanedAnnotationsToNote } from "@/features/editing/edits/annotationEdits";
import { moveBoundaries } from "@/features/editing/edits/boundaryEdits";
import { removeTrim, trimClimb, updateClimb } from "@/features/editing/edits/climbEdits";
import { mergeEntries, retypeEntry, splitEntry } from "@/features/editing/edits/entryEdits";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { ClimbRecord } from "@/features/tracking/types";

import { buildSegmentedRecord, TWO_PITCH_DAY } from "../tracking/buildSegmentedRecord";

const FIRST = { grade: "5.8", role: "led", note: "Wet start" } as const;
const SECOND = { grade: "5.10a", role: "followed", note: "Loose flake" } as const;
const record = buildSegmentedRecord(TWO_PITCH_DAY, {
  note: "Windy",
  pitchAnnotations: [
    { t: 60_000, ...FIRST },
    { t: 1_060_000, ...SECOND },
  ],
});

function listAnnotations(edited: ClimbRecord) {
  return createClimbTimeline(edited)
    .logEntries.filter(({ kind }) => kind === "pitch")
    .map(({ annotation }) => annotation);
}

test("a merged pitch shows the text of both pitches", () => {
  expect(listAnnotations(mergeEntries(record, 60_000, 1_060_000))).toEqual([
    { grade: "5.8 / 5.10a", role: "led", note: "Wet start\nLoose flake" },
  ]);
});

test("splitting a merged pitch separates the annotations again", () => {
  const merged = mergeEntries(record, 60_000, 1_060_000);
  expect(listAnnotations(splitEntry(merged, 700_000))).toEqual([FIRST, SECOND]);
});

test("annotations stay on their pitches when a split renumbers them", () => {
  expect(listAnnotations(splitEntry(record, 360_000))).toEqual([FIRST, null, SECOND]);
});

test("a pitch keeps its annotation when its start moves past the anchor", () => {
  const edited = moveBoundaries(
    record,
    { startT: 60_000, endT: 460_000 },
    { startT: 300_000, endT: 460_000 },
  );
  expect(listAnnotations(edited)).toEqual([FIRST, SECOND]);
});

test("a pitch keeps its annotation when a trim hides the anchor", () => {
  expect(listAnnotations(trimClimb(record, { startT: 300_000, endT: 2_200_000 }))).toEqual([
    FIRST,
    SECOND,
  ]);
});

test("the annotation of a trimmed pitch returns when a saved trim is widened", () => {
  const saved = moveOrphanedAnnotationsToNote(
    trimClimb(record, { startT: 700_000, endT: 2_200_000 }),
  );
  expect(listAnnotations(removeTrim(saved))).toEqual([FIRST, SECOND]);
});

test("the text of a pitch that became a rest moves to the climb's note", () => {
  const { climb } = moveOrphanedAnnotationsToNote(retypeEntry(record, 60_000, "rest"));
  expect(climb).toMatchObject({ note: "Windy\n5.8: Wet start", pitchAnnotations: [SECOND] });
});

test("text that doesn't fit the climb's note stays stored", () => {
  const withFullNote = updateClimb(record, { note: "x".repeat(2000) });
  const { climb } = moveOrphanedAnnotationsToNote(retypeEntry(withFullNote, 60_000, "rest"));
  expect(climb.pitchAnnotations).toMatchObject([FIRST, SECOND]);
});
