import {
  formatSpokenDuration,
  formatSpokenLength,
  formatSpokenSpeed,
} from "@/features/voice/spokenQuantities";

test.each([
  [0.3, "metric", "0 metres"],
  [0.8, "metric", "1 metre"],
  [1.97, "metric", "2 metres"],
  [1252, "metric", "1252 metres"],
  [0.3, "imperial", "1 foot"],
  [34.64, "imperial", "114 feet"],
])("%d m in %s units is spoken as %s", (lengthM, units, expected) => {
  expect(formatSpokenLength(lengthM, units)).toBe(expected);
});

test.each([
  [0.8, "metric", "0.8 metres per minute"],
  [1.02, "metric", "1 metre per minute"],
  [1.97, "metric", "2 metres per minute"],
  [2, "imperial", "6.6 feet per minute"],
])("%d m/min in %s units is spoken as %s", (metresPerMinute, units, expected) => {
  expect(formatSpokenSpeed(metresPerMinute / 60, units)).toBe(expected);
});

test.each([
  [1, "1 second"],
  [45, "45 seconds"],
  [59, "1 minute"],
  [3590, "1 hour"],
  [3660, "1 hour 1 minute"],
  [9780, "2 hours 43 minutes"],
])("%d s is spoken as %s", (durationS, expected) => {
  expect(formatSpokenDuration(durationS * 1000)).toBe(expected);
});
