import type { Step } from "../buildSegmentedRecord";
import { calculateFinalFigures } from "./calculateFinalFigures";

const UNKNOWN = { timeMs: null, heightM: null, distanceM: null, count: null };

/** 60 m at 0.1 m/s, ending at the second belay. */
const TWO_PITCHES: Step[] = [
  ["P1", 400, 40],
  ["rest", 800, 0],
  ["P2", 200, 20],
  ["rest", 400, 0],
];

test("nothing is estimated without a plan", () => {
  expect(calculateFinalFigures(TWO_PITCHES)).toMatchObject({
    toTop: UNKNOWN,
    toBase: UNKNOWN,
    timeToFinishMs: null,
  });
});

describe("to the top", () => {
  test("divides the height left by the average climb rate", () => {
    const { toTop } = calculateFinalFigures(TWO_PITCHES, {
      plannedHeightM: 150,
      plannedPitches: 6,
      slopeDeg: 30,
    });
    expect(toTop).toEqual({ timeMs: 900_000, heightM: 90, distanceM: 180, count: 4 });
  });

  test("derives the height from the mean pitch with only planned pitches", () => {
    expect(calculateFinalFigures(TWO_PITCHES, { plannedPitches: 5 }).toTop.heightM).toBe(90);
  });

  test("keeps an open pitch out of the mean", () => {
    const { toTop } = calculateFinalFigures([...TWO_PITCHES, ["P3", 50, 5]], { plannedPitches: 5 });
    expect(toTop).toMatchObject({ heightM: 85, count: 2 });
  });

  test("derives the pitches from the mean pitch with only a planned height", () => {
    expect(calculateFinalFigures(TWO_PITCHES, { plannedHeightM: 160 }).toTop.count).toBe(4);
  });

  test("has no time before the first movement", () => {
    const { toTop } = calculateFinalFigures([["rest", 60, 0]], { plannedHeightM: 100 });
    expect(toTop).toEqual({ timeMs: null, heightM: 100, distanceM: 100, count: null });
  });

  test("is clamped at zero past the plan", () => {
    const { toTop } = calculateFinalFigures(TWO_PITCHES, { plannedHeightM: 50, plannedPitches: 1 });
    expect(toTop).toEqual({ timeMs: 0, heightM: 0, distanceM: 0, count: 0 });
  });

  test("stays at zero during the descent from the top", () => {
    const { toTop } = calculateFinalFigures([...TWO_PITCHES, ["R1", 50, -25]], {
      plannedHeightM: 62,
    });
    expect(toTop.heightM).toBe(0);
  });

  test("keeps the planned routes of a sport day after a lower-off", () => {
    const { toTop } = calculateFinalFigures(
      [
        ["P1", 200, 20],
        ["R1", 20, -20],
        ["rest", 300, 0],
      ],
      { routeType: "sport", plannedPitches: 3 },
    );
    expect(toTop).toMatchObject({ count: 2, heightM: 40 });
  });
});

describe("back down", () => {
  test("takes twice the climb rate before the first rappel", () => {
    const { toBase } = calculateFinalFigures(TWO_PITCHES, { plannedHeightM: 100 });
    expect(toBase).toEqual({ timeMs: 500_000, heightM: 100, distanceM: 100, count: 4 });
  });

  test("needs half the rappels on the full rope length", () => {
    const { toBase } = calculateFinalFigures(TWO_PITCHES, {
      plannedHeightM: 100,
      rappelRigging: "fullLength",
    });
    expect(toBase.count).toBe(2);
  });

  test("starts from the current height at the measured rappel rate in a retreat", () => {
    const { toBase } = calculateFinalFigures([...TWO_PITCHES, ["R1", 50, -25]], {
      plannedHeightM: 200,
    });
    expect(toBase).toEqual({ timeMs: 70_000, heightM: 35, distanceM: 35, count: 2 });
  });

  test("counts no rappel for 2 m of drift at the base", () => {
    const { toBase } = calculateFinalFigures(
      [
        ["P1", 300, 30],
        ["R1", 60, -28],
      ],
      { plannedPitches: 1 },
    );
    expect(toBase.count).toBe(0);
  });
});

describe("rappels left", () => {
  test("include the rope that the open rappel has used", () => {
    const { toBase } = calculateFinalFigures(
      [
        ["P1", 700, 70],
        ["R1", 40, -20],
      ],
      { plannedPitches: 1 },
    );
    expect(toBase.count).toBe(3);
  });

  test("are unknown in a walk-off", () => {
    const { toBase } = calculateFinalFigures(
      [
        ["P1", 3000, 300],
        ["R1", 500, -100],
      ],
      { plannedPitches: 1 },
    );
    expect(toBase).toEqual({ timeMs: 1_000_000, heightM: 200, distanceM: 200, count: null });
  });
});

describe("on a sport day with 6 m of drift", () => {
  const setup = { routeType: "sport", plannedPitches: 5 };
  const firstRoute: Step[] = [
    ["P1", 200, 20],
    ["R1", 20, -20],
    ["rest", 3600, 6],
  ];

  test("the way down is the lower-off of the current route", () => {
    const { toBase } = calculateFinalFigures([...firstRoute, ["P2", 50, 5]], setup);
    expect(toBase).toMatchObject({ heightM: 20, count: 1 });
  });

  test("nothing is left to descend on the ground", () => {
    const { toBase } = calculateFinalFigures(
      [...firstRoute, ["P2", 200, 20], ["R2", 20, -20]],
      setup,
    );
    expect(toBase).toMatchObject({ heightM: 0, count: 0 });
  });
});

describe("a recording that begins with rappels", () => {
  const rappels: Step[] = [
    ["R1", 50, -25],
    ["rest", 300, 0],
    ["R2", 50, -25],
    ["rest", 300, 0],
  ];

  test("takes a planned height alone as the depth of a canyon", () => {
    expect(calculateFinalFigures(rappels, { plannedHeightM: 130 })).toMatchObject({
      toTop: UNKNOWN,
      toBase: { timeMs: 160_000, heightM: 80, count: 3 },
    });
  });

  test("measures the planned route from the bottom of the rappels", () => {
    const { toTop } = calculateFinalFigures([...rappels, ["P1", 200, 20]], {
      plannedHeightM: 50,
      plannedPitches: 2,
    });
    expect(toTop.heightM).toBe(30);
  });
});
