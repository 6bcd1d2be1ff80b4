import { subscribeToNativeTicks } from "./nativeTicks";
import type { RecordingService } from "./recordingService";
import type { IosRecordingModule } from "../../../modules/recording-service/types";

export function createIosRecordingService(nativeModule: IosRecordingModule): RecordingService {
  return {
    requiresLocationUpdates: true,
    start: () => nativeModule.startService(),
    updateNotification: () => undefined,
    stop: () => nativeModule.stopService(),
    subscribeToTicks: (listener) => subscribeToNativeTicks(nativeModule, listener),
    getNotificationPermission: () => Promise.resolve("granted"),
    requestNotificationPermission: () => Promise.resolve("granted"),
  };
}
