import { DEFAULT_DETECTION_SETTINGS, STYLE_PRESETS } from "@/features/tracking/stylePresets";

import { climbBy, repeatSteps, restFor, trackSteps } from "../support/trackSteps";

test("a gear stop is a rest segment inside the pitch", () => {
  const driver = trackSteps([climbBy(10), restFor(180), climbBy(10), restFor(60)]);

  expect(driver.formatFinalSegments()).toEqual([
    "0-100 climb pitch 1",
    "100-280 rest pitch 1",
    "280-380 climb pitch 1",
    "380-440 rest",
  ]);
});

describe.each([
  ["slow", 360],
  ["normal", 270],
  ["fast", 150],
])("with the %s preset", (presetName, belayRestS) => {
  const detectionSettings = { ...DEFAULT_DETECTION_SETTINGS, ...STYLE_PRESETS[presetName] };
  const trackRest = (restS) =>
    trackSteps([climbBy(10), restFor(restS), climbBy(20), restFor(60)], { detectionSettings });

  test(`a rest of ${belayRestS} s ends the pitch`, () => {
    expect(trackRest(belayRestS).getPitchHeights()).toEqual([10, 20]);
  });

  test("a rest one second shorter does not", () => {
    expect(trackRest(belayRestS - 1).getPitchHeights()).toEqual([30]);
  });
});

test.each([
  ["alpine", [10, 20]],
  ["single", [30]],
  ["sport", [30]],
])("a stop of an hour on route type %s gives pitches of %j m", (routeType, expectedHeightsM) => {
  const driver = trackSteps([climbBy(10), restFor(3600), climbBy(20), restFor(60)], { routeType });

  expect(driver.getPitchHeights()).toEqual(expectedHeightsM);
});

test("a first move under 4 m belongs to the pitch that it starts", () => {
  expect(
    trackSteps([climbBy(2), restFor(120), climbBy(28), restFor(60)]).getPitchHeights(),
  ).toEqual([30]);
});

test("slow progress during a stop counts toward the pitch", () => {
  expect(
    trackSteps([climbBy(10), [200, 0.8], climbBy(19.2), restFor(60)]).getPitchHeights(),
  ).toEqual([30]);
});

test("drift of 8 m an hour at a belay adds to no pitch", () => {
  const driver = trackSteps([climbBy(10), [3600, 8], climbBy(12), restFor(60)]);

  expect(driver.getPitchHeights().map(Math.round)).toEqual([10, 12]);
});

test("sitting down and standing up does not interrupt a belay rest", () => {
  const belay = repeatSteps(4, restFor(60), [2, -0.8], restFor(60), [2, 0.8]);

  expect(
    trackSteps([climbBy(10), ...belay, restFor(300), climbBy(20), restFor(60)]).getPitchHeights(),
  ).toEqual([10, 20]);
});

test("aid climbing of 0.75 m every two minutes is one pitch", () => {
  expect(trackSteps(repeatSteps(40, [10, 0.75], restFor(110))).getPitchHeights()).toEqual([30]);
});

test("a steady 30 m an hour is one pitch, less its last metre or two", () => {
  const heightsM = trackSteps([restFor(60), [3600, 30], restFor(600)]).getPitchHeights();

  expect(heightsM).toHaveLength(1);
  expect(heightsM[0]).toBeGreaterThan(28.5);
});

describe("countPitchAfterEveryRest", () => {
  const detectionSettings = { ...DEFAULT_DETECTION_SETTINGS, countPitchAfterEveryRest: true };
  const steps = [climbBy(10), restFor(60), climbBy(20), restFor(60)];

  test("numbers each climb segment after a rest as a new pitch", () => {
    expect(trackSteps(steps, { detectionSettings }).getPitchHeights()).toEqual([10, 20]);
  });

  test("does not reset the rope gauge", () => {
    expect(trackSteps(steps, { detectionSettings }).getGauge().ropeOutM).toBe(30);
  });
});
