import { climbBy, descendBy, repeatSteps, restFor, trackSteps } from "../support/trackSteps";

test("a tangle shorter than an anchor rest is a rest segment inside the rappel", () => {
  const driver = trackSteps([descendBy(10), restFor(149), descendBy(10), restFor(31)]);

  expect(driver.formatFinalSegments()).toEqual([
    "0-20 rappel rappel 1",
    "20-169 rest rappel 1",
    "169-189 rappel rappel 1",
    "189-220 rest",
  ]);
});

test("an anchor rest ends the rappel", () => {
  expect(
    trackSteps([descendBy(10), restFor(150), descendBy(20), restFor(60)]).getRappelHeights(),
  ).toEqual([10, 20]);
});

test("a pitch ends the rappel before it", () => {
  const driver = trackSteps([descendBy(30), restFor(30), climbBy(20), restFor(60)]);

  expect(driver.formatFinalSegments()).toEqual([
    "0-60 rappel rappel 1",
    "60-90 rest",
    "90-290 climb pitch 1",
    "290-350 rest",
  ]);
});

test.each([5, 10])("re-ascending %d m in mid-rappel keeps the rappel and its origin", (ascentM) => {
  const driver = trackSteps([
    descendBy(20),
    restFor(60),
    climbBy(ascentM),
    restFor(60),
    descendBy(ascentM + 10),
    restFor(60),
  ]);

  expect(driver.getRappelHeights()).toEqual([30]);
  expect(driver.getPitchHeights()).toEqual([]);
  expect(driver.getGauge().ropeOutM).toBe(30);
});

test("a rappel at 3 m/s keeps its times and its height", () => {
  const driver = trackSteps([restFor(60), descendBy(30, 3), restFor(60)]);

  expect(driver.formatFinalSegments()).toEqual([
    "0-60 rest",
    "60-70 rappel rappel 1",
    "70-130 rest",
  ]);
  expect(driver.getRappelHeights()).toEqual([30]);
});

test("a descent in steps of one metre is one rappel", () => {
  expect(
    trackSteps([restFor(60), ...repeatSteps(20, descendBy(1), restFor(40))]).getRappelHeights(),
  ).toHaveLength(1);
});

test("sitting down a minute before a rappel is not its start", () => {
  const driver = trackSteps([restFor(58), [2, -0.8], restFor(60), descendBy(20), restFor(60)]);

  expect(driver.formatFinalSegments()).toEqual([
    "0-120 rest",
    "120-160 rappel rappel 1",
    "160-220 rest",
  ]);
});
