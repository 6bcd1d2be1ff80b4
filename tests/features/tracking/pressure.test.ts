import { calculateHeight, calculateStartPressure } from "@/features/tracking/pressure";

test("a pressure drop from 1000 to 990 hPa is a gain of 84.70 m", () => {
  expect(calculateHeight(990, 1000)).toBeCloseTo(84.7, 2);
});

test("the start pressure is the median of the last five readings", () => {
  expect(calculateStartPressure([900, 900, 1000.3, 1000.1, 1040, 1000.2, 1000.4])).toBe(1000.3);
});

test("the start pressure ignores invalid readings", () => {
  expect(calculateStartPressure([1000.1234, NaN, 0, 0, 2000])).toBe(1000.123);
});

test("there is no start pressure without a reading", () => {
  expect(calculateStartPressure([])).toBeNull();
});
