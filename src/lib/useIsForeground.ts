import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { Unsubscribe } from "./emitter";

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Stays true in the `inactive` state of iOS, where the app is still visible. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}
