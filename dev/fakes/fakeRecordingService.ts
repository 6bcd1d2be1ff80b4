import { createEmitter, type Emitter } from "@/lib/emitter";
import type {
  RecordingNotification,
  RecordingService,
} from "@/services/recordingService/recordingService";

import { createFakePermission, type FakePermission } from "./fakePermission";

export interface FakeRecordingService extends RecordingService {
  /** Null while the service is stopped. */
  notification: RecordingNotification | null;
  notificationPermission: FakePermission;
  ticks: Emitter<number>;
}

export function createFakeRecordingService(): FakeRecordingService {
  const notificationPermission = createFakePermission();
  const ticks = createEmitter<number>();
  const service: FakeRecordingService = {
    requiresLocationUpdates: false,
    notification: null,
    notificationPermission,
    ticks,
    start(notification) {
      service.notification = notification;
      return Promise.resolve();
    },
    updateNotification(notification) {
      if (service.notification !== null) service.notification = notification;
    },
    stop() {
      service.notification = null;
      return Promise.resolve();
    },
    subscribeToTicks: ticks.subscribe,
    getNotificationPermission: notificationPermission.getStatus,
    requestNotificationPermission: notificationPermission.requestStatus,
  };
  return service;
}
