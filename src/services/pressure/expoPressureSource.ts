import { Barometer } from "expo-sensors";

import type { Clock } from "../clock/clock";
import { createUnsubscribe } from "../nativeSubscription";
import type { PressureSource } from "./pressureSource";

const UPDATE_INTERVAL_MS = 1000;

export function createExpoPressureSource(clock: Clock): PressureSource {
  return {
    isAvailable: () => Barometer.isAvailableAsync(),
    subscribe(listener) {
      Barometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      return createUnsubscribe(
        // The measurement's own `timestamp` omits device sleep on iOS.
        Barometer.addListener(({ pressure }) =>
          listener({ timestampMs: clock.getMonotonicMs(), pressureHpa: pressure }),
        ),
      );
    },
  };
}
