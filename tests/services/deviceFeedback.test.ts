import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Vibration } from "react-native";

import { expoHaptics } from "@/services/haptics/expoHaptics";
import { expoKeepAwake } from "@/services/keepAwake/expoKeepAwake";

jest.mock("react-native", () => ({ Vibration: { vibrate: jest.fn() } }));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Heavy: "heavy" },
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test("a warning is one long vibration", () => {
  expoHaptics.playPattern("warning");

  expect(Vibration.vibrate.mock.calls).toEqual([[800]]);
});

test("a confirmation is a heavy impact", () => {
  expoHaptics.playPattern("confirmation");

  expect(impactAsync.mock.calls).toEqual([["heavy"]]);
});

test("the screen lock is released under the tag that acquired it", async () => {
  await expoKeepAwake.setEnabled(true);
  await expoKeepAwake.setEnabled(false);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([["recording"]]);
  expect(deactivateKeepAwake.mock.calls).toEqual([["recording"]]);
});
