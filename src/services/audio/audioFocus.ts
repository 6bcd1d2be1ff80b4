import { setAudioModeAsync, type InterruptionMode } from "expo-audio";

import type { AudioOutput } from "./audioOutput";

export interface AudioFocus extends Pick<AudioOutput, "acquireFocus" | "releaseFocus"> {
  /** How many finished tone players must outlive `releaseFocus`. */
  retainedPlayerCount: number;
}

export function setInterruptionMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
  });
}
