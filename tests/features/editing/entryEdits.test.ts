import { mergeEntries, retypeEntry, splitEntry } from "@/features/editing/edits/entryEdits";

import { describeLog } from "./describeLog";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "../tracking/buildSegmentedRecord";

const record = buildSegmentedRecord(TWO_PITCH_DAY.slice(0, 7));

describe("splitting a pitch", () => {
  test("in mid-movement makes two pitches and renumbers the next one", () => {
    const edited = splitEntry(record, 360_000);
    expect(describeLog(edited)).toEqual([
      "pitch-1 60-360 s 20 m",
      "pitch-2 360-460 s 10 m",
      "pitch-3 1060-1260 s 20 m",
    ]);
    expect(edited.segments.map(({ pitchNo }) => pitchNo)).toEqual([
      null,
      1,
      1,
      1,
      2,
      null,
      3,
      null,
    ]);
  });

  test("at a stop makes that stop the belay", () => {
    expect(describeLog(splitEntry(record, 200_000)).slice(0, 2)).toEqual([
      "pitch-1 60-160 s 10 m",
      "pitch-2 260-460 s 20 m",
    ]);
  });
});

describe("merging", () => {
  test("two pitches makes the belay a stop", () => {
    expect(describeLog(mergeEntries(record, 1_060_000, 60_000))).toEqual([
      "pitch-1 60-1260 s 50 m",
    ]);
  });

  test("a rest with a pitch extends the pitch", () => {
    expect(describeLog(mergeEntries(record, 460_000, 60_000))[0]).toBe("pitch-1 60-1060 s 30 m");
  });

  test("a pitch with a rappel makes the rappel a fall", () => {
    const withFall = buildSegmentedRecord([
      ["P1", 200, 20],
      ["R1", 5, -9],
    ]);
    expect(mergeEntries(withFall, 0, 200_000).segments[1]).toMatchObject({
      type: "rest",
      pitchNo: 1,
      rappelNo: null,
      manual: true,
    });
  });
});

describe("retyping", () => {
  test("a pitch as a rest renumbers the next pitch", () => {
    expect(describeLog(retypeEntry(record, 60_000, "rest"))).toEqual(["pitch-1 1060-1260 s 20 m"]);
  });

  test("a pitch as a rappel keeps its stops", () => {
    expect(retypeEntry(record, 60_000, "rappel").segments.slice(1, 4)).toMatchObject([
      { type: "rappel", rappelNo: 1, pitchNo: null },
      { type: "rest", rappelNo: 1, pitchNo: null },
      { type: "rappel", rappelNo: 1, pitchNo: null },
    ]);
  });

  test("a rest as a climb counts its height", () => {
    const slowAid = buildSegmentedRecord([["rest", 3000, 25]]);
    expect(describeLog(retypeEntry(slowAid, 0, "climb"))).toEqual(["pitch-1 0-3000 s 25 m"]);
  });
});
