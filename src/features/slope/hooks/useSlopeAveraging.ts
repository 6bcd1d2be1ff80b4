import { useEffect, useState } from "react";

import { useServices } from "@/services/ServicesContext";

import { createSlopeAverager, type SlopeMeasurement } from "../slopeMeasurement";

interface SlopeAveraging {
  /** Null until the first reading. */
  measurement: SlopeMeasurement | null;
  restartMeasurement: () => void;
}

/** Holds a complete measurement, so that lifting the phone off the rock doesn't change it. */
export function useSlopeAveraging(): SlopeAveraging {
  const { haptics, tiltSource } = useServices();
  const [measurement, setMeasurement] = useState<SlopeMeasurement | null>(null);
  const [addReading, setAddReading] = useState(createSlopeAverager);

  useEffect(() => {
    const unsubscribe = tiltSource.subscribe((reading) => {
      const nextMeasurement = addReading(reading);
      if (nextMeasurement === null) return;
      setMeasurement(nextMeasurement);
      if (nextMeasurement.isComplete) {
        unsubscribe();
        haptics.playPattern("confirmation");
      }
    });
    return unsubscribe;
  }, [addReading, haptics, tiltSource]);

  return {
    measurement,
    restartMeasurement() {
      setMeasurement(null);
      setAddReading(createSlopeAverager);
    },
  };
}
