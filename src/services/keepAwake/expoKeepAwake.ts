import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwake } from "./keepAwake";

const LOCK_TAG = "recording";

export const expoKeepAwake: KeepAwake = {
  setEnabled: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(LOCK_TAG) : deactivateKeepAwake(LOCK_TAG),
};
