import type { EventSubscription } from "expo";

import { createEmitter, type Listener, type Unsubscribe } from "@/lib/emitter";

export function createUnsubscribe(...subscriptions: EventSubscription[]): Unsubscribe {
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
}

/** Returns a `subscribe` that calls `openSource` for the first listener and closes after the last. */
export function shareSubscription<Value>(
  openSource: (emit: Listener<Value>) => Unsubscribe,
): (listener: Listener<Value>) => Unsubscribe {
  const emitter = createEmitter<Value>();
  let closeSource: Unsubscribe | null = null;
  return (listener) => {
    const unsubscribe = emitter.subscribe(listener);
    closeSource ??= openSource(emitter.emit);
    return () => {
      unsubscribe();
      if (emitter.getListenerCount() > 0) return;
      closeSource?.();
      closeSource = null;
    };
  };
}
