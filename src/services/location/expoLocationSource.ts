import { Mutex } from "async-mutex";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import type { Listener } from "@/lib/emitter";

import type { LocationFix, LocationSource } from "./locationSource";

const TASK_NAME = "halfrope-gps-track";

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5000,
  // iOS suspends a locked app whose location updates pause or are filtered by distance.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Without this service, Android requires the background location permission.
  foregroundService: {
    notificationTitle: "Recording your GPS track",
    notificationBody: "It stops when you stop the climb.",
    killServiceOnDestroy: true,
  },
};

async function stopTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/** Must be called once, while the bundle loads, because it defines a background task. */
export function createExpoLocationSource(): LocationSource {
  const mutex = new Mutex();
  let activeListener: Listener<LocationFix> | null = null;

  function stopUpdates(): Promise<void> {
    return mutex.runExclusive(() => {
      activeListener = null;
      return stopTask();
    });
  }

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) => {
    for (const { coords } of error ? [] : data.locations) {
      activeListener?.({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy });
    }
    return Promise.resolve();
  });

  // The system restores the task of a killed recording, which would leave the GPS running.
  stopUpdates().catch(console.warn);

  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    startUpdates: (listener) =>
      mutex.runExclusive(async () => {
        // Android accepts the task while location is disabled, and then delivers nothing.
        if (!(await Location.hasServicesEnabledAsync())) {
          throw new Error("location services are disabled");
        }
        await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
        activeListener = listener;
      }),
    stopUpdates,
  };
}
