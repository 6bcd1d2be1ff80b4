import {
  climbBy,
  createTraceDriver,
  descendBy,
  repeatSteps,
  restFor,
  trackSteps,
} from "../support/trackSteps";

// The median delays each height by 2 s, so 25 m at 0.1 m/s is measured at 252 s.

describe("on a pitch with a 60 m rope and a 5 m margin", () => {
  test("the warning sounds at 25 m and repeats once, 15 s later", () => {
    expect(trackSteps([climbBy(25.5), restFor(600)]).getEvents("ropeWarning")).toMatchObject([
      { second: 252, limit: "halfRope", remainingM: 5 },
      { second: 267, limit: "halfRope", remainingM: 4.5 },
    ]);
  });

  test("nothing sounds below 25 m", () => {
    expect(trackSteps([climbBy(24.9), restFor(600)]).getEvents("ropeWarning")).toEqual([]);
  });

  test("drift across the threshold at a belay is silent", () => {
    expect(trackSteps([climbBy(24.8), [3600, 8]]).getEvents("ropeWarning")).toEqual([]);
  });

  test("each later repeat needs 2 m more progress", () => {
    expect(
      trackSteps([climbBy(32)], { routeType: "sport" }).getEventSeconds("ropeWarning"),
    ).toEqual([252, 267, 287, 307]);
  });

  test("a sport route keeps warning past half rope", () => {
    expect(trackSteps([climbBy(40)], { routeType: "sport" }).getGauge().warning).toEqual({
      limit: "halfRope",
      remainingM: 0,
    });
  });

  test("a multi-pitch route is silent from half rope to 55 m, then warns of the rope end", () => {
    const warnings = trackSteps([climbBy(56)]).getEvents("ropeWarning");

    expect(warnings.filter(({ second }) => second > 302)).toMatchObject([
      { second: 552, limit: "ropeEnd", remainingM: 5 },
    ]);
  });

  test("a pressure spike of 8 m at 20 m is silent", () => {
    expect(
      trackSteps([climbBy(20), [1, 8], restFor(3), [1, -8], climbBy(2)]).getEvents("ropeWarning"),
    ).toEqual([]);
  });

  test("slow aid climbing is warned with over 4 m to go", () => {
    const driver = trackSteps(repeatSteps(40, [10, 0.75], restFor(110)));

    expect(driver.getEvents("ropeWarning")[0].remainingM).toBeGreaterThan(4);
  });

  test("a steady 30 m an hour, which is close to a weather front, is warned with over 2.5 m to go", () => {
    expect(trackSteps([[3600, 30]]).getEvents("ropeWarning")[0].remainingM).toBeGreaterThan(2.5);
  });

  test("the first warning states the same length as the gauge", () => {
    const driver = createTraceDriver([climbBy(27, 0.3)]).playUntil(86);

    expect(driver.getEvents("ropeWarning")).toMatchObject([driver.getGauge().warning]);
  });
});

describe("on a rappel", () => {
  const getWarnings = (speedMps, config = {}) =>
    trackSteps([restFor(100), descendBy(60, speedMps)], config).getEvents("ropeWarning");

  test("a doubled rope at 0.4 m/s warns 3 s before it measures 25 m", () => {
    expect(getWarnings(0.4)[0]).toMatchObject({ second: 162, limit: "ropeEnd" });
  });

  test("full-length rigging warns 3 s before it measures 55 m", () => {
    expect(getWarnings(0.4, { rappelRigging: "fullLength" })[0]).toMatchObject({
      second: 237,
      limit: "ropeEnd",
    });
  });

  test("at 2 m/s the warning leads by no more than 2.5 m", () => {
    expect(getWarnings(2)[0].second).toBe(114);
  });

  test("a first warning at 2 m/s states the rope that is left", () => {
    expect(getWarnings(2)[0].remainingM).toBe(3.5);
  });

  test("descending again after a re-ascent warns again at the margin", () => {
    const driver = trackSteps([
      descendBy(28, 0.2),
      restFor(30),
      climbBy(10),
      restFor(30),
      descendBy(8, 0.2),
    ]);

    expect(driver.getEvents("ropeWarning").at(-1)).toMatchObject({ second: 335, remainingM: 4.8 });
  });

  test("no rope is left past the end", () => {
    expect(getWarnings(0.4)[1].remainingM).toBe(0);
  });

  test("repeats end 10 m past the end of the rope, as on a walk-off", () => {
    expect(getWarnings(0.2).map(({ second }) => second)).toEqual([224, 239, 254, 269, 284, 299]);
  });

  test("a tangle shorter than an anchor rest does not delay the warning", () => {
    const driver = trackSteps([descendBy(20, 0.4), restFor(120), descendBy(8, 0.4)]);

    expect(driver.getEventSeconds("ropeWarning")).toEqual([182]);
  });
});

describe("changes during a recording", () => {
  test.each([
    [{ ropeLengthM: 50 }, 202],
    [{ ropeWarnMarginM: 10 }, 202],
    [{ slopeDeg: 30 }, 127],
  ])("%j moves the warning of the open pitch to %d s", (changes, expectedSecond) => {
    const driver = createTraceDriver([climbBy(30)]).playUntil(100);

    driver.tracker.updateRopeSetup(changes);

    expect(driver.playUntil().getEventSeconds("ropeWarning")[0]).toBe(expectedSecond);
  });

  test("correcting the slope after an early warning keeps the warning at 25 m", () => {
    const driver = createTraceDriver([climbBy(26)], { slopeDeg: 30 }).playUntil(149);

    driver.tracker.updateRopeSetup({ slopeDeg: 90 });

    expect(driver.playUntil().getEventSeconds("ropeWarning")).toEqual([127, 142, 252]);
  });

  test("a change of rigging applies before the next sample", () => {
    const driver = trackSteps([descendBy(28)]);

    driver.tracker.updateRopeSetup({ rappelRigging: "fullLength" });

    expect(driver.getGauge()).toMatchObject({ usableLengthM: 60, warning: null });
  });

  test("a mute silences this pitch and ends with it", () => {
    const driver = createTraceDriver([climbBy(26), restFor(340), climbBy(26)]).playUntil(100);

    driver.tracker.setWarningsMuted(true);

    expect(driver.playUntil().getEventSeconds("ropeWarning")).toEqual([852]);
  });

  test("unmuting inside a warning zone sounds the warning", () => {
    const driver = createTraceDriver([climbBy(28), restFor(100)]).playUntil(100);
    driver.tracker.setWarningsMuted(true);

    driver.playUntil(350).tracker.setWarningsMuted(false);

    expect(driver.playUntil().getEventSeconds("ropeWarning")).toEqual([351]);
  });
});
