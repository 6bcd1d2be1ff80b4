import { createReferencePlan } from "@/features/tracking/figures/referencePlan";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import { buildSegmentedRecord, TWO_PITCH_DAY, type Step } from "../buildSegmentedRecord";
import { calculateFinalFigures } from "./calculateFinalFigures";

function buildPlan(steps: readonly Step[]) {
  return createReferencePlan(createClimbTimeline(buildSegmentedRecord(steps)));
}

describe("time to finish", () => {
  test("is unknown during the first pitch", () => {
    const figures = calculateFinalFigures([["P1", 100, 10]], {
      plannedPitches: 3,
      plannedHeightM: 90,
    });
    expect(figures.timeToFinishMs).toBeNull();
  });

  test("is unknown at the first belay, whose length isn't known yet", () => {
    const figures = calculateFinalFigures(
      [
        ["P1", 300, 30],
        ["rest", 300, 0],
      ],
      { plannedPitches: 3 },
    );
    expect(figures.timeToFinishMs).toBeNull();
  });

  test("is the moving time in a walk-off", () => {
    const figures = calculateFinalFigures(
      [
        ["P1", 3000, 300],
        ["R1", 500, -100],
      ],
      { plannedPitches: 1 },
    );
    expect(figures.timeToFinishMs).toBe(1_000_000);
  });

  test("includes the belays and a default time for each rappel", () => {
    const figures = calculateFinalFigures(
      [
        ["P1", 300, 30],
        ["rest", 900, 0],
        ["P2", 200, 20],
      ],
      { plannedPitches: 3, plannedHeightM: 90 },
    );
    // 1000 s of pitch 2, 1200 s of pitch 3 and three rappels of 600 s.
    expect(figures.timeToFinishMs).toBe(4_000_000);
  });

  test("uses the measured time per rappel from the second rappel on", () => {
    const figures = calculateFinalFigures(
      [
        ["P1", 900, 90],
        ["R1", 60, -30],
        ["rest", 240, 0],
        ["R2", 60, -30],
        ["rest", 40, 0],
      ],
      { plannedHeightM: 90 },
    );
    // 200 s of this anchor and one rappel of 300 s.
    expect(figures.timeToFinishMs).toBe(500_000);
  });

  test("is unknown after a rappel to the start of the route", () => {
    expect(
      calculateFinalFigures([["R1", 60, -25]], { plannedPitches: 2 }).timeToFinishMs,
    ).toBeNull();
  });

  test("keeps the pitches left through a 2 m move down at a belay", () => {
    const figures = calculateFinalFigures(
      [
        ["P1", 300, 30],
        ["rest", 900, 0],
        ["P2", 300, 30],
        ["rest", 890, 0],
        ["R1", 10, -2],
      ],
      { plannedPitches: 3, plannedHeightM: 90 },
    );
    expect(figures.timeToFinishMs).toBe(3_000_000);
  });

  test("is zero back at the base", () => {
    expect(calculateFinalFigures(TWO_PITCH_DAY, { plannedPitches: 2 }).timeToFinishMs).toBe(0);
  });

  test("counts each lower-off of a sport day once", () => {
    const figures = calculateFinalFigures(
      [
        ["P1", 200, 20],
        ["R1", 40, -20],
        ["rest", 760, 0],
        ["P2", 100, 10],
      ],
      { routeType: "sport", plannedPitches: 3 },
    );
    expect(figures.timeToFinishMs).toBe(1_900_000);
  });
});

describe("a reference plan", () => {
  const plan = buildPlan(TWO_PITCH_DAY);

  test("copies each pitch and rappel with the rest that follows it", () => {
    expect(JSON.parse(JSON.stringify(plan))).toEqual({
      name: "Test route",
      pitches: [
        { heightM: 30, distanceM: 30, cycleTimeMs: 1_000_000 },
        { heightM: 20, distanceM: 20, cycleTimeMs: 500_000 },
      ],
      rappels: [
        { heightM: 25, distanceM: 25, cycleTimeMs: 350_000 },
        { heightM: 25, distanceM: 25, cycleTimeMs: 50_000 },
      ],
    });
  });

  test("gives the recorded time to finish before the first move", () => {
    expect(calculateFinalFigures([["rest", 10, 0]], {}, plan).timeToFinishMs).toBe(1_900_000);
  });

  test("gives the recorded length of the open pitch", () => {
    expect(calculateFinalFigures([["P1", 50, 5]], {}, plan).referencePitchDistanceM).toBe(30);
  });

  test("gives the recorded length of the next pitch at a belay", () => {
    const figures = calculateFinalFigures(
      [
        ["P1", 300, 30],
        ["rest", 300, 0],
      ],
      {},
      plan,
    );
    expect(figures.referencePitchDistanceM).toBe(20);
  });

  test("gives the recorded pitches that remain", () => {
    expect(calculateFinalFigures([["P1", 50, 5]], {}, plan).toTop).toMatchObject({
      heightM: 45,
      count: 1,
    });
  });

  test("is scaled by today's pace", () => {
    const figures = calculateFinalFigures(
      [
        ["P1", 800, 30],
        ["rest", 1200, 0],
        ["P2", 100, 5],
      ],
      {},
      plan,
    );
    // Pitch 2 takes twice its recorded 500 s, of which 100 s have passed. The rappels take 400 s.
    expect(figures.timeToFinishMs).toBe(1_300_000);
  });

  test("of a canyon gives the descent that remains", () => {
    const canyonPlan = buildPlan([
      ["R1", 60, -20],
      ["rest", 300, 0],
      ["R2", 60, -15],
    ]);
    const figures = calculateFinalFigures([["R1", 30, -10]], {}, canyonPlan);
    expect(figures).toMatchObject({ toBase: { heightM: 25, count: 2 }, timeToFinishMs: 390_000 });
  });
});
