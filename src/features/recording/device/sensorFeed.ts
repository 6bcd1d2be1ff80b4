import { isValidPressure } from "@/features/tracking/pressure";
import { MAX_SAMPLE_INTERVAL_MS, type Reading } from "@/features/tracking/sampler";
import type { Unsubscribe } from "@/lib/emitter";

import type { RecordingServices } from "../types";

interface SensorFeedHandlers {
  onReading: (reading: Reading) => void;
  onSilenceChange: (isSilent: boolean) => void;
  /** Replaces a timer. `t` always exceeds `previousT`. */
  onTimeAdvance: (previousT: number, t: number) => void;
}

/** Converts pressure readings and service ticks to recording time, which is `startT` now. */
export function subscribeToSensorFeed(
  { clock, pressureSource, recordingService }: RecordingServices,
  startT: number,
  handlers: SensorFeedHandlers,
): Unsubscribe {
  const originMs = clock.getMonotonicMs() - startT;
  let currentT = startT;
  let lastReadingT = startT;
  let isSilent = false;

  function setSilent(isNowSilent: boolean): void {
    if (isNowSilent === isSilent) return;
    isSilent = isNowSilent;
    handlers.onSilenceChange(isSilent);
  }

  function advanceTime(t: number): void {
    if (t <= currentT) return;
    const previousT = currentT;
    currentT = t;
    if (t - lastReadingT > MAX_SAMPLE_INTERVAL_MS) setSilent(true);
    handlers.onTimeAdvance(previousT, t);
  }

  const unsubscribeFromPressure = pressureSource.subscribe(({ timestampMs, pressureHpa }) => {
    const t = timestampMs - originMs;
    if (!isValidPressure(pressureHpa) || !Number.isFinite(t) || t < lastReadingT) return;
    lastReadingT = t;
    setSilent(false);
    handlers.onReading({ t, pressureHpa });
    advanceTime(t);
  });
  const unsubscribeFromTicks = recordingService.subscribeToTicks((timestampMs) =>
    advanceTime(timestampMs - originMs),
  );

  return () => {
    unsubscribeFromPressure();
    unsubscribeFromTicks();
  };
}
