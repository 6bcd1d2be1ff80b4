import { forecastFinish } from "@/features/tracking/figures/sunset";

const HOUR_MS = 3_600_000;
const QUITO = { lat: -0.18, lon: -78.47 };
const LONDON = { lat: 51.51, lon: -0.13 };
const REYKJAVIK = { lat: 64.15, lon: -21.94 };
const TROMSO = { lat: 69.65, lon: 18.96 };

function forecastAt(now: string, hoursLeft: number | null, position: typeof LONDON | null) {
  const forecast = forecastFinish(Date.parse(now), hoursLeft && hoursLeft * HOUR_MS, position);
  const sunset =
    forecast.sunsetEpochMs && new Date(forecast.sunsetEpochMs).toISOString().slice(0, 16);
  return { ...forecast, sunset };
}

test.each([
  ["the equator", QUITO, "2026-06-21T23:19"],
  ["51° north", LONDON, "2026-06-21T20:21"],
  ["64° north, after midnight", REYKJAVIK, "2026-06-22T00:04"],
])("finds the midsummer sunset at %s", (_name, position, expectedUtc) => {
  expect(forecastAt("2026-06-21T15:00Z", 1, position).sunset).toBe(expectedUtc);
});

test.each([
  ["an afternoon finish", "2026-06-21T12:00Z", 4, false],
  ["an evening finish", "2026-06-21T12:00Z", 9, true],
  ["a finish past midnight", "2026-06-21T19:00Z", 7, true],
  ["a descent still under way past midnight", "2026-06-22T00:30Z", 1, true],
  ["a start before dawn", "2026-06-22T02:00Z", 10, false],
])("compares %s with the sunset", (_name, now, hoursLeft, expected) => {
  expect(forecastAt(now, hoursLeft, LONDON).isAfterSunset).toBe(expected);
});

test("a finish just before midnight is before a sunset just after it", () => {
  expect(forecastAt("2026-06-21T22:50Z", 1, REYKJAVIK).isAfterSunset).toBe(false);
});

test.each([
  ["polar day", "2026-06-21T12:00Z"],
  ["polar night", "2026-12-21T12:00Z"],
])("there is no sunset in %s", (_name, now) => {
  expect(forecastAt(now, 4, TROMSO)).toMatchObject({ sunsetEpochMs: null, isAfterSunset: null });
});

test("the finish time needs no position", () => {
  expect(forecastFinish(1000, 500, null)).toEqual({
    finishEpochMs: 1500,
    sunsetEpochMs: null,
    isAfterSunset: null,
  });
});

test("the sunset needs no plan", () => {
  expect(forecastAt("2026-06-21T12:00Z", null, LONDON)).toMatchObject({
    finishEpochMs: null,
    sunset: "2026-06-21T20:21",
    isAfterSunset: null,
  });
});

test("there is no finish time once the party is down", () => {
  expect(forecastAt("2026-06-21T22:00Z", 0, LONDON)).toMatchObject({
    finishEpochMs: null,
    isAfterSunset: null,
  });
});
