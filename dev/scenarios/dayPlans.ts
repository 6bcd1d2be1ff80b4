import { range, sum } from "d3-array";

import { createRestPhase, createRunPhase, type MovementStyle, type Range } from "./phases";
import type { Random } from "./random";
import type { Phase } from "./types";

export interface DayOptions {
  /** Number of pitches, or of rappels in a canyon. */
  pitchCount: number;
  pitchHeightM: Range;
  /** Vertical speed between stops. */
  climbSpeedMps: Range;
  /** Rest between two pitches. */
  belayRestS: Range;
  /** Rest between two rappels. */
  anchorRestS: Range;
  maxRappelHeightM: number;
}

export type DayPlanner = (random: Random, options: DayOptions) => Phase[];

const TRAD_STYLE = { moveHeightM: [2.5, 7], stopS: [20, 150], fallProbability: 0.02 } as const;
const SPORT_STYLE = { moveHeightM: [2, 5], stopS: [8, 90], fallProbability: 0.2 } as const;
const RAPPEL_STYLE: MovementStyle = {
  speedMps: [0.2, 0.6],
  moveHeightM: [10, 40],
  stopS: [10, 60],
  fallProbability: 0,
};
const LOWER_OFF_STYLE: MovementStyle = { ...RAPPEL_STYLE, speedMps: [0.4, 1], stopS: [5, 25] };
const WALK_OFF_STYLE: MovementStyle = {
  ...RAPPEL_STYLE,
  speedMps: [0.1, 0.2],
  moveHeightM: [30, 90],
};
const SUMMIT_REST_S: Range = [600, 1200];
const LOWER_OFF_SETUP_S: Range = [40, 200];

function planAscent(random: Random, options: DayOptions): { phases: Phase[]; heightM: number } {
  const heightsM = range(options.pitchCount).map(() => random.getUniform(...options.pitchHeightM));
  const phases = heightsM.flatMap((heightM, index) => [
    createRunPhase(random, heightM, { ...TRAD_STYLE, speedMps: options.climbSpeedMps }),
    createRestPhase(random, index === heightsM.length - 1 ? SUMMIT_REST_S : options.belayRestS),
  ]);
  return { phases, heightM: sum(heightsM) };
}

function planRappels(random: Random, heightsM: number[], options: DayOptions): Phase[] {
  return heightsM.flatMap((heightM) => [
    createRunPhase(random, -heightM, RAPPEL_STYLE),
    createRestPhase(random, options.anchorRestS),
  ]);
}

export function planMultiPitchDay(random: Random, options: DayOptions): Phase[] {
  const { phases, heightM } = planAscent(random, options);
  const rappelCount = Math.ceil(heightM / options.maxRappelHeightM);
  const rappelHeightsM = range(rappelCount).map(() => heightM / rappelCount);
  return [...phases, ...planRappels(random, rappelHeightsM, options)];
}

/** The walk-off is labelled as one rappel, since pressure does not distinguish the two. */
export function planAlpineDay(random: Random, options: DayOptions): Phase[] {
  const { phases, heightM } = planAscent(random, options);
  return [
    ...phases,
    createRunPhase(random, -heightM, WALK_OFF_STYLE),
    createRestPhase(random, options.anchorRestS),
  ];
}

export function planSportDay(random: Random, options: DayOptions): Phase[] {
  return range(options.pitchCount).flatMap(() => {
    const heightM = random.getUniform(...options.pitchHeightM);
    return [
      createRunPhase(random, heightM, { ...SPORT_STYLE, speedMps: options.climbSpeedMps }),
      createRestPhase(random, LOWER_OFF_SETUP_S),
      createRunPhase(random, -heightM, LOWER_OFF_STYLE),
      createRestPhase(random, options.belayRestS),
    ];
  });
}

export function planCanyonDay(random: Random, options: DayOptions): Phase[] {
  const heightsM = range(options.pitchCount).map(
    () => random.getUniform(0.35, 1) * options.maxRappelHeightM,
  );
  return planRappels(random, heightsM, options);
}

export function planStationaryDay(): Phase[] {
  return [{ kind: null, steps: [[3 * 60 * 60, 0]] }];
}
