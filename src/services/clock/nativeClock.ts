import type { Clock } from "./clock";
import type { RecordingModule } from "../../../modules/recording-service/types";

/** `performance.now` stops while the device sleeps, so the monotonic time comes from native code. */
export function createNativeClock(nativeModule: RecordingModule): Clock {
  return {
    getMonotonicMs: () => nativeModule.getMonotonicMs(),
    getEpochMs: () => Date.now(),
    getUtcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
  };
}
