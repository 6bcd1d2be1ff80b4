import { setImmediate } from "node:timers/promises";

import { playSecond } from "@dev/fakes/sensorPlayback";

/** Delivers one of `readings` per simulated second (null is a dropout). Fires no JavaScript timer. */
export async function playReadings(device, readings) {
  for (const reading of readings) {
    playSecond(device, reading);
    await flushPromises();
  }
}

/** Uses Node's own scheduler, which Jest's fake timers don't replace. */
export function flushPromises() {
  return setImmediate();
}
