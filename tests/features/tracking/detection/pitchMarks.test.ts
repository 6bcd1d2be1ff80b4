import {
  climbBy,
  createTraceDriver,
  descendBy,
  fallBy,
  restFor,
  trackSteps,
} from "../support/trackSteps";

const SHORT_BELAY = [climbBy(10), restFor(60), climbBy(20), restFor(60)];

function markAt(second, steps, config = {}) {
  const driver = createTraceDriver(steps, config).playUntil(second);
  driver.tracker.markPitch();
  return driver;
}

test.each([106, 150])("a mark at %d s ends the pitch where the climbing stopped", (second) => {
  expect(markAt(second, SHORT_BELAY).playUntil().formatFinalSegments()).toEqual([
    "0-100 climb pitch 1",
    "100-160 rest",
    "160-360 climb pitch 2",
    "360-420 rest",
  ]);
});

test("a mark zeroes the gauge at once", () => {
  expect(markAt(80, SHORT_BELAY).getGauge()).toMatchObject({ kind: null, ropeOutM: 0 });
});

test("a mark returns the time of the last sample", () => {
  expect(createTraceDriver(SHORT_BELAY).playUntil(80).tracker.markPitch()).toBe(80_000);
});

test("a mark during a movement splits it without losing height", () => {
  expect(
    markAt(102, [climbBy(30), restFor(60)])
      .playUntil()
      .getPitchHeights(),
  ).toEqual([10, 20]);
});

test("a mark ends a pitch on a sport route", () => {
  expect(markAt(150, SHORT_BELAY, { routeType: "sport" }).playUntil().getPitchHeights()).toEqual([
    10, 20,
  ]);
});

test("a mark ends a rappel", () => {
  expect(
    markAt(60, [descendBy(10), restFor(60), descendBy(20), restFor(60)])
      .playUntil()
      .getRappelHeights(),
  ).toEqual([10, 20]);
});

test("a mark after a fall ends the pitch at the current height", () => {
  expect(markAt(200, [climbBy(15), fallBy(5), restFor(60)]).getPitchHeights()).toEqual([10]);
});

test("undoing a mark joins the pitch again, later samples included", () => {
  const driver = markAt(150, SHORT_BELAY).playUntil();

  driver.tracker.undoPitchMark();

  expect(driver.getPitchHeights()).toEqual([30]);
  expect(driver.getGauge().ropeOutM).toBe(30);
});

test("undoing without a mark changes nothing", () => {
  const driver = trackSteps(SHORT_BELAY);

  driver.tracker.undoPitchMark();

  expect(driver.getPitchHeights()).toEqual([30]);
});
