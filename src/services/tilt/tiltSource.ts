import type { Listener, Unsubscribe } from "@/lib/emitter";

/** Acceleration in g. The y axis runs along the phone's long edge. */
export interface TiltReading {
  timestampMs: number;
  x: number;
  y: number;
  z: number;
}

export interface TiltSource {
  isAvailable: () => Promise<boolean>;
  subscribe: (listener: Listener<TiltReading>) => Unsubscribe;
}
