import { setAudioModeAsync, type InterruptionMode } from "expo-audio";

import type { AudioOutput } from "./audioOutput";

export type AudioFocus = Pick<AudioOutput, "acquireFocus" | "releaseFocus">;

export function setInterruptionMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
  });
}
