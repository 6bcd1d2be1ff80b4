import { useIsFocused } from "@react-navigation/native";

import { useIsForeground } from "@/lib/useIsForeground";

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
