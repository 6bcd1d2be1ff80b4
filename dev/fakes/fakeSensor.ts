import { createEmitter, type Emitter } from "@/lib/emitter";

/** Stands in for a `PressureSource` or a `TiltSource`. */
export interface FakeSensor<Reading> extends Emitter<Reading> {
  isPresent: boolean;
  isAvailable: () => Promise<boolean>;
}

export function createFakeSensor<Reading>(): FakeSensor<Reading> {
  const sensor: FakeSensor<Reading> = {
    ...createEmitter<Reading>(),
    isPresent: true,
    isAvailable: () => Promise.resolve(sensor.isPresent),
  };
  return sensor;
}
