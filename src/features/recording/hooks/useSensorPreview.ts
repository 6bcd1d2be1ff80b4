import { useEffect, useRef, useState } from "react";

import { isValidPressure, START_READING_COUNT } from "@/features/tracking/pressure";
import { useServices } from "@/services/ServicesContext";

import { useIsScreenVisible } from "./useIsScreenVisible";

const READING_TIMEOUT_MS = 5000;

export type SensorStatus = "waiting" | "ready" | "silent";

interface SensorPreview {
  sensorStatus: SensorStatus;
  getLatestPressures: () => number[];
}

/** Reads the barometer before Start, only while the calling screen is visible. */
export function useSensorPreview(): SensorPreview {
  const { pressureSource } = useServices();
  const isVisible = useIsScreenVisible();
  const [sensorStatus, setSensorStatus] = useState<SensorStatus>("waiting");
  const pressuresRef = useRef<number[]>([]);

  useEffect(() => {
    if (!isVisible) return;
    function handleTimeout(): void {
      pressuresRef.current = [];
      setSensorStatus("silent");
    }
    let timeoutId = setTimeout(handleTimeout, READING_TIMEOUT_MS);
    const unsubscribe = pressureSource.subscribe(({ pressureHpa }) => {
      if (!isValidPressure(pressureHpa)) return;
      pressuresRef.current = [...pressuresRef.current, pressureHpa].slice(-START_READING_COUNT);
      setSensorStatus("ready");
      clearTimeout(timeoutId);
      timeoutId = setTimeout(handleTimeout, READING_TIMEOUT_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
      pressuresRef.current = [];
    };
  }, [isVisible, pressureSource]);

  return { sensorStatus, getLatestPressures: () => pressuresRef.current };
}
