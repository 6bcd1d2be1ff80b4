import { Mutex } from "async-mutex";
import { setIsAudioActiveAsync } from "expo-audio";

import { setInterruptionMode, type AudioFocus } from "./audioFocus";

export interface IosAudioFocus extends AudioFocus {
  /** Keeps a non-mixing session active, without which iOS delivers no headset button. */
  setExclusive: (isExclusive: boolean) => Promise<void>;
}

async function activateSession(interruptionMode: "doNotMix" | "duckOthers"): Promise<void> {
  await setInterruptionMode(interruptionMode);
  await setIsAudioActiveAsync(true);
}

/** iOS refuses a non-mixing session in the background while another app plays. */
function tryActivateExclusiveSession(): Promise<boolean> {
  return activateSession("doNotMix").then(
    () => true,
    () => false,
  );
}

export function createIosAudioFocus(): IosAudioFocus {
  const mutex = new Mutex();
  const state = { hasFocus: false, isExclusive: false };

  function updateSession(changes: Partial<typeof state>): Promise<void> {
    Object.assign(state, changes);
    return mutex.runExclusive(async () => {
      if (state.isExclusive && (await tryActivateExclusiveSession())) return;
      await (state.hasFocus ? activateSession("duckOthers") : setIsAudioActiveAsync(false));
    });
  }

  return {
    acquireFocus: () => updateSession({ hasFocus: true }),
    releaseFocus: () => updateSession({ hasFocus: false }),
    setExclusive: (isExclusive) => updateSession({ isExclusive }),
  };
}
