import { useNavigation } from "@react-navigation/native";

import type { Listener } from "@/lib/emitter";

// Navigation params must be serializable, so the callback of the open slope tool is held here.
let pendingListener: Listener<number> | null = null;

/** Returns a function that opens the slope tool. The calling component may unmount meanwhile. */
export function useSlopeMeasurement(onMeasured: (slopeDeg: number) => void): () => void {
  const navigation = useNavigation();
  return () => {
    setPendingListener(onMeasured);
    navigation.navigate("SlopeTool");
  };
}

function setPendingListener(listener: Listener<number> | null): void {
  pendingListener = listener;
}

/** Delivers `slopeDeg` to the caller that opened the slope tool. */
export function reportMeasuredSlope(slopeDeg: number): void {
  pendingListener?.(slopeDeg);
  setPendingListener(null);
}
