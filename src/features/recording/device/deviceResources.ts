import { Mutex } from "async-mutex";

import type { LocationFix } from "@/services/location/locationSource";
import type { RecordingNotification } from "@/services/recordingService/recordingService";

import { createPositionTracker } from "./positionTracker";
import type { RecordingDependencies, ResourceStatus } from "../types";

interface Resource {
  /** Does nothing while the resource is running. */
  startResource: (startOperation: () => Promise<void>) => void;
  stopResource: () => void;
  hasFailed: () => boolean;
}

/** Runs starts and stops in order, so that a stop during a pending start leaves nothing running. */
function createResource(stopOperation: () => Promise<void>, onStartSettled?: () => void): Resource {
  const mutex = new Mutex();
  let status: "stopped" | "running" | "failed" = "stopped";

  return {
    startResource: (startOperation) =>
      void mutex.runExclusive(async () => {
        if (status === "running") return;
        const [result] = await Promise.allSettled([startOperation()]);
        status = result.status === "fulfilled" ? "running" : "failed";
        onStartSettled?.();
      }),
    stopResource: () =>
      void mutex.runExclusive(async () => {
        if (status === "running") await Promise.allSettled([stopOperation()]);
        status = "stopped";
      }),
    hasFailed: () => status === "failed",
  };
}

/** The background service, location updates and keep-awake. A recording works without each. */
export interface DeviceResources {
  /** Must be called in the foreground. */
  acquireResources: (notification: RecordingNotification) => void;
  /** Retries what failed to start, and applies `keepAwakeEnabled`. Must be called in the foreground. */
  refreshResources: () => void;
  releaseResources: () => void;
  areAcquired: () => boolean;
  getPosition: () => LocationFix | null;
  getStatus: () => ResourceStatus;
}

export function createDeviceResources(
  { services, getSettings }: RecordingDependencies,
  onStatusChange: () => void,
): DeviceResources {
  const { clock, keepAwake, locationSource, recordingService } = services;
  const positionTracker = createPositionTracker(clock);
  const service = createResource(() => recordingService.stop(), handleStartSettled);
  const location = createResource(() => locationSource.stopUpdates(), handleStartSettled);
  const wakeLock = createResource(() => keepAwake.setEnabled(false));
  let activeNotification: RecordingNotification | null = null;

  function getStatus(): ResourceStatus {
    if (service.hasFailed()) return { screenOffBlocker: "service" };
    const lacksLocation = recordingService.requiresLocationUpdates && location.hasFailed();
    return { screenOffBlocker: lacksLocation ? "location" : null };
  }

  function updateWakeLock(): void {
    const isNeeded = getSettings().keepAwakeEnabled || getStatus().screenOffBlocker !== null;
    if (activeNotification && isNeeded) wakeLock.startResource(() => keepAwake.setEnabled(true));
    else wakeLock.stopResource();
  }

  function handleStartSettled(): void {
    updateWakeLock();
    onStatusChange();
  }

  function refreshResources(): void {
    const notification = activeNotification;
    if (notification === null) return;
    service.startResource(() => recordingService.start(notification));
    location.startResource(() => locationSource.startUpdates(positionTracker.addFix));
    updateWakeLock();
  }

  return {
    acquireResources(notification) {
      activeNotification = notification;
      refreshResources();
    },
    refreshResources,
    releaseResources() {
      activeNotification = null;
      for (const resource of [service, location, wakeLock]) resource.stopResource();
    },
    areAcquired: () => activeNotification !== null,
    getPosition: positionTracker.getPosition,
    getStatus,
  };
}
