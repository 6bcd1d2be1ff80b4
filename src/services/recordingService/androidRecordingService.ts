import type { StoreApi } from "zustand";

import { subscribeToNativeTicks } from "./nativeTicks";
import type { RecordingService } from "./recordingService";
import type { AndroidRecordingModule } from "../../../modules/recording-service/types";

/** Android 13 introduced the notification permission. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export function createAndroidRecordingService(
  nativeModule: AndroidRecordingModule,
  serviceRunningStore: StoreApi<boolean>,
  apiLevel: number,
): RecordingService {
  const needsPermission = apiLevel >= NOTIFICATION_PERMISSION_API_LEVEL;
  return {
    requiresLocationUpdates: false,
    async start({ title, text }) {
      serviceRunningStore.setState(true);
      try {
        await nativeModule.startService(title, text);
      } catch (error) {
        serviceRunningStore.setState(false);
        throw error;
      }
    },
    updateNotification({ title, text }) {
      nativeModule.updateNotification(title, text).catch(console.warn);
    },
    stop() {
      serviceRunningStore.setState(false);
      return nativeModule.stopService();
    },
    subscribeToTicks: (listener) => subscribeToNativeTicks(nativeModule, listener),
    getNotificationPermission: async () =>
      needsPermission ? (await nativeModule.getNotificationPermission()).status : "granted",
    requestNotificationPermission: async () =>
      needsPermission ? (await nativeModule.requestNotificationPermission()).status : "granted",
  };
}
