import type { RunKind } from "../trackerTypes";
import type { SegmentType } from "../types";
import { estimateRemaining, type RemainingEstimates } from "./estimates";
import type { FiguresContext } from "./figuresContext";
import { estimateTimeToFinish } from "./finishEstimate";
import { getLatestProgress, getTotalProgress, isEntryOpen, type Totals } from "./totals";

const HOUR_MS = 3_600_000;
const DRIFT_NOTE_THRESHOLD_MS = 3 * HOUR_MS;
const METABOLIC_EQUIVALENTS: Record<SegmentType, number> = { climb: 8, rappel: 5, rest: 1.5 };

export type ClimbState = SegmentType | "idle";

/** The figures that accumulate over a climb. Gaps count toward none of them. */
export interface CumulativeFigures {
  ascentHeightM: number;
  ascentDistanceM: number;
  /** Never negative. */
  descentHeightM: number;
  descentDistanceM: number;
  pitchCount: number;
  rappelCount: number;
  /** Rests outside pitches and rappels: the rest entries of the log. */
  restCount: number;
  climbTimeMs: number;
  rappelTimeMs: number;
  /** Includes the stops inside pitches and rappels. */
  restTimeMs: number;
  /** Null without a body weight. */
  caloriesKcal: number | null;
  /** Route distance up and down, divided by the moving time. Null before the first movement. */
  averageSpeedMps: number | null;
  showDriftNote: boolean;
}

/** The figures of one moment of a climb. An undefined figure is null. */
export interface ClimbFigures extends CumulativeFigures, RemainingEstimates {
  state: ClimbState;
  /** 0 when `state` is `idle`. */
  stateDurationMs: number;
  elapsedMs: number;
  heightM: number;
  /** Null outside a pitch. */
  pitchNo: number | null;
  /** Null outside a rappel. */
  rappelNo: number | null;
  /** Kind of the open pitch or rappel, or else of the last one. Null before the first. */
  latestRunKind: RunKind | null;
  latestRunDistanceM: number;
  /** Length in the reference plan of the open pitch, or of the next one during a rest. */
  referencePitchDistanceM: number | null;
  /** Elapsed time until the party is back down, belays and rigging included. */
  timeToFinishMs: number | null;
}

export function calculateFigures(context: FiguresContext): ClimbFigures {
  const { totals, heightM, isIdle, setup, referencePlan } = context;
  const pitchNo = isEntryOpen(totals, "pitch") ? totals.pitch.count : null;
  const rappelNo = isEntryOpen(totals, "rappel") ? totals.rappel.count : null;
  const referencePitch = referencePlan?.pitches[pitchNo ? pitchNo - 1 : totals.pitch.count];
  const remaining = estimateRemaining(context);
  return {
    ...calculateCumulativeFigures(totals, setup.bodyKg),
    ...remaining,
    state: isIdle ? "idle" : (totals.lastSegment?.type ?? "idle"),
    stateDurationMs: isIdle ? 0 : totals.stateDurationMs,
    elapsedMs: totals.elapsedMs,
    heightM,
    pitchNo,
    rappelNo,
    latestRunKind: totals.lastDirection,
    latestRunDistanceM: getLatestProgress(totals, totals.lastDirection ?? "pitch").distanceM,
    referencePitchDistanceM: rappelNo ? null : (referencePitch?.distanceM ?? null),
    timeToFinishMs: estimateTimeToFinish(context, remaining),
  };
}

export function calculateCumulativeFigures(
  totals: Totals,
  bodyKg: number | null,
): CumulativeFigures {
  const { timeMs } = totals;
  const ascent = getTotalProgress(totals, "pitch");
  const descent = getTotalProgress(totals, "rappel");
  const movingTimeS = (timeMs.climb + timeMs.rappel) / 1000;
  return {
    ascentHeightM: ascent.heightM,
    ascentDistanceM: ascent.distanceM,
    descentHeightM: descent.heightM,
    descentDistanceM: descent.distanceM,
    pitchCount: totals.pitch.count,
    rappelCount: totals.rappel.count,
    restCount: totals.restCount,
    climbTimeMs: timeMs.climb,
    rappelTimeMs: timeMs.rappel,
    restTimeMs: timeMs.rest,
    caloriesKcal: bodyKg === null ? null : calculateCalories(timeMs, bodyKg),
    averageSpeedMps: movingTimeS > 0 ? (ascent.distanceM + descent.distanceM) / movingTimeS : null,
    // The weather changes during a gap too, so this is the one figure that includes gaps.
    showDriftNote: (totals.lastSegment?.endT ?? 0) > DRIFT_NOTE_THRESHOLD_MS,
  };
}

function calculateCalories(timeMs: Record<SegmentType, number>, bodyKg: number): number {
  const { climb, rappel, rest } = METABOLIC_EQUIVALENTS;
  return ((climb * timeMs.climb + rappel * timeMs.rappel + rest * timeMs.rest) * bodyKg) / HOUR_MS;
}
