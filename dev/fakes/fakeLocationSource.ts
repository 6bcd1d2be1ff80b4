import type { Listener } from "@/lib/emitter";
import type { LocationFix, LocationSource } from "@/services/location/locationSource";

import { createFakePermission, type FakePermission } from "./fakePermission";

export interface FakeLocationSource extends LocationSource {
  permission: FakePermission;
  /** The phone's location switch. */
  isEnabled: boolean;
  isUpdating: () => boolean;
  emit: (fix: LocationFix) => void;
}

export function createFakeLocationSource(): FakeLocationSource {
  const permission = createFakePermission();
  let activeListener: Listener<LocationFix> | null = null;
  const source: FakeLocationSource = {
    permission,
    isEnabled: true,
    getPermission: permission.getStatus,
    requestPermission: permission.requestStatus,
    startUpdates(listener) {
      if (permission.status !== "granted" || !source.isEnabled) {
        return Promise.reject(
          new Error(
            `location permission is ${permission.status}, isEnabled is ${source.isEnabled}`,
          ),
        );
      }
      activeListener = listener;
      return Promise.resolve();
    },
    stopUpdates() {
      activeListener = null;
      return Promise.resolve();
    },
    isUpdating: () => activeListener !== null,
    emit: (fix) => activeListener?.(fix),
  };
  return source;
}
