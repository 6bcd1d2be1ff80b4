import type { StoreApi } from "zustand";

import type { Listener, Unsubscribe } from "@/lib/emitter";

import type { AndroidRecordingModule } from "../../../modules/recording-service/types";
import { createUnsubscribe } from "../nativeSubscription";
import type { PressureReading, PressureSource } from "./pressureSource";

/** Reads from the foreground service while it runs: `activitySource` stops with the screen off. */
export function createAndroidPressureSource(
  nativeModule: AndroidRecordingModule,
  activitySource: PressureSource,
  serviceRunningStore: StoreApi<boolean>,
): PressureSource {
  function subscribeToCurrentSource(listener: Listener<PressureReading>): Unsubscribe {
    return serviceRunningStore.getState()
      ? createUnsubscribe(nativeModule.addListener("onPressure", listener))
      : activitySource.subscribe(listener);
  }

  return {
    isAvailable: activitySource.isAvailable,
    subscribe(listener) {
      let unsubscribeFromSource = subscribeToCurrentSource(listener);
      const unsubscribeFromStore = serviceRunningStore.subscribe(() => {
        unsubscribeFromSource();
        unsubscribeFromSource = subscribeToCurrentSource(listener);
      });
      return () => {
        unsubscribeFromStore();
        unsubscribeFromSource();
      };
    },
  };
}
