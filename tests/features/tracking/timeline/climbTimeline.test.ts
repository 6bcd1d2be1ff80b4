import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import { buildSegmentedRecord, TWO_PITCH_DAY, type Step } from "../buildSegmentedRecord";

const PAUSED_DAY: Step[] = [
  ["P1", 100, 10],
  ["gap", 600, 6],
  ["P2", 100, 10],
];

function buildTimeline(climbOverrides = {}, steps = TWO_PITCH_DAY) {
  return createClimbTimeline(buildSegmentedRecord(steps, climbOverrides));
}

describe("the log", () => {
  test("has one entry for each pitch, rappel and rest between them", () => {
    expect(
      buildTimeline()
        .logEntries.map(({ key }) => key)
        .join(" "),
    ).toBe("rest-1 pitch-1 rest-2 pitch-2 rest-3 rappel-1 rest-4 rappel-2 rest-5");
  });

  test("measures a pitch over all of its segments", () => {
    expect(buildTimeline({ slopeDeg: 30 }).logEntries[1]).toMatchObject({
      startT: 60_000,
      durationMs: 400_000,
      heightM: 30,
      distanceM: 60,
      segments: [{ type: "climb" }, { type: "rest" }, { type: "climb" }],
    });
  });

  test("gives a rappel a negative height and a positive distance", () => {
    expect(buildTimeline().logEntries[5]).toMatchObject({ heightM: -25, distanceM: 25 });
  });
});

describe("the figures at a moment", () => {
  test("include the elapsed part of the current segment", () => {
    expect(buildTimeline().getFiguresAt(1_160_000)).toMatchObject({
      state: "climb",
      stateDurationMs: 100_000,
      heightM: 40,
      pitchNo: 2,
      latestRunDistanceM: 10,
      ascentDistanceM: 40,
      speedMps: 0.1,
      slopeDeg: 90,
    });
  });

  test("stand still in a gap", () => {
    expect(buildTimeline({}, PAUSED_DAY).getFiguresAt(400_000)).toMatchObject({
      state: "idle",
      elapsedMs: 100_000,
      heightM: 10,
      speedMps: null,
      slopeDeg: null,
    });
  });
});

describe("a trim", () => {
  test("makes times and heights count from the trimmed start", () => {
    const timeline = buildTimeline({ trimStartT: 1_000_000, trimEndT: 1_300_000 });
    expect(timeline.getSample(0)).toMatchObject({ t: 0, heightM: 0 });
    expect(timeline.getSample(timeline.sampleCount - 1)).toMatchObject({ t: 300_000, heightM: 20 });
  });

  test("renumbers the pitches that remain", () => {
    expect(buildTimeline({ trimStartT: 1_000_000 }).logEntries[1]).toMatchObject({
      key: "pitch-1",
      heightM: 20,
      segments: [{ pitchNo: 1 }],
    });
  });

  test("cuts the segment at each bound", () => {
    expect(buildTimeline({ trimStartT: 1_110_000, trimEndT: 1_210_000 }).segments).toMatchObject([
      { startT: 0, endT: 100_000, startHeightM: 0, endHeightM: 10 },
    ]);
  });

  test("inside a gap starts at the next segment", () => {
    const timeline = buildTimeline({ trimStartT: 300_000 }, PAUSED_DAY);
    expect(timeline.toRecordedTime(0)).toBe(700_000);
  });

  test("hides the samples outside it", () => {
    expect(() => buildTimeline({ trimEndT: 2000 }).getSample(3)).toThrow(
      "index 3 is outside sampleCount 3",
    );
  });
});

test("a drift correction grows linearly from the trimmed start", () => {
  const timeline = buildTimeline({ driftCorrectionM: -6, trimStartT: 400_000 }, [
    ["rest", 1000, 0],
  ]);
  expect([0, 300_000, 600_000].map(timeline.getHeightAt)).toEqual([0, -3, -6]);
});

test("a record with no sample has an empty timeline", () => {
  const timeline = buildTimeline({}, []);
  expect(timeline).toMatchObject({ endT: 0, sampleCount: 0, logEntries: [] });
  expect(timeline.getFiguresAt(0)).toMatchObject({ state: "idle", heightM: 0 });
});

test("creating a 12-hour timeline and seeking in it reads under 300 samples", () => {
  const record = buildSegmentedRecord([["P1", 43_200, 900]], {
    trimStartT: 5000,
    driftCorrectionM: 3,
  });
  let readCount = 0;
  const samples = new Proxy(record.samples, {
    get: (target, key) => {
      readCount++;
      return Reflect.get(target, key);
    },
  });
  createClimbTimeline({ ...record, samples }).getFiguresAt(20_000_000);
  expect(readCount).toBeLessThan(300);
});
