import { moveBoundaries } from "@/features/editing/edits/boundaryEdits";

import { describeLog } from "./describeLog";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "../tracking/buildSegmentedRecord";

const record = buildSegmentedRecord(TWO_PITCH_DAY.slice(0, 7));
const BELAY = { startT: 460_000, endT: 1_060_000 };

test("a shorter rest lengthens the pitches on both sides", () => {
  const edited = moveBoundaries(record, BELAY, { startT: 500_000, endT: 1_000_000 });
  expect(describeLog(edited)).toEqual(["pitch-1 60-500 s 30 m", "pitch-2 1000-1260 s 20 m"]);
});

test("a longer rest replaces the segments that it passes", () => {
  const edited = moveBoundaries(record, BELAY, { ...BELAY, startT: 110_000 });
  expect(edited.segments.slice(1, 3)).toMatchObject([
    { type: "climb", endT: 110_000, endHeightM: 5 },
    { type: "rest", startT: 110_000, endT: 1_060_000 },
  ]);
});

test("a span can move wholly past its old end", () => {
  const edited = moveBoundaries(record, BELAY, { startT: 1_100_000, endT: 1_160_000 });
  expect(describeLog(edited)).toEqual(["pitch-1 60-1100 s 34 m", "pitch-2 1160-1260 s 10 m"]);
});

test("a boundary doesn't cross a gap", () => {
  const paused = buildSegmentedRecord([
    ["P1", 60, 6],
    ["rest", 60, 0],
    ["gap", 60, 0],
    ["rest", 60, 0],
  ]);
  expect(moveBoundaries(paused, { startT: 0, endT: 60_000 }, { startT: 0, endT: 200_000 })).toBe(
    paused,
  );
});
