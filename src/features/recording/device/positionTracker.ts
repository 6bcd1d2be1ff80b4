import type { Clock } from "@/services/clock/clock";
import type { LocationFix } from "@/services/location/locationSource";

const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 15_000;

interface PositionTracker {
  addFix: (fix: LocationFix) => void;
  /** Returns the latest accurate fix, or null once it is stale. */
  getPosition: () => LocationFix | null;
}

export function createPositionTracker(clock: Clock): PositionTracker {
  let latestFix: LocationFix | null = null;
  let receivedAtMs = -Infinity;

  return {
    addFix(fix) {
      if (fix.accuracyM !== null && fix.accuracyM > MAX_ACCURACY_M) return;
      latestFix = fix;
      receivedAtMs = clock.getMonotonicMs();
    },
    getPosition: () => (clock.getMonotonicMs() - receivedAtMs <= MAX_FIX_AGE_MS ? latestFix : null),
  };
}
