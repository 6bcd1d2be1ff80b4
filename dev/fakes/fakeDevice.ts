import type { Clipboard } from "@/services/clipboard/clipboard";
import type { PressureReading } from "@/services/pressure/pressureSource";
import type { TiltReading } from "@/services/tilt/tiltSource";

import { createFakeAudioOutput, type FakeAudioOutput } from "./fakeAudioOutput";
import { createFakeClipboard } from "./fakeClipboard";
import type { FakeClock } from "./fakeClock";
import { createFakeHaptics, type FakeHaptics } from "./fakeHaptics";
import { createFakeKeepAwake, type FakeKeepAwake } from "./fakeKeepAwake";
import { createFakeLocationSource, type FakeLocationSource } from "./fakeLocationSource";
import { createFakeRecordingService, type FakeRecordingService } from "./fakeRecordingService";
import { createFakeSensor, type FakeSensor } from "./fakeSensor";
import { createFakeTriggerSource, type FakeTriggerSource } from "./fakeTriggerSource";

/** The services that stand in for a phone's hardware, in the dev entry point and in tests. */
export interface FakeDevice {
  audioOutput: FakeAudioOutput;
  clipboard: Clipboard;
  clock: FakeClock;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  locationSource: FakeLocationSource;
  pressureSource: FakeSensor<PressureReading>;
  recordingService: FakeRecordingService;
  tiltSource: FakeSensor<TiltReading>;
  triggerSource: FakeTriggerSource;
}

export function createFakeDevice(clock: FakeClock): FakeDevice {
  return {
    audioOutput: createFakeAudioOutput(),
    clipboard: createFakeClipboard(),
    clock,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    locationSource: createFakeLocationSource(),
    pressureSource: createFakeSensor(),
    recordingService: createFakeRecordingService(),
    tiltSource: createFakeSensor(),
    triggerSource: createFakeTriggerSource(),
  };
}
