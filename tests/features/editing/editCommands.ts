import * as fc from "fast-check";

import { applyEdit, type EditHistory } from "@/features/editing/editHistory";
import { moveBoundaries } from "@/features/editing/edits/boundaryEdits";
import { correctDrift, trimClimb } from "@/features/editing/edits/climbEdits";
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
import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { SEGMENT_TYPES, type ClimbRecord } from "@/features/tracking/types";

import { buildSegmentedRecord } from "../tracking/buildSegmentedRecord";

const RECORDED_SPAN = { startT: 0, endT: 400_000 };

export function buildOriginal() {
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

/** The history of up to 25 edits of `buildOriginal()`, each of which the editor offers. */
export const editHistoryArbitrary = fc
  .array(commandArbitrary, { maxLength: 25, size: "max" })
  .map((commands) => {
    let history: EditHistory = { record: buildOriginal(), previous: null };
    for (const command of commands) {
      history = applyEdit(history, (record) => executeCommand(record, command));
    }
    return history;
  });
