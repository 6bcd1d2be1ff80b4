import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { createExpoLocationSource } from "@/services/location/expoLocationSource";
import { flushPromises } from "@tests/support/playback";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ status: "denied" }),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

function createFixture({ isRunning = false, isLocationEnabled = true } = {}) {
  const task = { isRunning };
  Location.hasServicesEnabledAsync.mockResolvedValue(isLocationEnabled);
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => task.isRunning);
  Location.startLocationUpdatesAsync.mockImplementation(async () => (task.isRunning = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => {
    if (!task.isRunning) throw new Error("task not found");
    task.isRunning = false;
  });
  const source = createExpoLocationSource();
  return { source, task, executeTask: defineTask.mock.lastCall[1] };
}

test("a fix has coordinates and accuracy, and no altitude", async () => {
  const { source, executeTask } = createFixture();
  const listener = jest.fn();
  await source.startUpdates(listener);

  const coords = { latitude: 46.5, longitude: 11.8, accuracy: 9, altitude: 2100 };
  await executeTask({ data: { locations: [{ coords }] }, error: null });

  expect(listener.mock.calls).toEqual([[{ lat: 46.5, lon: 11.8, accuracyM: 9 }]]);
});

test("a task error delivers no fix", async () => {
  const { source, executeTask } = createFixture();
  const listener = jest.fn();
  await source.startUpdates(listener);

  await executeTask({ data: null, error: { code: 0, message: "location unknown" } });

  expect(listener).not.toHaveBeenCalled();
});

test("starting rejects while location is disabled", async () => {
  const { source } = createFixture({ isLocationEnabled: false });

  await expect(source.startUpdates(jest.fn())).rejects.toThrow("location services are disabled");
});

test("a stop during an unfinished start leaves the GPS off", async () => {
  const { source, task } = createFixture();

  await Promise.all([source.startUpdates(jest.fn()), source.stopUpdates()]);

  expect(task.isRunning).toBe(false);
});

test("stopping without a start succeeds", async () => {
  await expect(createFixture().source.stopUpdates()).resolves.toBeUndefined();
});

test("the task of a killed recording stops at the next launch", async () => {
  const { task } = createFixture({ isRunning: true });

  await flushPromises();

  expect(task.isRunning).toBe(false);
});

test("the permission request reports the answer to the foreground prompt", async () => {
  await expect(createFixture().source.requestPermission()).resolves.toBe("denied");
});
