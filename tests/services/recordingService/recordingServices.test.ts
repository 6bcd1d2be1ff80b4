import { createStore } from "zustand";

import { createAndroidPressureSource } from "@/services/pressure/androidPressureSource";
import { createAndroidRecordingService } from "@/services/recordingService/androidRecordingService";
import { createIosRecordingService } from "@/services/recordingService/iosRecordingService";
import { createFakeSensor } from "@dev/fakes/fakeSensor";

import { createFakeNativeModule } from "../fakeNativeModule";

const NOTIFICATION = { title: "Climbing", text: "12 m" };
const ACTIVITY_READING = { timestampMs: 1000, pressureHpa: 900 };
const SERVICE_READING = { timestampMs: 1000, pressureHpa: 901 };

function createAndroidFixture(apiLevel = 36) {
  const nativeModule = createFakeNativeModule({
    getNotificationPermission: async () => ({ status: "undetermined" }),
  });
  const store = createStore(() => false);
  const activitySource = createFakeSensor();
  const readings = [];
  const unsubscribe = createAndroidPressureSource(nativeModule, activitySource, store).subscribe(
    (reading) => readings.push(reading),
  );

  function emitFromBothSources() {
    activitySource.emit(ACTIVITY_READING);
    nativeModule.emit("onPressure", SERVICE_READING);
    return readings;
  }
  const service = createAndroidRecordingService(nativeModule, store, apiLevel);
  return { nativeModule, service, unsubscribe, emitFromBothSources };
}

describe("pressure on Android", () => {
  test("comes from the Activity before Start", () => {
    expect(createAndroidFixture().emitFromBothSources()).toEqual([ACTIVITY_READING]);
  });

  test("comes from the foreground service while it runs", async () => {
    const { service, emitFromBothSources } = createAndroidFixture();

    await service.start(NOTIFICATION);

    expect(emitFromBothSources()).toEqual([SERVICE_READING]);
  });

  test("comes from the Activity again after Stop", async () => {
    const { service, emitFromBothSources } = createAndroidFixture();
    await service.start(NOTIFICATION);

    await service.stop();

    expect(emitFromBothSources()).toEqual([ACTIVITY_READING]);
  });

  test("comes from the Activity when the service is refused", async () => {
    const { nativeModule, service, emitFromBothSources } = createAndroidFixture();
    nativeModule.startService.mockRejectedValue(new Error("app is in background"));

    await expect(service.start(NOTIFICATION)).rejects.toThrow("app is in background");

    expect(emitFromBothSources()).toEqual([ACTIVITY_READING]);
  });

  test("doesn't reach a listener that has unsubscribed", async () => {
    const { service, unsubscribe, emitFromBothSources } = createAndroidFixture();

    unsubscribe();
    await service.start(NOTIFICATION);

    expect(emitFromBothSources()).toEqual([]);
  });
});

test.each([
  [32, "granted"],
  [33, "undetermined"],
])("the notification permission starts on API level %i as %s", async (apiLevel, expected) => {
  const { service } = createAndroidFixture(apiLevel);

  await expect(service.getNotificationPermission()).resolves.toBe(expected);
});

test("a tick carries the native timestamp", () => {
  const nativeModule = createFakeNativeModule();
  const listener = jest.fn();
  createIosRecordingService(nativeModule).subscribeToTicks(listener);

  nativeModule.emit("onTick", { timestampMs: 61_000 });

  expect(listener.mock.calls).toEqual([[61_000]]);
});
