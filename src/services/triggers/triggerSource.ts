import type { Listener, Unsubscribe } from "@/lib/emitter";

export interface TriggerEvent {
  timestampMs: number;
  /** A headset that detects a double press itself reports it as one `doublePress` event. */
  type: "press" | "doublePress";
}

export interface TriggerSource {
  /** False on iOS, which offers headset buttons only. */
  supportsVolumeKeys: boolean;
  /** Captures the buttons while there is a listener. Emits one event per physical press. */
  subscribe: (listener: Listener<TriggerEvent>) => Unsubscribe;
  isAccessibilityServiceEnabled: () => Promise<boolean>;
  openAccessibilitySettings: () => Promise<void>;
}
