import { calculatePressure } from "@/features/tracking/pressure";
import type { Reading } from "@/features/tracking/sampler";
import type { RouteSetup } from "@/features/tracking/types";

import type { Scenario, TraceStep } from "./types";

export const TRACE_START_PRESSURE_HPA = 1000;

export const DEFAULT_SCENARIO_SETUP: RouteSetup = {
  name: "Test route",
  routeType: "multi",
  slopeDeg: 90,
  ropeLengthM: 60,
  rappelRigging: "doubled",
  plannedHeightM: null,
  plannedPitches: null,
};

/** Returns the height at each second, from 0 m at second 0. Durations must be whole seconds. */
export function buildHeights(steps: readonly TraceStep[]): number[] {
  const heightsM = [0];
  let startHeightM = 0;
  for (const [durationS, heightChangeM] of steps) {
    for (let second = 1; second <= durationS; second++) {
      heightsM.push(startHeightM + (heightChangeM * second) / durationS);
    }
    startHeightM += heightChangeM;
  }
  return heightsM;
}

/** Returns one noise-free reading a second, without positions. */
export function buildTrace(steps: readonly TraceStep[]): Reading[] {
  return buildHeights(steps).map((heightM, second) => ({
    t: second * 1000,
    pressureHpa: calculatePressure(heightM, TRACE_START_PRESSURE_HPA),
  }));
}

/** Returns a noise-free scenario without labels. */
export function buildScenario(
  steps: readonly TraceStep[],
  setup: Partial<RouteSetup> = {},
): Scenario {
  return {
    setup: { ...DEFAULT_SCENARIO_SETUP, ...setup },
    readings: buildTrace(steps),
    labels: [],
  };
}
