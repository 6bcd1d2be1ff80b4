import {
  getBoundaryRanges,
  listEditTargets,
  selectTarget,
  type EditLevel,
} from "@/features/editing/editTargets";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import { buildSegmentedRecord, TWO_PITCH_DAY, type Step } from "../tracking/buildSegmentedRecord";

const PAUSED_DAY: Step[] = [
  ["P1", 100, 10],
  ["rest", 50, 0],
  ["gap", 600, 0],
  ["rest", 50, 0],
];

function selectAt(
  steps: readonly Step[],
  level: EditLevel,
  recordedT: number,
  climbOverrides = {},
) {
  const timeline = createClimbTimeline(buildSegmentedRecord(steps, climbOverrides));
  return selectTarget(listEditTargets(timeline, level), recordedT);
}

test("a time before the trim selects the first target, in recorded time", () => {
  expect(selectAt(TWO_PITCH_DAY, "entry", 0, { trimStartT: 100_000 }).target).toMatchObject({
    type: "climb",
    startT: 100_000,
    endT: 460_000,
  });
});

test("a pitch can merge across the rests beside it", () => {
  const { mergeCandidates } = selectAt(TWO_PITCH_DAY, "entry", 1_100_000);
  expect(mergeCandidates.map(({ entry }) => entry.key)).toEqual(["pitch-1", "rappel-1"]);
});

test("a segment can't merge across a gap", () => {
  expect(selectAt(PAUSED_DAY, "segment", 120_000).mergeCandidates).toMatchObject([
    { type: "climb" },
  ]);
});

test("a boundary stops a second short of a gap and of the target's other end", () => {
  expect(getBoundaryRanges(selectAt(PAUSED_DAY, "entry", 0)).endT).toEqual({
    startT: 1000,
    endT: 149_000,
  });
});

test("the start of the climb is a fixed boundary", () => {
  expect(getBoundaryRanges(selectAt(PAUSED_DAY, "entry", 0)).startT).toEqual({
    startT: 0,
    endT: 0,
  });
});

test("a climb with no segment has no selection", () => {
  expect(selectAt([], "entry", 0)).toBeNull();
});
