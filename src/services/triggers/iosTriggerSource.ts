import type { IosRecordingModule } from "../../../modules/recording-service/types";
import type { IosAudioFocus } from "../audio/iosAudioFocus";
import { shareSubscription } from "../nativeSubscription";
import { addMediaButtonListener } from "./triggerEvents";
import type { TriggerSource } from "./triggerSource";

export function createIosTriggerSource(
  nativeModule: IosRecordingModule,
  audioFocus: IosAudioFocus,
): TriggerSource {
  return {
    supportsVolumeKeys: false,
    subscribe: shareSubscription((emit) => {
      const subscription = addMediaButtonListener(nativeModule, emit);
      audioFocus.setExclusive(true).catch(console.warn);
      nativeModule.startButtonCapture().catch(console.warn);
      return () => {
        subscription.remove();
        nativeModule.stopButtonCapture().catch(console.warn);
        audioFocus.setExclusive(false).catch(console.warn);
      };
    }),
    isAccessibilityServiceEnabled: () => Promise.resolve(false),
    openAccessibilitySettings: () => Promise.reject(new Error("iOS has no accessibility service")),
  };
}
