import {
  climbBy,
  descendBy,
  fallBy,
  repeatSteps,
  restFor,
  trackSteps,
} from "../support/trackSteps";

test("a drop under 8 m is a rest segment inside the pitch", () => {
  const driver = trackSteps([climbBy(20), fallBy(7), restFor(58), climbBy(17), restFor(60)]);

  expect(driver.tracker.getFinalSegments().map(({ type, pitchNo }) => [type, pitchNo])).toEqual([
    ["climb", 1],
    ["rest", 1],
    ["climb", 1],
    ["rest", null],
  ]);
});

test("re-climbed metres count once", () => {
  const driver = trackSteps([
    climbBy(20),
    ...repeatSteps(3, fallBy(5), restFor(60), climbBy(5)),
    climbBy(10),
    restFor(60),
  ]);

  expect(driver.getPitchHeights()).toEqual([30]);
});

test("a descent of 8 m is a rappel", () => {
  expect(
    trackSteps([climbBy(30), restFor(60), descendBy(8), restFor(60)]).getRappelHeights(),
  ).toEqual([8]);
});

test("a shorter descent to within 2.5 m of the base is a rappel", () => {
  expect(
    trackSteps([climbBy(8), restFor(60), descendBy(6), restFor(60)]).getRappelHeights(),
  ).toEqual([6]);
});

test("laps without a stop are separate pitches and lower-offs", () => {
  const driver = trackSteps(repeatSteps(3, climbBy(6, 0.2), descendBy(6, 0.2)), {
    routeType: "sport",
  });

  expect(driver.getPitchHeights().map(Math.round)).toEqual([6, 6, 6]);
  expect(driver.getRappelHeights()).toHaveLength(3);
});

test("a lower-off reaches the base although the weather has moved it by 4 m", () => {
  const driver = trackSteps(
    [climbBy(20), [1800, 4], descendBy(20), restFor(120), climbBy(15), restFor(60)],
    { routeType: "sport" },
  );

  expect(driver.getPitchHeights().map(Math.round)).toEqual([20, 15]);
});

describe("after a descent of 10 m that stays above the base", () => {
  const trackRest = (restS) =>
    trackSteps([climbBy(20), restFor(30), descendBy(10), restFor(restS), climbBy(20), restFor(60)]);

  test.each([30, 269])(
    "climbing on after %d s makes it a fall, with the same rope origin",
    (restS) => {
      const driver = trackRest(restS);

      expect(driver.getPitchHeights()).toEqual([30]);
      expect(driver.getRappelHeights()).toEqual([]);
      expect(driver.getGauge().ropeOutM).toBe(30);
    },
  );

  test("climbing on after a belay rest is a new pitch", () => {
    const driver = trackRest(270);

    expect(driver.getPitchHeights()).toEqual([20, 20]);
    expect(driver.getRappelHeights()).toEqual([10]);
  });
});
