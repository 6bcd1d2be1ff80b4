import { calculatePressure } from "@/features/tracking/pressure";
import { buildHeights, TRACE_START_PRESSURE_HPA } from "@dev/scenarios/buildTrace";
import { playReadings } from "@tests/support/playback";

/** Plays noise-free readings. Each call continues from the height where the last one ended. */
export function createTracePlayer(services, deliverReadings = playReadings) {
  let baseHeightM = 0;
  return {
    /** `steps` are pairs of seconds and metres. */
    playSteps(steps, position = null) {
      const heightsM = buildHeights(steps).map((heightM) => baseHeightM + heightM);
      baseHeightM = heightsM.at(-1);
      const readings = heightsM.slice(1).map((heightM) => ({
        pressureHpa: calculatePressure(heightM, TRACE_START_PRESSURE_HPA),
        position,
      }));
      return deliverReadings(services, readings);
    },
    playDropout: (durationS) => deliverReadings(services, Array(durationS).fill(null)),
  };
}

export function filterSpokenTexts(services, pattern) {
  return services.audioOutput.spokenTexts.filter((text) => pattern.test(text));
}
