import type { Random } from "./random";
import type { Phase, TraceStep } from "./types";

export type Range = readonly [min: number, max: number];

/** Describes a pitch or rappel as moves separated by stops. */
export interface MovementStyle {
  speedMps: Range;
  moveHeightM: Range;
  stopS: Range;
  /** Probability that a stop begins with a fall. */
  fallProbability: number;
}

const FALL_HEIGHT_M: Range = [2, 5];
const MIN_HEIGHT_FOR_FALL_M = 10;
const MIN_LAST_MOVE_M = 2;

export function createRestPhase(random: Random, durationS: Range): Phase {
  return { kind: null, steps: [createStop(random, durationS)] };
}

/** A positive `heightChangeM` gives a pitch, a negative one a rappel. */
export function createRunPhase(random: Random, heightChangeM: number, style: MovementStyle): Phase {
  const totalM = Math.abs(heightChangeM);
  const steps: TraceStep[] = [];
  let progressM = 0;

  function addMove(moveM: number): void {
    const durationS = Math.ceil(moveM / random.getUniform(...style.speedMps));
    steps.push([durationS, Math.sign(heightChangeM) * moveM]);
    progressM += moveM;
  }

  let moveM = random.getUniform(...style.moveHeightM);
  while (progressM + moveM + MIN_LAST_MOVE_M < totalM) {
    addMove(moveM);
    if (progressM > MIN_HEIGHT_FOR_FALL_M && random.getBoolean(style.fallProbability)) {
      const fallM = random.getUniform(...FALL_HEIGHT_M);
      steps.push([2, -fallM]);
      progressM -= fallM;
    }
    steps.push(createStop(random, style.stopS));
    moveM = random.getUniform(...style.moveHeightM);
  }
  addMove(totalM - progressM);
  return { kind: heightChangeM > 0 ? "pitch" : "rappel", steps };
}

function createStop(random: Random, durationS: Range): TraceStep {
  return [Math.round(random.getUniform(...durationS)), 0];
}
