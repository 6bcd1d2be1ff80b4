import { sendIntent } from "expo-linking";

import type { AndroidRecordingModule } from "../../../modules/recording-service/types";
import { createUnsubscribe, shareSubscription } from "../nativeSubscription";
import { addMediaButtonListener, addVolumeUpListener } from "./triggerEvents";
import type { TriggerSource } from "./triggerSource";

export function createAndroidTriggerSource(nativeModule: AndroidRecordingModule): TriggerSource {
  // Enabling the accessibility service is the user's consent to the capture of volume-up.
  function startCapture(): void {
    const includesVolumeUp = nativeModule.isAccessibilityServiceConnected();
    nativeModule.startButtonCapture(includesVolumeUp).catch(console.warn);
  }

  return {
    supportsVolumeKeys: true,
    subscribe: shareSubscription((emit) => {
      const unsubscribe = createUnsubscribe(
        addMediaButtonListener(nativeModule, emit),
        addVolumeUpListener(nativeModule, emit),
        nativeModule.addListener("onAccessibilityServiceChange", startCapture),
      );
      startCapture();
      return () => {
        unsubscribe();
        nativeModule.stopButtonCapture().catch(console.warn);
      };
    }),
    isAccessibilityServiceEnabled: () =>
      Promise.resolve(nativeModule.isAccessibilityServiceConnected()),
    openAccessibilitySettings: () => sendIntent("android.settings.ACCESSIBILITY_SETTINGS"),
  };
}
