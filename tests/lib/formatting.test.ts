import { DATE_PATTERNS, formatLocalDate } from "@/lib/formatDate";
import { formatDuration, formatHoursAndMinutes, formatTimer } from "@/lib/formatDuration";
import {
  formatHeightChange,
  formatLength,
  formatNumber,
  formatSpeedValue,
} from "@/lib/formatNumber";

test.each([
  [1252, 0, "1,252"],
  [-6.24, 1, "−6.2"],
  [-0.04, 1, "0.0"],
  [null, 0, "—"],
])("formatNumber(%p, %p) is %p", (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test("formatLength rounds to centimetres before it converts to feet", () => {
  expect(formatLength(34.641, "imperial", 1)).toBe("113.6 ft");
});

test.each([
  [44.5, "+44.5 m"],
  [-28, "−28.0 m"],
  [0.01, "0.0 m"],
])("formatHeightChange(%p) is %p", (changeM, expected) => {
  expect(formatHeightChange(changeM, "metric")).toBe(expected);
});

test("formatSpeedValue converts to feet per minute", () => {
  expect(formatSpeedValue(0.1, "imperial")).toBe("19.7");
});

test.each([
  [45_000, "45 s"],
  [59_600, "1 min"],
  [3_590_000, "1h 00m"],
  [19_800_000, "5h 30m"],
])("formatDuration(%p) is %p", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test("formatHoursAndMinutes keeps the hour field under one hour", () => {
  expect(formatHoursAndMinutes(240_000)).toBe("0h04");
});

test.each([
  [134_900, "2:14"],
  [6_188_000, "1:43:08"],
])("formatTimer(%p) is %p", (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

test("formatLocalDate uses the given UTC offset", () => {
  const epochMs = Date.parse("2027-01-10T02:00:00Z");

  expect(formatLocalDate(epochMs, -480, DATE_PATTERNS.shortDay)).toBe("Sat 9 Jan");
});
