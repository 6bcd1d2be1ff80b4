import type { KeepAwake } from "@/services/keepAwake/keepAwake";

export interface FakeKeepAwake extends KeepAwake {
  isEnabled: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isEnabled: false,
    setEnabled(isEnabled) {
      keepAwake.isEnabled = isEnabled;
      return Promise.resolve();
    },
  };
  return keepAwake;
}
