import { reloadAppAsync } from "expo";
import { AppState } from "react-native";

import type { AndroidRecordingModule } from "../../../modules/recording-service/types";

/**
 * expo-speech shuts its engine down with the Activity and never starts it again. The process can
 * outlive the Activity, so the next launch reloads the app to get a new engine.
 */
export function installSpeechEngineRecovery(nativeModule: AndroidRecordingModule): void {
  let isEngineShutDown = false;
  nativeModule.addListener("onActivityDestroy", () => {
    isEngineShutDown = true;
  });
  AppState.addEventListener("change", (appState) => {
    if (appState === "active" && isEngineShutDown) {
      reloadAppAsync("speech engine was shut down").catch(console.warn);
    }
  });
}
