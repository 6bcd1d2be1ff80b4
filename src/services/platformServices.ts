import { createStore } from "zustand";

import type { AppServices } from "./appServices";
import { createAndroidAudioFocus } from "./audio/androidAudioFocus";
import { createExpoAudioOutput } from "./audio/expoAudioOutput";
import { createIosAudioFocus } from "./audio/iosAudioFocus";
import { installSpeechEngineRecovery } from "./audio/speechEngineRecovery";
import { createAndroidTonePlayers, createIosTonePlayers } from "./audio/tonePlayers";
import { TONE_SOURCES } from "./audio/toneSources";
import { createNativeClock } from "./clock/nativeClock";
import { createAndroidPressureSource } from "./pressure/androidPressureSource";
import { createExpoPressureSource } from "./pressure/expoPressureSource";
import { createAndroidRecordingService } from "./recordingService/androidRecordingService";
import { createIosRecordingService } from "./recordingService/iosRecordingService";
import { createAndroidTriggerSource } from "./triggers/androidTriggerSource";
import { createIosTriggerSource } from "./triggers/iosTriggerSource";
import { loadRecordingModule } from "../../modules/recording-service";
import type {
  AndroidRecordingModule,
  IosRecordingModule,
} from "../../modules/recording-service/types";

/** The services that are built on modules/recording-service. */
type PlatformServices = Pick<
  AppServices,
  "audioOutput" | "clock" | "pressureSource" | "recordingService" | "triggerSource"
>;

export function createAndroidServices(apiLevel: number): PlatformServices {
  const nativeModule = loadRecordingModule<AndroidRecordingModule>();
  const audioFocus = createAndroidAudioFocus(nativeModule);
  const tonePlayers = createAndroidTonePlayers(nativeModule, TONE_SOURCES);
  const clock = createNativeClock(nativeModule);
  const activitySource = createExpoPressureSource(clock);
  const serviceRunningStore = createStore<boolean>(() => false);
  installSpeechEngineRecovery(nativeModule);
  return {
    audioOutput: createExpoAudioOutput(nativeModule, audioFocus, tonePlayers),
    clock,
    pressureSource: createAndroidPressureSource(nativeModule, activitySource, serviceRunningStore),
    recordingService: createAndroidRecordingService(nativeModule, serviceRunningStore, apiLevel),
    triggerSource: createAndroidTriggerSource(nativeModule),
  };
}

export function createIosServices(): PlatformServices {
  const nativeModule = loadRecordingModule<IosRecordingModule>();
  const audioFocus = createIosAudioFocus();
  const tonePlayers = createIosTonePlayers(TONE_SOURCES);
  const clock = createNativeClock(nativeModule);
  return {
    audioOutput: createExpoAudioOutput(nativeModule, audioFocus, tonePlayers),
    clock,
    pressureSource: createExpoPressureSource(clock),
    recordingService: createIosRecordingService(nativeModule),
    triggerSource: createIosTriggerSource(nativeModule, audioFocus),
  };
}
