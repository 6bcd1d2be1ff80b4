import { EXAMPLE_REPORT } from "@/features/voice/exampleReport";
import { composeStatus } from "@/features/voice/statusSentences";

const UNKNOWN_ESTIMATE = { timeMs: null, heightM: null, distanceM: null, count: null };

function composeItems(voiceItems, { units = "metric", climb, figures, rope, forecast } = {}) {
  const report = {
    climb: { ...EXAMPLE_REPORT.climb, ...climb },
    figures: { ...EXAMPLE_REPORT.figures, ...figures },
    rope: { ...EXAMPLE_REPORT.rope, ...rope },
    forecast: { ...EXAMPLE_REPORT.forecast, ...forecast },
  };
  return composeStatus(report, { voiceItems, units });
}

test.each([
  ["state", "metric", "Pitch 3, climbing."],
  ["height", "metric", "118 metres above start."],
  ["height", "imperial", "387 feet above start."],
  ["ropeOut", "metric", "21 metres of rope out."],
  ["ropeOut", "imperial", "69 feet of rope out."],
  ["totalDistance", "metric", "120 metres climbed."],
  ["totalDistance", "imperial", "394 feet climbed."],
  ["elapsedTime", "metric", "1 hour 43 minutes elapsed."],
  [
    "remaining",
    "metric",
    "To the top: 139 metres, 3 more pitches, about 53 minutes. Back down: 259 metres, 9 rappels, about 50 minutes.",
  ],
  [
    "remaining",
    "imperial",
    "To the top: 456 feet, 3 more pitches, about 53 minutes. Back down: 850 feet, 9 rappels, about 50 minutes.",
  ],
  ["finishTime", "metric", "Down by about 14:10. Sunset at 16:52."],
  ["averageSpeed", "metric", "Average speed 2.6 metres per minute."],
  ["averageSpeed", "imperial", "Average speed 8.5 feet per minute."],
  ["calories", "metric", "501 calories."],
])("the %s item in %s units says %s", (item, units, expected) => {
  expect(composeItems([item], { units })).toBe(expected);
});

test.each([
  [{ state: "rest" }, "Pitch 3, resting."],
  [{ state: "rappel", pitchNo: null, rappelNo: 2 }, "Rappel 2, descending."],
  [{ state: "rest", pitchNo: null, rappelNo: 2 }, "Rappel 2, resting."],
  [{ state: "rest", pitchNo: null }, "Resting."],
])("the state %o says %s", (figures, expected) => {
  expect(composeItems(["state"], { figures })).toBe(expected);
});

test("a paused recording says so, whichever items are chosen", () => {
  expect(composeItems(["height"], { climb: { status: "paused" } })).toBe(
    "Paused. 118 metres above start.",
  );
});

test("a paused recording omits the rope out, which it no longer measures", () => {
  expect(composeItems(["ropeOut"], { climb: { status: "paused" } })).toBe("Paused.");
});

test("rope out that rounds to zero is omitted", () => {
  expect(composeItems(["state", "ropeOut"], { rope: { ropeOutM: 0.3 } })).toBe(
    "Pitch 3, climbing.",
  );
});

test.each([
  [-12.2, "12 metres below start."],
  [-0.3, "At start height."],
])("a height of %d m says %s", (heightM, expected) => {
  expect(composeItems(["height"], { figures: { heightM } })).toBe(expected);
});

test("the total distance includes the descent once there is one", () => {
  expect(composeItems(["totalDistance"], { figures: { descentDistanceM: 55 } })).toBe(
    "120 metres climbed. 55 metres rappelled.",
  );
});

test("at the top, only the way down remains", () => {
  const toTop = { timeMs: 0, heightM: 0, distanceM: 0, count: 0 };

  expect(composeItems(["remaining"], { figures: { toTop } })).toBe(
    "Back down: 259 metres, 9 rappels, about 50 minutes.",
  );
});

test("a finish after sunset is pointed out", () => {
  const forecast = { finishEpochMs: Date.UTC(1970, 0, 1, 17, 30), isAfterSunset: true };

  expect(composeItems(["finishTime"], { forecast })).toBe(
    "Down by about 17:30, after sunset at 16:52.",
  );
});

test("items are spoken in a fixed order", () => {
  expect(composeItems(["calories", "state"])).toBe("Pitch 3, climbing. 501 calories.");
});

test("the state is spoken where every chosen item is unknown", () => {
  const text = composeItems(["ropeOut", "remaining", "finishTime", "averageSpeed"], {
    figures: { toTop: UNKNOWN_ESTIMATE, toBase: UNKNOWN_ESTIMATE, averageSpeedMps: null },
    rope: { kind: null },
    forecast: { finishEpochMs: null, sunsetEpochMs: null, isAfterSunset: null },
  });

  expect(text).toBe("Pitch 3, climbing.");
});
