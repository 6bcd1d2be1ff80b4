import { TWO_PITCH_DAY } from "../buildSegmentedRecord";
import { calculateFinalFigures } from "./calculateFinalFigures";

describe("distance", () => {
  test("is 34.64 m for 30 m of height at 60°", () => {
    expect(calculateFinalFigures([["P1", 300, 30]], { slopeDeg: 60 })).toMatchObject({
      ascentHeightM: 30,
      ascentDistanceM: 34.64,
    });
  });

  test("counts re-climbed metres once", () => {
    const figures = calculateFinalFigures([
      ["P1", 200, 20],
      ["P1 stop", 30, -5],
      ["P1", 100, 10],
    ]);
    expect(figures.ascentDistanceM).toBe(25);
  });

  test("includes slow progress during a stop", () => {
    const figures = calculateFinalFigures([
      ["P1", 100, 10],
      ["P1 stop", 120, 2],
      ["P1", 100, 10],
    ]);
    expect(figures.ascentDistanceM).toBe(22);
  });

  test("excludes drift at a belay", () => {
    const figures = calculateFinalFigures([
      ["P1", 100, 10],
      ["rest", 900, 3],
      ["P2", 100, 10],
    ]);
    expect(figures.ascentDistanceM).toBe(20);
  });

  test("includes the height change across a gap inside a pitch", () => {
    const figures = calculateFinalFigures([
      ["P1", 100, 10],
      ["gap", 30, 3],
      ["P1", 100, 10],
    ]);
    expect(figures.ascentDistanceM).toBe(23);
  });

  test("excludes the height change across a gap that ends a pitch", () => {
    const figures = calculateFinalFigures([
      ["P1", 100, 10],
      ["gap", 900, 30],
      ["P2", 100, 10],
    ]);
    expect(figures.ascentDistanceM).toBe(20);
  });

  test("of the current pitch restarts with each pitch", () => {
    const figures = calculateFinalFigures(TWO_PITCH_DAY.slice(0, 6));
    expect(figures).toMatchObject({ pitchNo: 2, latestRunDistanceM: 20, ascentDistanceM: 50 });
  });

  test("of the current rappel is positive", () => {
    expect(calculateFinalFigures(TWO_PITCH_DAY.slice(0, 10))).toMatchObject({
      rappelNo: 2,
      latestRunDistanceM: 25,
      descentDistanceM: 50,
    });
  });
});

describe("time", () => {
  test("is split by segment type", () => {
    expect(calculateFinalFigures(TWO_PITCH_DAY)).toMatchObject({
      climbTimeMs: 500_000,
      rappelTimeMs: 100_000,
      restTimeMs: 1_600_000,
      elapsedMs: 2_200_000,
    });
  });

  test("excludes a gap", () => {
    const figures = calculateFinalFigures([
      ["rest", 60, 0],
      ["gap", 600, 0],
      ["rest", 30, 0],
    ]);
    expect(figures).toMatchObject({ elapsedMs: 90_000, stateDurationMs: 90_000 });
  });

  test("in the current state restarts with the state", () => {
    const figures = calculateFinalFigures(TWO_PITCH_DAY.slice(0, 4));
    expect(figures).toMatchObject({ state: "climb", stateDurationMs: 200_000 });
  });
});

test("a stop inside a pitch is not counted as a rest", () => {
  expect(calculateFinalFigures(TWO_PITCH_DAY)).toMatchObject({
    pitchCount: 2,
    rappelCount: 2,
    restCount: 5,
  });
});

test("calories weight each state by its metabolic equivalent", () => {
  const figures = calculateFinalFigures(
    [
      ["P1", 3600, 50],
      ["rest", 7200, 0],
      ["R1", 1800, -50],
    ],
    { bodyKg: 70 },
  );
  expect(figures.caloriesKcal).toBe(945);
});

test("calories are null without a body weight", () => {
  expect(calculateFinalFigures(TWO_PITCH_DAY, { bodyKg: null }).caloriesKcal).toBeNull();
});

test("average speed divides the distance up and down by the moving time", () => {
  const figures = calculateFinalFigures([
    ["P1", 250, 30],
    ["rest", 600, 0],
    ["R1", 50, -30],
  ]);
  expect(figures.averageSpeedMps).toBe(0.2);
});

test.each([
  [10_800, false],
  [10_801, true],
])("after %i s, showDriftNote is %s", (durationS, expected) => {
  expect(calculateFinalFigures([["rest", durationS, 0]]).showDriftNote).toBe(expected);
});

test("a climb with no segment is idle and has no speed", () => {
  expect(calculateFinalFigures([])).toMatchObject({
    state: "idle",
    elapsedMs: 0,
    averageSpeedMps: null,
  });
});
