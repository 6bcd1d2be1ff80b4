import {
  correctDrift,
  removeTrim,
  setSpanSlope,
  trimClimb,
  updateClimb,
} from "@/features/editing/edits/climbEdits";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { summarizeClimb } from "@/features/tracking/timeline/summarizeClimb";

import { buildSegmentedRecord, TWO_PITCH_DAY } from "../tracking/buildSegmentedRecord";

const record = buildSegmentedRecord(TWO_PITCH_DAY);

describe("a trim", () => {
  test("stores bounds and keeps every sample and segment", () => {
    const edited = trimClimb(record, { startT: 0, endT: 2_080_000 });
    expect(edited).toEqual({ ...record, climb: { ...record.climb, trimEndT: 2_080_000 } });
  });

  test("can be widened back to the whole recording", () => {
    expect(removeTrim(trimClimb(record, { startT: 500_000, endT: 900_000 }))).toEqual(record);
  });

  test("of under a second is refused", () => {
    expect(trimClimb(record, { startT: 5000, endT: 5999 })).toBe(record);
  });
});

test("a pitch's slope takes precedence over the climb's", () => {
  const withOverride = setSpanSlope(record, { startT: 60_000, endT: 460_000 }, 30);
  const { summary } = summarizeClimb(updateClimb(withOverride, { slopeDeg: 45 }));
  expect(summary).toMatchObject({ longestPitchM: 60, ascentDistanceM: 88.28, ascentHeightM: 50 });
});

test("setting a value that is already set is no edit", () => {
  expect(updateClimb(record, { name: "Test route", slopeDeg: 90 })).toBe(record);
});

describe("a drift correction", () => {
  const drifting = buildSegmentedRecord([
    ["P1", 300, 31],
    ["rest", 1200, 4],
    ["R1", 300, -29],
  ]);

  test.each([0, -12.5])("ends the climb at %d m", (endHeightM) => {
    const timeline = createClimbTimeline(correctDrift(drifting, endHeightM));
    expect(timeline.getHeightAt(timeline.endT)).toBe(endHeightM);
  });

  test("takes each pitch's share out of its height", () => {
    expect(summarizeClimb(correctDrift(drifting, 0)).summary).toMatchObject({
      ascentHeightM: 30,
      descentHeightM: 30,
    });
  });

  test("replaces an earlier correction", () => {
    expect(correctDrift(correctDrift(drifting, 20), 0).climb.driftCorrectionM).toBe(-6);
  });

  test("keeps its rate through a later trim", () => {
    const trimmed = trimClimb(correctDrift(drifting, 0), { startT: 0, endT: 900_000 });
    expect(trimmed.climb.driftCorrectionM).toBe(-3);
  });
});

test("a wider trim extrapolates a drift correction to at most 5,000 m", () => {
  const corrected = correctDrift(trimClimb(record, { startT: 0, endT: 1000 }), 5);
  expect(removeTrim(corrected).climb.driftCorrectionM).toBe(5000);
});
