import { climbBy, createTraceDriver, descendBy, restFor } from "./support/trackSteps";

test("moving 4 m while paused is reported once", () => {
  const driver = createTraceDriver([restFor(60), climbBy(30)])
    .playUntil(30)
    .pauseUntil(360);

  expect(driver.getEventSeconds("movedWhilePaused")).toEqual([102]);
});

test("each pause reports its own movement", () => {
  const driver = createTraceDriver([descendBy(60)])
    .pauseUntil(40)
    .playUntil(60)
    .pauseUntil(100);

  expect(driver.getEvents("movedWhilePaused")).toHaveLength(2);
});

test("moving 3.5 m while paused is not reported", () => {
  const driver = createTraceDriver([restFor(60), climbBy(3.5), restFor(60)])
    .playUntil(30)
    .pauseUntil(155);

  expect(driver.getEvents("movedWhilePaused")).toEqual([]);
});

test("a pressure spike while paused is not reported", () => {
  const driver = createTraceDriver([restFor(60), [1, 7], restFor(3), [1, -7], restFor(60)])
    .playUntil(30)
    .pauseUntil(125);

  expect(driver.getEvents("movedWhilePaused")).toEqual([]);
});
