import {
  climbBy,
  createTraceDriver,
  descendBy,
  formatSegments,
  restFor,
} from "../support/trackSteps";

const PITCH = [restFor(60), climbBy(30), restFor(60)];

test("10 s between two readings is no gap", () => {
  const driver = createTraceDriver([restFor(100)])
    .playUntil(40)
    .dropUntil(50)
    .playUntil();

  expect(driver.formatFinalSegments()).toEqual(["0-100 rest"]);
});

test("no segment covers a dropout of over 10 s", () => {
  const driver = createTraceDriver([restFor(100)])
    .playUntil(40)
    .dropUntil(51)
    .playUntil();

  expect(driver.formatFinalSegments()).toEqual(["0-40 rest", "51-100 rest"]);
});

test("no segment covers a pause, however short", () => {
  const driver = createTraceDriver([restFor(100)])
    .playUntil(40)
    .pauseUntil(43)
    .playUntil();

  expect(driver.formatFinalSegments()).toEqual(["0-40 rest", "43-100 rest"]);
});

test.each(["dropUntil", "pauseUntil"])(
  "a short gap from %s keeps the pitch and its rope origin",
  (gapMethod) => {
    const driver = createTraceDriver(PITCH).playUntil(160)[gapMethod](220).playUntil();

    expect(driver.formatFinalSegments()).toEqual([
      "0-60 rest",
      "60-160 climb pitch 1",
      "220-360 climb pitch 1",
      "360-420 rest",
    ]);
    expect(driver.getGauge().ropeOutM).toBe(30);
  },
);

test("a pitch keeps the height that it gains in a short gap at its end", () => {
  expect(
    createTraceDriver(PITCH).playUntil(300).dropUntil(380).playUntil().getPitchHeights(),
  ).toEqual([30]);
});

test("a gap as long as a belay rest ends the pitch, and its height counts toward nothing", () => {
  const driver = createTraceDriver([
    climbBy(10),
    restFor(30),
    climbBy(30),
    restFor(30),
    climbBy(20),
    restFor(60),
  ]);

  driver.playUntil(120).pauseUntil(440).playUntil();

  expect(driver.getPitchHeights()).toEqual([10, 20]);
});

test("height gained in a pause between pitches counts toward nothing", () => {
  const driver = createTraceDriver([
    restFor(60),
    climbBy(10),
    restFor(30),
    climbBy(20),
    restFor(60),
  ]);

  driver.playUntil(50).pauseUntil(170).playUntil();

  expect(driver.getPitchHeights()).toEqual([20]);
});

test("a lower-off during a pause ends the pitch and logs no rappel", () => {
  const driver = createTraceDriver(
    [climbBy(20), restFor(60), descendBy(20), restFor(60), climbBy(10), restFor(60)],
    { routeType: "sport" },
  );

  driver.playUntil(250).pauseUntil(330).playUntil();

  expect(driver.getPitchHeights()).toEqual([20, 10]);
  expect(driver.getRappelHeights()).toEqual([]);
});

test("a rappel that starts in a short dropout has its origin at the anchor", () => {
  const driver = createTraceDriver([restFor(60), descendBy(30), restFor(60)])
    .playUntil(55)
    .dropUntil(80)
    .playUntil();

  expect(driver.getGauge().ropeOutM).toBe(30);
});

describe("a rappel that lies wholly in a dropout", () => {
  test("keeps its height when the recording ends at the next sample", () => {
    const driver = createTraceDriver([restFor(60), descendBy(20), restFor(10)]);

    expect(driver.playUntil(55).dropUntil(110).playUntil().getRappelHeights()).toEqual([20]);
  });

  test("keeps its height directly after a mark", () => {
    const driver = createTraceDriver([descendBy(10), restFor(40), descendBy(20), restFor(60)]);

    driver.playUntil(55).tracker.markPitch();

    expect(driver.dropUntil(110).playUntil().getRappelHeights()).toEqual([10, 20]);
  });

  test("is announced as a rappel directly after a pitch", () => {
    const driver = createTraceDriver([climbBy(20), descendBy(20), restFor(60)]);

    driver.playUntil(199).dropUntil(250).playUntil();

    expect(driver.getEvents("rappelConfirmed")).toMatchObject([{ rappelNo: 1, second: 251 }]);
  });
});

test("dropouts in a long rest do not accumulate open segments", () => {
  const driver = createTraceDriver([restFor(3600)]);

  for (let second = 0; second < 3600; second += 30) driver.dropUntil(second).playUntil(second + 10);

  expect(formatSegments(driver.tracker.getState().openSegments)).toEqual(["3570-3580 rest"]);
});
