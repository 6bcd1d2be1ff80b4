import { useEffect, useState } from "react";

import { useServices } from "@/services/ServicesContext";

import { subscribeToButtonPresses, type ButtonPress } from "../buttonPresses";

/** Captures the buttons while the caller is mounted. Returns null until the first press. */
export function useLastButtonPress(): ButtonPress | null {
  const { haptics, triggerSource } = useServices();
  const [lastPress, setLastPress] = useState<ButtonPress | null>(null);

  useEffect(
    () =>
      subscribeToButtonPresses(triggerSource, (press) => {
        haptics.playPattern("selection");
        setLastPress(press);
      }),
    [haptics, triggerSource],
  );
  return lastPress;
}
