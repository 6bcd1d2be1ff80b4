import { sum } from "d3-array";

import { getUsableRopeLength } from "@/features/tracking/rope/usableRopeLength";
import { calculateRouteDistance } from "@/features/tracking/routeDistance";
import type { RouteSetup } from "@/features/tracking/types";

import { buildHeights, DEFAULT_SCENARIO_SETUP } from "./buildTrace";
import {
  type DayOptions,
  type DayPlanner,
  planAlpineDay,
  planCanyonDay,
  planMultiPitchDay,
  planSportDay,
  planStationaryDay,
} from "./dayPlans";
import { createRestPhase } from "./phases";
import { createRandom } from "./random";
import { type SensorOptions, simulateSensors } from "./simulateSensors";
import type { Phase, RunLabel, Scenario } from "./types";

export type ScenarioKind = "multiPitch" | "sport" | "canyon" | "alpine" | "stationary";

export interface ScenarioOptions extends Partial<DayOptions>, Partial<SensorOptions> {
  seed?: number;
  /** Repeats the day and truncates it to this number of readings. */
  durationS?: number;
  /** `rappelRigging: "fullLength"` gives two-rope rappels. */
  setup?: Partial<RouteSetup>;
}

const BASE_OPTIONS = {
  seed: 1,
  pitchCount: 5,
  pitchHeightM: [24, 48],
  climbSpeedMps: [0.07, 0.18],
  belayRestS: [480, 1200],
  anchorRestS: [240, 480],
  noiseM: 0.12,
  windM: 0.08,
  driftMPerHour: 0.5,
  spikesPerHour: 0,
  origin: { lat: 46.5107, lon: 11.7712 },
} as const;

/** Share of the usable rope that the longest rappel takes. */
const MAX_RAPPEL_ROPE_RATIO = 0.95;

const DEFINITIONS: Record<ScenarioKind, { planDay: DayPlanner; defaults: ScenarioOptions }> = {
  multiPitch: {
    planDay: planMultiPitchDay,
    defaults: { setup: { name: "South Arête", slopeDeg: 75 } },
  },
  sport: {
    planDay: planSportDay,
    defaults: {
      setup: { name: "Evening laps", routeType: "sport" },
      pitchCount: 4,
      pitchHeightM: [14, 28],
      origin: { lat: 44.4996, lon: 5.9435 },
    },
  },
  canyon: {
    planDay: planCanyonDay,
    defaults: {
      setup: { name: "Slot canyon", slopeDeg: 80 },
      pitchCount: 7,
      origin: { lat: 37.2131, lon: -112.9425 },
    },
  },
  alpine: {
    planDay: planAlpineDay,
    defaults: {
      setup: { name: "North Ridge", routeType: "alpine", slopeDeg: 60 },
      pitchCount: 10,
      windM: 0.2,
      driftMPerHour: 5,
      origin: { lat: 46.3021, lon: 9.5834 },
    },
  },
  stationary: { planDay: planStationaryDay, defaults: { setup: { name: "Rest day" } } },
};

/** Equal arguments give an equal scenario. The first pitch or rappel starts within 20 s. */
export function generateScenario(kind: ScenarioKind, overrides: ScenarioOptions = {}): Scenario {
  const { planDay, defaults } = DEFINITIONS[kind];
  const setup = { ...DEFAULT_SCENARIO_SETUP, ...defaults.setup, ...overrides.setup };
  const maxRappelHeightM =
    (MAX_RAPPEL_ROPE_RATIO * getUsableRopeLength("rappel", setup)) /
    calculateRouteDistance(1, setup.slopeDeg);
  const options = { ...BASE_OPTIONS, maxRappelHeightM, ...defaults, ...overrides };
  const random = createRandom(options.seed);

  const phases = [createRestPhase(random, [12, 18])];
  do {
    phases.push(...planDay(random, options));
  } while (sum(phases, getPhaseDurationS) < (options.durationS ?? 0));

  const heightsM = buildHeights(phases.flatMap(({ steps }) => steps)).slice(0, options.durationS);
  return {
    setup,
    readings: simulateSensors(random, heightsM, setup.slopeDeg, options),
    labels: labelRuns(phases, heightsM),
  };
}

function getPhaseDurationS({ steps }: Phase): number {
  return sum(steps, ([durationS]) => durationS);
}

function labelRuns(phases: readonly Phase[], heightsM: readonly number[]): RunLabel[] {
  const labels: RunLabel[] = [];
  let startS = 0;
  for (const phase of phases) {
    const endS = Math.min(startS + getPhaseDurationS(phase), heightsM.length - 1);
    if (phase.kind && endS > startS) {
      const heightM = Math.abs((heightsM[endS] ?? 0) - (heightsM[startS] ?? 0));
      labels.push({ kind: phase.kind, startT: startS * 1000, endT: endS * 1000, heightM });
    }
    startS = endS;
  }
  return labels;
}
