import { subscribeToButtonPresses } from "@/features/triggers/buttonPresses";
import { createFakeTriggerSource } from "@dev/fakes/fakeTriggerSource";

function classifyEvents(timestampsMs, type = "press") {
  const triggerSource = createFakeTriggerSource();
  const presses = [];
  subscribeToButtonPresses(triggerSource, (press) => presses.push(press));
  for (const timestampMs of timestampsMs) triggerSource.emit({ type, timestampMs });
  return presses;
}

test("one press is reported without waiting for another", () => {
  expect(classifyEvents([1000])).toEqual(["single"]);
});

test("a second press within 500 ms is a double press", () => {
  expect(classifyEvents([1000, 1500])).toEqual(["single", "double"]);
});

test("a second press after 500 ms is another single press", () => {
  expect(classifyEvents([1000, 1501])).toEqual(["single", "single"]);
});

test("a burst of five presses holds one double press", () => {
  expect(classifyEvents([0, 200, 400, 600, 800])).toEqual(["single", "double"]);
});

test("a headset's own double press needs no first press", () => {
  expect(classifyEvents([1000], "doublePress")).toEqual(["double"]);
});
