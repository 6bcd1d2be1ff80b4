import {
  climbBy,
  createTraceDriver,
  descendBy,
  formatSegments,
  restFor,
  trackSteps,
} from "../support/trackSteps";

test("a clean 30 m gain is one climb segment of 30.00 m", () => {
  const segments = trackSteps([restFor(60), climbBy(30), restFor(60)]).tracker.getFinalSegments();

  expect(segments[1]).toEqual({
    id: 2,
    type: "climb",
    startT: 60_000,
    endT: 360_000,
    startHeightM: 0,
    endHeightM: 30,
    slopeDeg: null,
    pitchNo: 1,
    rappelNo: null,
    manual: false,
  });
});

test.each([0.05, 0.1, 0.5, 1])("a 30 m gain at %d m/s from Start is 30.00 m", (speedMps) => {
  expect(trackSteps([climbBy(30, speedMps), restFor(5)]).getPitchHeights()).toEqual([30]);
});

test("boundaries are backdated, so a 0.5 m/s rappel loses no time or height", () => {
  const driver = trackSteps([restFor(60), descendBy(30), restFor(60)]);

  expect(driver.formatFinalSegments()).toEqual([
    "0-60 rest",
    "60-120 rappel rappel 1",
    "120-180 rest",
  ]);
  expect(driver.getRappelHeights()).toEqual([30]);
});

test("a stop just before the recording ends is rest", () => {
  expect(trackSteps([climbBy(10), restFor(8)]).formatFinalSegments()).toEqual([
    "0-100 climb pitch 1",
    "100-108 rest",
  ]);
});

test("a stop under 10 s does not split a climb segment", () => {
  expect(trackSteps([climbBy(10), restFor(8), climbBy(10)]).formatFinalSegments()).toEqual([
    "0-208 climb pitch 1",
  ]);
});

test("movement that nets under 4 m has its provisional count withdrawn", () => {
  const driver = createTraceDriver([climbBy(3.5), restFor(365)]);

  expect(formatSegments(driver.playUntil(100).tracker.getState().openSegments)).toEqual([
    "0-35 climb pitch 1",
    "35-100 rest",
  ]);
  expect(formatSegments(driver.playUntil(400).tracker.getState().openSegments)).toEqual([
    "0-400 rest",
  ]);
});

test("a provisional pitch is rest when the recording ends", () => {
  expect(trackSteps([climbBy(3.5)]).formatFinalSegments()).toEqual(["0-35 rest"]);
});

test("a recording without samples has no segments", () => {
  expect(createTraceDriver([]).tracker.getFinalSegments()).toEqual([]);
});

test("segments settle up to the end of a pitch once its belay rest has passed", () => {
  const driver = createTraceDriver([restFor(60), climbBy(30), restFor(300)]);

  expect(driver.playUntil(600).tracker.getState().settledSegments).toEqual([]);
  expect(formatSegments(driver.playUntil(660).tracker.getState().settledSegments)).toEqual([
    "0-60 rest",
    "60-360 climb pitch 1",
  ]);
});
