import { sendIntent } from "expo-linking";

import { createAndroidTriggerSource } from "@/services/triggers/androidTriggerSource";
import { createIosTriggerSource } from "@/services/triggers/iosTriggerSource";

import { createFakeNativeModule } from "../fakeNativeModule";

jest.mock("expo-linking", () => ({ sendIntent: jest.fn() }));

function subscribeOnAndroid() {
  const nativeModule = createFakeNativeModule();
  const source = createAndroidTriggerSource(nativeModule);
  const events = [];
  const unsubscribe = source.subscribe((event) => events.push(event));
  return { nativeModule, source, events, unsubscribe };
}

test.each([
  ["play", "press"],
  ["pause", "press"],
  ["playPause", "press"],
  ["headsetHook", "press"],
  ["next", "doublePress"],
])("the %s button is a %s", (button, type) => {
  const { nativeModule, events } = subscribeOnAndroid();

  nativeModule.emit("onMediaButton", { timestampMs: 700, button });

  expect(events).toEqual([{ timestampMs: 700, type }]);
});

test.each([
  ["pressed twice", { 0: "down", 90: "up", 250: "down", 330: "up" }, [0, 250]],
  ["held", { 0: "down", 500: "down", 1900: "down", 3300: "down", 3350: "up" }, [0]],
  ["reported by both capture paths", { 0: "down", 4: "down", 90: "up", 94: "up" }, [0]],
  ["pressed again after a lost key-up", { 0: "down", 5000: "down" }, [0, 5000]],
])("volume-up %s emits once per physical press", (_, actionsByTimeMs, expectedTimesMs) => {
  const { nativeModule, events } = subscribeOnAndroid();

  for (const [timeMs, action] of Object.entries(actionsByTimeMs)) {
    nativeModule.emit("onVolumeUpKey", { timestampMs: Number(timeMs), isDown: action === "down" });
  }

  expect(events.map((event) => event.timestampMs)).toEqual(expectedTimesMs);
});

test("volume-up is not captured without the accessibility service", () => {
  expect(subscribeOnAndroid().nativeModule.buttonCapture).toEqual({ includesVolumeUp: false });
});

test("volume-up is captured once the accessibility service connects", () => {
  const { nativeModule } = subscribeOnAndroid();

  nativeModule.hasAccessibilityService = true;
  nativeModule.emit("onAccessibilityServiceChange");

  expect(nativeModule.buttonCapture).toEqual({ includesVolumeUp: true });
});

test("the buttons stay captured while another listener remains", () => {
  const { nativeModule, source, unsubscribe } = subscribeOnAndroid();
  source.subscribe(() => undefined);

  unsubscribe();

  expect(nativeModule.buttonCapture).not.toBeNull();
});

test("the buttons are released with the last listener", () => {
  const { nativeModule, unsubscribe } = subscribeOnAndroid();

  unsubscribe();

  expect(nativeModule.buttonCapture).toBeNull();
});

test("the accessibility settings open through the system intent", async () => {
  await subscribeOnAndroid().source.openAccessibilitySettings();

  expect(sendIntent).toHaveBeenCalledWith("android.settings.ACCESSIBILITY_SETTINGS");
});

test("iOS holds an exclusive audio session only while there is a listener", () => {
  const setExclusive = jest.fn(async () => undefined);
  const source = createIosTriggerSource(createFakeNativeModule(), { setExclusive });

  const unsubscribe = source.subscribe(() => undefined);
  unsubscribe();

  expect(setExclusive.mock.calls).toEqual([[true], [false]]);
});
