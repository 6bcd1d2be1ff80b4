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

  expect(driver.getEvents("ropeCaution")).toMatchObject([{ second: 462, remainingM: 4.8 }]);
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

test.each([
  ["before", 60, 200],
  ["after", 200, 60],
])("a 5 m re-ascent %s a long tangle keeps the caution", (_, firstRestS, secondRestS) => {
  const driver = trackSteps([
    descendBy(20),
    restFor(firstRestS),
    climbBy(5),
    restFor(secondRestS),
    descendBy(15),
  ]);

  expect(driver.getEventSeconds("ropeCaution")).toEqual([369]);
});

test("a long tangle 7 m below the top of a pitch keeps the caution", () => {
  const driver = trackSteps([climbBy(40), restFor(60), descendBy(7), restFor(300), descendBy(23)]);

  expect(driver.getEventSeconds("ropeCaution")).toEqual([809]);
});

test("the caution counts the descent during a pause that ended the rappel", () => {
  const driver = createTraceDriver([
    descendBy(10),
    restFor(100),
    descendBy(8),
    restFor(100),
    descendBy(12),
  ]);

  driver.playUntil(40).pauseUntil(230).playUntil();

  expect(driver.getEventSeconds("ropeCaution")).toEqual([249]);
});

test("there is no caution for an origin that the rope cannot reach from", () => {
  const driver = createTraceDriver([
    descendBy(10),
    restFor(100),
    descendBy(50),
    restFor(100),
    descendBy(12),
  ]);

  driver.playUntil(40).pauseUntil(300).playUntil();

  expect(driver.getEvents("ropeCaution")).toEqual([]);
});
