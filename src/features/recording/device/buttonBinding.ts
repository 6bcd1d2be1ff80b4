import { subscribeToButtonPresses } from "@/features/triggers/buttonPresses";
import type { Unsubscribe } from "@/lib/emitter";
import type { TriggerSource } from "@/services/triggers/triggerSource";

import type { RecordingCommands } from "../types";

interface ButtonBinding {
  /** While it is disabled, the buttons keep their usual function. */
  setEnabled: (isEnabled: boolean) => void;
}

export function createButtonBinding(
  triggerSource: TriggerSource,
  commands: RecordingCommands,
): ButtonBinding {
  let unsubscribe: Unsubscribe | null = null;

  return {
    setEnabled(isEnabled) {
      if (isEnabled) {
        unsubscribe ??= subscribeToButtonPresses(triggerSource, (press) =>
          press === "single" ? commands.speakStatus() : commands.markPitch(),
        );
      } else {
        unsubscribe?.();
        unsubscribe = null;
      }
    },
  };
}
