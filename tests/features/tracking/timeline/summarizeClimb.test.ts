import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { summarizeClimb } from "@/features/tracking/timeline/summarizeClimb";

import { buildSegmentedRecord, TWO_PITCH_DAY, type Step } from "../buildSegmentedRecord";

function summarizeSteps(steps: readonly Step[]) {
  return summarizeClimb(buildSegmentedRecord(steps));
}

describe("the summary", () => {
  test("has the height, the duration and the longest pitch and rappel", () => {
    expect(summarizeSteps(TWO_PITCH_DAY).summary).toMatchObject({
      heightM: 50,
      durationMs: 2_200_000,
      longestPitchM: 30,
      longestRappelM: 25,
    });
  });

  test("equals the figures at the end of the timeline", () => {
    const record = buildSegmentedRecord(TWO_PITCH_DAY, {
      trimStartT: 90_500,
      trimEndT: 1_930_000,
      driftCorrectionM: 2.5,
    });
    const {
      startEpochMs,
      heightM,
      durationMs,
      longestPitchM,
      longestRappelM,
      hasTrack,
      ...cumulative
    } = summarizeClimb(record).summary;
    const timeline = createClimbTimeline(record);
    expect(timeline.getFiguresAt(timeline.endT)).toMatchObject({
      ...cumulative,
      elapsedMs: durationMs,
    });
  });

  test("of a canyon has its depth as a negative height", () => {
    const { summary } = summarizeSteps([
      ["R1", 60, -20],
      ["rest", 300, 0],
      ["R2", 60, -15],
    ]);
    expect(summary).toMatchObject({ heightM: -35, descentHeightM: 35, longestPitchM: null });
  });

  test("of a sport day has the height of its highest route", () => {
    const { summary } = summarizeSteps([
      ["P1", 200, 28],
      ["R1", 30, -28],
      ["P2", 200, 20],
      ["R2", 30, -20],
    ]);
    expect(summary).toMatchObject({ heightM: 28, ascentHeightM: 48 });
  });

  test.each([
    [null, true],
    [1000, false],
  ])("with one fix at 0 s and trimStartT %s, hasTrack is %s", (trimStartT, expected) => {
    const record = buildSegmentedRecord(TWO_PITCH_DAY, { trimStartT });
    Object.assign(record.samples[0], { lat: 46.5, lon: 11.7, gpsAccM: 5 });
    expect(summarizeClimb(record).summary.hasTrack).toBe(expected);
  });
});

describe("the profile", () => {
  test("keeps a two-second peak of a 12-hour climb", () => {
    const { profile } = summarizeSteps([
      ["rest", 20_000, 0],
      ["P1", 1, 9],
      ["R1", 1, -9],
      ["rest", 23_200, 0],
    ]);
    expect(profile).toContainEqual({ t: 20_001_000, heightM: 9, type: "rappel" });
  });

  test("marks the start of a gap", () => {
    const { profile } = summarizeSteps([
      ["P1", 100, 10],
      ["gap", 600, 0],
      ["P2", 100, 10],
    ]);
    expect(profile.filter(({ type }) => type === null)).toEqual([
      { t: 100_000, heightM: 10, type: null },
    ]);
  });

  test("has at most 150 points with 200 gaps", () => {
    const steps = Array.from({ length: 200 }).flatMap((): Step[] => [
      ["P1", 97, 5],
      ["gap", 20, 0],
    ]);
    expect(summarizeSteps(steps).profile.length).toBeLessThanOrEqual(150);
  });

  test("is empty without samples", () => {
    expect(summarizeSteps([]).profile).toEqual([]);
  });
});

test("a walk-off is not the longest rappel", () => {
  const record = buildSegmentedRecord([
    ["R1", 50, -25],
    ["rest", 300, 0],
    ["R2", 2000, -400],
  ]);

  expect(summarizeClimb(record).summary.longestRappelM).toBe(25);
});
