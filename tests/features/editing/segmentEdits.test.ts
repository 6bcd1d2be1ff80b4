import { mergeSegments, retypeSegment, splitSegment } from "@/features/editing/edits/segmentEdits";

import { describeLog } from "./describeLog";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "../tracking/buildSegmentedRecord";

const record = buildSegmentedRecord(TWO_PITCH_DAY.slice(0, 5));

test("a split segment's parts meet at the recorded height and stay in the pitch", () => {
  expect(splitSegment(record, 100_000).segments.slice(1, 3)).toMatchObject([
    { id: 2, endT: 100_000, endHeightM: 4, pitchNo: 1, manual: true },
    { id: 6, startT: 100_000, startHeightM: 4, pitchNo: 1, manual: true },
  ]);
});

test("a split stores a height without the trim or the drift correction", () => {
  const climb = { ...record.climb, trimStartT: 80_000, driftCorrectionM: 50 };
  expect(splitSegment({ ...record, climb }, 100_000).segments[1].endHeightM).toBe(4);
});

test("a merged segment has the type of the selected one", () => {
  expect(mergeSegments(record, 260_000, 160_000).segments[2]).toMatchObject({
    type: "climb",
    startT: 160_000,
    endT: 460_000,
  });
});

test("a pitch that loses its first segment starts at its next movement", () => {
  expect(describeLog(mergeSegments(record, 0, 60_000))).toEqual(["pitch-1 260-460 s 20 m"]);
});

test("segments don't merge across a gap", () => {
  const paused = buildSegmentedRecord([
    ["rest", 60, 0],
    ["gap", 60, 0],
    ["rest", 60, 0],
  ]);
  expect(mergeSegments(paused, 0, 120_000)).toBe(paused);
});

test("a stop retyped as a climb stays in its pitch", () => {
  expect(retypeSegment(record, 160_000, "climb").segments[2]).toMatchObject({
    type: "climb",
    pitchNo: 1,
  });
});

test("a pitch ends earlier when its last segment becomes a rest", () => {
  expect(describeLog(retypeSegment(record, 260_000, "rest"))).toEqual(["pitch-1 60-160 s 10 m"]);
});

test("a fall retyped as a rappel divides its pitch", () => {
  const withFall = buildSegmentedRecord([
    ["P1", 100, 10],
    ["P1 stop", 20, -7],
    ["P1", 100, 10],
  ]);
  expect(describeLog(retypeSegment(withFall, 100_000, "rappel"))).toEqual([
    "pitch-1 0-100 s 10 m",
    "rappel-1 100-120 s -7 m",
    "pitch-2 120-220 s 10 m",
  ]);
});
