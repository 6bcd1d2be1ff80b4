import { createEmitter, type Emitter } from "@/lib/emitter";
import type { TriggerEvent, TriggerSource } from "@/services/triggers/triggerSource";

export interface FakeTriggerSource extends TriggerSource, Emitter<TriggerEvent> {
  isServiceEnabled: boolean;
}

export function createFakeTriggerSource(): FakeTriggerSource {
  const source: FakeTriggerSource = {
    ...createEmitter<TriggerEvent>(),
    supportsVolumeKeys: true,
    isServiceEnabled: false,
    isAccessibilityServiceEnabled: () => Promise.resolve(source.isServiceEnabled),
    openAccessibilitySettings() {
      source.isServiceEnabled = true;
      return Promise.resolve();
    },
  };
  return source;
}
