import * as fc from "fast-check";

import { applyEdit, undoEdit, type EditHistory } from "@/features/editing/editHistory";
import { moveOrphanedAnnotationsToNote } from "@/features/editing/edits/annotationEdits";
import { moveBoundaries } from "@/features/editing/edits/boundaryEdits";
import { correctDrift, removeTrim, trimClimb } from "@/features/editing/edits/climbEdits";
import {
  getBoundaryRanges,
  getInnerSpan,
  listEditTargets,
  selectTarget,
} from "@/features/editing/editTargets";
import {
  mergeTargets,
  retypeTarget,
  setTargetSlope,
  splitTarget,
} from "@/features/editing/targetEdits";
import { groupSegments, type TimeSpan } from "@/features/tracking/figures/logEntries";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { summarizeClimb } from "@/features/tracking/timeline/summarizeClimb";
import { SEGMENT_TYPES, type ClimbRecord } from "@/features/tracking/types";

import { buildSegmentedRecord } from "../tracking/buildSegmentedRecord";

const RECORDED_SPAN = { startT: 0, endT: 400_000 };

function buildOriginal() {
  return buildSegmentedRecord(
    [
      ["rest", 20, 0],
      ["P1", 40, 8],
      ["P1 stop", 20, -1],
      ["gap", 20, 1],
      ["P1", 40, 9],
      ["rest", 60, 0.5],
      ["P2", 50, 12],
      ["P3", 30, 6],
      ["gap", 40, 0],
      ["R1", 20, -15],
      ["R1 stop", 10, 0],
      ["R1", 20, -18],
      ["rest", 30, 0],
    ],
    {
      plannedPitches: 3,
      pitchAnnotations: [
        { t: 20_000, grade: "4c", role: "led", note: "Wet" },
        { t: 250_000, grade: "6a", role: null, note: "Crux" },
      ],
    },
  );
}

function interpolateTime({ startT, endT }: TimeSpan, percent: number) {
  return Math.round(startT + ((endT - startT) * percent) / 100);
}

const commandArbitrary = fc.record({
  action: fc.constantFrom("split", "merge", "retype", "startT", "endT", "slope", "trim", "drift"),
  level: fc.constantFrom("entry", "segment"),
  type: fc.constantFrom(...SEGMENT_TYPES),
  targetPercent: fc.nat(100),
  valuePercent: fc.nat(100),
});

function executeCommand(record: ClimbRecord, { action, level, type, targetPercent, valuePercent }) {
  const targetT = interpolateTime(RECORDED_SPAN, targetPercent);
  if (action === "trim")
    return trimClimb(record, {
      startT: targetT / 2,
      endT: interpolateTime(RECORDED_SPAN, valuePercent),
    });
  if (action === "drift") return correctDrift(record, valuePercent - 50);

  const selection = selectTarget(listEditTargets(createClimbTimeline(record), level), targetT);
  if (!selection) return record;
  const { target, mergeCandidates } = selection;
  if (action === "retype") return retypeTarget(record, target, type);
  if (action === "slope") return setTargetSlope(record, target, 10 + 0.8 * valuePercent);
  if (action === "merge") {
    const neighbor = mergeCandidates[valuePercent % 2];
    return neighbor ? mergeTargets(record, target, neighbor) : record;
  }
  if (action === "split") {
    const range = getInnerSpan(target);
    return range ? splitTarget(record, target, interpolateTime(range, valuePercent)) : record;
  }
  const boundaryT = interpolateTime(getBoundaryRanges(selection)[action], valuePercent);
  return moveBoundaries(record, target, { ...target, [action]: boundaryT });
}

function assertAfterAnyEdits(assertHistory: (history: EditHistory) => void) {
  fc.assert(
    fc.property(fc.array(commandArbitrary, { maxLength: 25, size: "max" }), (commands) => {
      let history: EditHistory = { record: buildOriginal(), previous: null };
      for (const command of commands) {
        history = applyEdit(history, (record) => executeCommand(record, command));
      }
      assertHistory(history);
    }),
    { seed: 1, numRuns: 200 },
  );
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
