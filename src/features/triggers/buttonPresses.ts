import type { Listener, Unsubscribe } from "@/lib/emitter";
import type { TriggerSource } from "@/services/triggers/triggerSource";

const DOUBLE_PRESS_WINDOW_MS = 500;

export type ButtonPress = "single" | "double";

/**
 * Reports the first press of a burst as `single` at once, and the second as `double`. Waiting for
 * a second press would need a timer. Further presses of the burst are ignored.
 */
export function subscribeToButtonPresses(
  triggerSource: TriggerSource,
  listener: Listener<ButtonPress>,
): Unsubscribe {
  let lastTimestampMs = -Infinity;
  let burstCount = 0;

  return triggerSource.subscribe(({ type, timestampMs }) => {
    const earlierCount = timestampMs - lastTimestampMs <= DOUBLE_PRESS_WINDOW_MS ? burstCount : 0;
    lastTimestampMs = timestampMs;
    burstCount = earlierCount + (type === "doublePress" ? 2 : 1);
    if (earlierCount < 2) listener(burstCount === 1 ? "single" : "double");
  });
}
