import type { Listener, Unsubscribe } from "@/lib/emitter";

import type { PermissionStatus } from "../permissionStatus";

export interface RecordingNotification {
  title: string;
  text: string;
}

/** Keeps the app running with the screen off. */
export interface RecordingService {
  /** True on iOS, where only location updates keep a locked app running. */
  requiresLocationUpdates: boolean;
  /** Must be called in the foreground: Android mutes a service that starts in the background. */
  start: (notification: RecordingNotification) => Promise<void>;
  updateNotification: (notification: RecordingNotification) => void;
  stop: () => Promise<void>;
  /** Emits the monotonic time once a second between `start` and `stop`, with or without readings. */
  subscribeToTicks: (listener: Listener<number>) => Unsubscribe;
  /** Always `granted` on iOS, which shows no notification. */
  getNotificationPermission: () => Promise<PermissionStatus>;
  requestNotificationPermission: () => Promise<PermissionStatus>;
}
