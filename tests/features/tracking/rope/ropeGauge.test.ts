import { getUsableRopeLength } from "@/features/tracking/rope/usableRopeLength";

import { climbBy, createTraceDriver, descendBy, restFor, trackSteps } from "../support/trackSteps";

test.each([
  ["pitch", "single", "doubled", 30],
  ["pitch", "sport", "fullLength", 30],
  ["pitch", "multi", "doubled", 60],
  ["pitch", "alpine", "doubled", 60],
  ["rappel", "multi", "doubled", 30],
  ["rappel", "sport", "fullLength", 60],
])(
  "a %s on route type %s with %s rigging can use %d m of a 60 m rope",
  (kind, routeType, rappelRigging, expectedM) => {
    expect(getUsableRopeLength(kind, { routeType, rappelRigging, ropeLengthM: 60 })).toBe(
      expectedM,
    );
  },
);

test("rope out is the distance along the route", () => {
  expect(trackSteps([climbBy(30), restFor(60)], { slopeDeg: 60 }).getGauge().ropeOutM).toBe(34.64);
});

test("rope out does not wait for the state badge", () => {
  const state = trackSteps([restFor(60), descendBy(6, 1)]).tracker.getState();

  expect(state).toMatchObject({ activity: "rest", rope: { kind: "rappel", ropeOutM: 4 } });
});

test("a gear stop keeps the gauge and a belay rest resets it", () => {
  const driver = createTraceDriver([climbBy(10), restFor(300)]);

  expect(driver.playUntil(360).getGauge()).toMatchObject({ kind: "pitch", ropeOutM: 10 });
  expect(driver.playUntil(400).getGauge()).toMatchObject({ kind: null, ropeOutM: 0 });
});

describe("beyond the rope length plus 10 m", () => {
  const steps = [climbBy(100, 0.2), restFor(90), climbBy(26, 0.2), restFor(10)];

  test("the gauge turns off, and says so once", () => {
    const driver = createTraceDriver(steps).playUntil(550);

    expect(driver.getEventSeconds("ropeGaugeOff")).toEqual([353]);
    expect(driver.getGauge()).toMatchObject({ isOff: true, warning: null });
  });

  test("a 60 s stop zeroes and unmutes the gauge", () => {
    const driver = createTraceDriver(steps).playUntil(100);
    driver.tracker.setWarningsMuted(true);

    expect(driver.playUntil(560).getGauge()).toMatchObject({
      isOff: false,
      isMuted: false,
      ropeOutM: 0,
    });
  });

  test("the next warning comes 25 m after that stop", () => {
    expect(
      trackSteps(steps)
        .getEventSeconds("ropeWarning")
        .filter((second) => second > 353),
    ).toEqual([717]);
  });
});
