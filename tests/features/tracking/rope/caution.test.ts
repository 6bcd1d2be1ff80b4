import {
  climbBy,
  createTraceDriver,
  descendBy,
  repeatSteps,
  restFor,
  trackSteps,
} from "../support/trackSteps";

test("a rappel after a long tangle gets one caution at the threshold of the earlier origin", () => {
  const driver = trackSteps([descendBy(16, 0.4), restFor(400), descendBy(20, 0.4), restFor(60)]);

  expect(driver.getEvents("ropeCaution")).toMatchObject([
    { second: 462, remainingM: expect.closeTo(4.8, 1) },
  ]);
});

test("an accidental mark in mid-rappel keeps the caution", () => {
  const driver = createTraceDriver([descendBy(28, 0.4)]).playUntil(30);

  driver.tracker.markPitch();

  expect(driver.playUntil().getEventSeconds("ropeCaution")).toEqual([62]);
});

test("the earlier origin survives two long tangles", () => {
  const driver = trackSteps([
    descendBy(8, 0.4),
    restFor(400),
    descendBy(8, 0.4),
    restFor(400),
    descendBy(12, 0.4),
  ]);

  expect(driver.getEventSeconds("ropeCaution")).toEqual([862]);
});

test("a caution does not delay the warning of the new rappel", () => {
  const driver = trackSteps([descendBy(4.8, 0.4), restFor(388), descendBy(28, 0.4)]);

  expect(driver.getEventSeconds("ropeCaution")).toEqual([450]);
  expect(driver.getEventSeconds("ropeWarning")).toEqual([462]);
});

test("there is no caution after a rappel that reached its warning", () => {
  expect(trackSteps([descendBy(27), restFor(400), descendBy(20)]).getEvents("ropeCaution")).toEqual(
    [],
  );
});

test("there is no caution after a pitch in between", () => {
  const driver = trackSteps(repeatSteps(2, climbBy(20), restFor(60), descendBy(20), restFor(400)), {
    routeType: "sport",
  });

  expect(driver.getEvents("ropeCaution")).toEqual([]);
});
