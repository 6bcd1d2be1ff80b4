import type { Listener, Unsubscribe } from "@/lib/emitter";

import type { RecordingModule } from "../../../modules/recording-service/types";
import { createUnsubscribe } from "../nativeSubscription";

export function subscribeToNativeTicks(
  nativeModule: RecordingModule,
  listener: Listener<number>,
): Unsubscribe {
  return createUnsubscribe(
    nativeModule.addListener("onTick", ({ timestampMs }) => listener(timestampMs)),
  );
}
