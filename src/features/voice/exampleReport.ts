import type { StatusReport } from "./statusSentences";

const MINUTE_MS = 60_000;

/** The moment that the preview in Settings describes. Every voice item has a value. */
export const EXAMPLE_REPORT: StatusReport = {
  climb: { status: "recording", utcOffsetMin: 0 },
  figures: {
    state: "climb",
    pitchNo: 3,
    rappelNo: null,
    heightM: 118,
    ascentDistanceM: 120,
    descentDistanceM: 0,
    elapsedMs: 103 * MINUTE_MS,
    toTop: { timeMs: 53 * MINUTE_MS, heightM: 137, distanceM: 139, count: 3 },
    toBase: { timeMs: 50 * MINUTE_MS, heightM: 255, distanceM: 259, count: 9 },
    averageSpeedMps: 2.6 / 60,
    caloriesKcal: 501,
  },
  rope: { kind: "pitch", ropeOutM: 21, isOff: false },
  forecast: {
    finishEpochMs: Date.UTC(1970, 0, 1, 14, 10),
    sunsetEpochMs: Date.UTC(1970, 0, 1, 16, 52),
    isAfterSunset: false,
  },
};
