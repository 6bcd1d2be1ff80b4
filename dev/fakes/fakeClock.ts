import type { Clock } from "@/services/clock/clock";

export interface FakeClock extends Clock {
  advanceTime: (durationMs: number) => void;
  /** Changes the wall clock only, as a user or a network time update does. */
  shiftWallClock: (offsetMs: number) => void;
}

export function createFakeClock(startEpochMs: number, utcOffsetMin: number): FakeClock {
  // A phone has been running for some time before the app starts.
  let monotonicMs = 5_000_000;
  let epochMs = startEpochMs;
  return {
    getMonotonicMs: () => monotonicMs,
    getEpochMs: () => epochMs,
    getUtcOffsetMin: () => utcOffsetMin,
    advanceTime(durationMs) {
      monotonicMs += durationMs;
      epochMs += durationMs;
    },
    shiftWallClock(offsetMs) {
      epochMs += offsetMs;
    },
  };
}
