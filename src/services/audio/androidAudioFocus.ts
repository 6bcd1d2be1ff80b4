import { Mutex } from "async-mutex";

import { setInterruptionMode, type AudioFocus } from "./audioFocus";
import type { AndroidRecordingModule } from "../../../modules/recording-service/types";

export function createAndroidAudioFocus(nativeModule: AndroidRecordingModule): AudioFocus {
  const mutex = new Mutex();
  return {
    acquireFocus: () =>
      mutex.runExclusive(async () => {
        // In other modes expo-audio requests focus itself, and plays no tone if that is refused.
        await setInterruptionMode("mixWithOthers");
        await nativeModule.requestAudioFocus();
      }),
    releaseFocus: () => mutex.runExclusive(() => nativeModule.abandonAudioFocus()),
  };
}
