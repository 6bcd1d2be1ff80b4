import type { Reading } from "@/features/tracking/sampler";

import type { FakeDevice } from "./fakeDevice";

/** Advances `device` by one second, in which its sensors deliver `reading`, or nothing for null. */
export function playSecond(device: FakeDevice, reading: Omit<Reading, "t"> | null): void {
  device.clock.advanceTime(1000);
  const timestampMs = device.clock.getMonotonicMs();
  if (reading?.position) device.locationSource.emit(reading.position);
  if (reading) device.pressureSource.emit({ timestampMs, pressureHpa: reading.pressureHpa });
  if (device.recordingService.notification) device.recordingService.ticks.emit(timestampMs);
}
