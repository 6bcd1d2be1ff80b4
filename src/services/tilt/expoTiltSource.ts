import { Accelerometer } from "expo-sensors";

import type { Clock } from "../clock/clock";
import { createUnsubscribe } from "../nativeSubscription";
import type { TiltSource } from "./tiltSource";

const UPDATE_INTERVAL_MS = 50;

export function createExpoTiltSource(clock: Clock): TiltSource {
  return {
    isAvailable: () => Accelerometer.isAvailableAsync(),
    subscribe(listener) {
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      return createUnsubscribe(
        Accelerometer.addListener(({ x, y, z }) =>
          listener({ timestampMs: clock.getMonotonicMs(), x, y, z }),
        ),
      );
    },
  };
}
