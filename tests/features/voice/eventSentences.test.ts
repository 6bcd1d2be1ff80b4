import { describeTrackingEvent } from "@/features/voice/eventSentences";

test.each([
  ["halfRope", 5, "metric", "5 metres to half rope"],
  ["halfRope", 5, "imperial", "16 feet to half rope"],
  ["halfRope", 0.8, "metric", "Half rope"],
  ["halfRope", 0, "metric", "Past half rope"],
  ["ropeEnd", 5, "metric", "About 5 metres of rope left"],
  ["ropeEnd", 1.97, "metric", "About 1 metre of rope left"],
  ["ropeEnd", 0.5, "imperial", "About 1 foot of rope left"],
  ["ropeEnd", 0.8, "metric", "End of rope"],
])("a %s warning with %d m left in %s units says %s", (limit, remainingM, units, expected) => {
  expect(describeTrackingEvent({ type: "ropeWarning", limit, remainingM }, units)).toBe(expected);
});

test.each([
  [5.4, "metric", "If you haven't re-rigged, about 5 metres of rope left"],
  [5.4, "imperial", "If you haven't re-rigged, about 17 feet of rope left"],
  [0, "metric", "If you haven't re-rigged, end of rope"],
])("a caution with %d m left in %s units says %s", (remainingM, units, expected) => {
  expect(describeTrackingEvent({ type: "ropeCaution", remainingM }, units)).toBe(expected);
});

test.each([
  [{ type: "pitchConfirmed", pitchNo: 4 }, "Pitch 4"],
  [{ type: "rappelConfirmed", rappelNo: 2 }, "Rappel 2"],
  [{ type: "movedWhilePaused" }, "Recording is paused"],
  [{ type: "ropeGaugeOff" }, "Past the rope's length. The rope gauge is off until your next stop"],
])("%o says %s", (event, expected) => {
  expect(describeTrackingEvent(event, "metric")).toBe(expected);
});
