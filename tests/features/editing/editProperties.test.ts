import * as fc from "fast-check";

import { undoEdit, type EditHistory } from "@/features/editing/editHistory";
import { moveOrphanedAnnotationsToNote } from "@/features/editing/edits/annotationEdits";
import { removeTrim } from "@/features/editing/edits/climbEdits";
import { groupSegments } from "@/features/tracking/figures/logEntries";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { summarizeClimb } from "@/features/tracking/timeline/summarizeClimb";

import { buildOriginal, editHistoryArbitrary } from "./editCommands";

function assertAfterAnyEdits(assertHistory: (history: EditHistory) => void) {
  fc.assert(fc.property(editHistoryArbitrary, assertHistory), { seed: 1, numRuns: 200 });
}

test("segments stay ordered, don't overlap and cover exactly the recorded time", () => {
  assertAfterAnyEdits(({ record }) => {
    const coveredSpans = [];
    for (const { startT, endT } of record.segments) {
      expect(endT).toBeGreaterThan(startT);
      if (coveredSpans.at(-1)?.endT === startT) coveredSpans.at(-1).endT = endT;
      else coveredSpans.push({ startT, endT });
    }
    expect(coveredSpans).toEqual([
      { startT: 0, endT: 80_000 },
      { startT: 100_000, endT: 280_000 },
      { startT: 320_000, endT: 400_000 },
    ]);
  });
});

test("segment ids stay unique", () => {
  assertAfterAnyEdits(({ record }) => {
    expect(new Set(record.segments.map(({ id }) => id)).size).toBe(record.segments.length);
  });
});

test("pitches and rappels are numbered from 1 without a repeat or an omission", () => {
  assertAfterAnyEdits(({ record }) => {
    const groups = groupSegments(record.segments).filter(({ kind }) => kind !== "rest");
    expect(groups.map(({ segments }) => segments[0].pitchNo ?? segments[0].rappelNo)).toEqual(
      groups.map(({ number }) => number),
    );
  });
});

test("each climb segment is in a pitch and each rappel segment in a rappel", () => {
  assertAfterAnyEdits(({ record }) => {
    const unnumbered = record.segments.filter(
      ({ type, pitchNo, rappelNo }) =>
        (type === "climb" && !pitchNo) || (type === "rappel" && !rappelNo),
    );
    expect(unnumbered).toEqual([]);
  });
});

test("no figure is NaN or infinite", () => {
  const listNumbers = (value) =>
    typeof value === "object"
      ? Object.values(value ?? {}).flatMap(listNumbers)
      : [value].filter((leaf) => typeof leaf === "number");
  assertAfterAnyEdits(({ record }) => {
    const timeline = createClimbTimeline(record);
    const figures = [0, 0.3, 0.7, 1].map((fraction) =>
      timeline.getFiguresAt(timeline.endT * fraction),
    );
    const numbers = listNumbers([summarizeClimb(record), timeline.logEntries, figures]);
    expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
  });
});

test("no annotation text is lost", () => {
  assertAfterAnyEdits(({ record }) => {
    const { climb, logEntries } = createClimbTimeline(
      removeTrim(moveOrphanedAnnotationsToNote(record)),
    );
    const visibleText = JSON.stringify([
      climb.note,
      logEntries.map(({ annotation }) => annotation),
    ]);
    for (const text of ["4c", "Wet", "6a", "Crux"]) expect(visibleText).toContain(text);
  });
});

test("undoing everything restores the original", () => {
  const expected = buildOriginal();
  assertAfterAnyEdits((history) => {
    let undone = history;
    while (undone.previous) undone = undoEdit(undone);
    expect(undone.record).toEqual(expected);
  });
});
