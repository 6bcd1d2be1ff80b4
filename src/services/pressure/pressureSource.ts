import type { Listener, Unsubscribe } from "@/lib/emitter";

export interface PressureReading {
  timestampMs: number;
  pressureHpa: number;
}

export interface PressureSource {
  isAvailable: () => Promise<boolean>;
  /** Delivers at any rate. Continues with the screen off while the recording service runs. */
  subscribe: (listener: Listener<PressureReading>) => Unsubscribe;
}
