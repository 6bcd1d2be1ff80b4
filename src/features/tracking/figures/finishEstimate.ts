import type { RemainingEstimate, RemainingEstimates } from "./estimates";
import type { FiguresContext } from "./figuresContext";
import { getReferenceRappels, isDescending } from "./planProgress";
import { sumReferenceField, type ReferenceEntry } from "./referencePlan";
import { isEntryOpen, type DirectionTotals } from "./totals";
import { isMultiPitchRoute } from "../rope/usableRopeLength";

/** Rigging, two climbers' descents and pulling the rope, until a cycle has been measured. */
const DEFAULT_RAPPEL_CYCLE_MS = 10 * 60_000;

/**
 * Estimates the elapsed time until the party is back down, belays and rigging included.
 * Returns null without a plan, and without a reference plan until a pitch cycle is complete.
 */
export function estimateTimeToFinish(
  context: FiguresContext,
  { toTop, toBase }: RemainingEstimates,
): number | null {
  const ascentMs = isDescending(context) ? 0 : estimateAscentTime(context, toTop.count);
  const descentMs = estimateDescentTime(context, toBase);
  return ascentMs === null || descentMs === null ? null : Math.round(ascentMs + descentMs);
}

function estimateAscentTime(context: FiguresContext, pitchesLeft: number | null): number | null {
  const { totals, referencePlan, setup } = context;
  if (referencePlan) {
    const { pitches, rappels } = referencePlan;
    const lowerOffs = isMultiPitchRoute(setup.routeType) ? [] : rappels;
    const cycles = pitches.map((pitch, index) => ({
      ...pitch,
      cycleTimeMs: pitch.cycleTimeMs + (lowerOffs[index]?.cycleTimeMs ?? 0),
    }));
    return estimateFromReference(totals.pitch, cycles, totals.elapsedMs);
  }
  if (pitchesLeft === null) return null;
  const cycleMs = calculateMeanCycle(totals.pitch);
  if (cycleMs === null) return pitchesLeft === 0 && !isEntryOpen(totals, "pitch") ? 0 : null;
  return calculateCycleLeft(totals.pitch, cycleMs, totals.elapsedMs) + pitchesLeft * cycleMs;
}

function estimateDescentTime(context: FiguresContext, toBase: RemainingEstimate): number | null {
  const isMultiPitch = isMultiPitchRoute(context.setup.routeType);
  // On a day of single pitches, each pitch's cycle already includes its lower-off.
  if (toBase.count === 0 || (!isMultiPitch && !isDescending(context))) return 0;
  // A lower-off and a walk-off need no rigging.
  if (!isMultiPitch || toBase.count === null) return toBase.timeMs;
  return estimateRappelTime(context, toBase.count);
}

function estimateRappelTime(context: FiguresContext, rappelsLeft: number): number {
  const { totals } = context;
  const referenceRappels = getReferenceRappels(context);
  if (totals.rappel.count < referenceRappels.length) {
    return estimateFromReference(totals.rappel, referenceRappels, totals.elapsedMs);
  }
  const cycleMs = calculateMeanCycle(totals.rappel) ?? DEFAULT_RAPPEL_CYCLE_MS;
  if (!isDescending(context)) return rappelsLeft * cycleMs;
  const laterCount = rappelsLeft - (isEntryOpen(totals, "rappel") ? 1 : 0);
  return calculateCycleLeft(totals.rappel, cycleMs, totals.elapsedMs) + laterCount * cycleMs;
}

/** Scales the recorded cycles that remain by today's pace on the finished ones. */
function estimateFromReference(
  direction: DirectionTotals,
  entries: readonly ReferenceEntry[],
  elapsedMs: number,
): number {
  const recordedMs = sumReferenceField(entries.slice(0, direction.cycleCount), "cycleTimeMs");
  const paceRatio = recordedMs > 0 ? direction.cycleTimeMs / recordedMs : 1;
  const currentCycleMs = (entries[direction.count - 1]?.cycleTimeMs ?? 0) * paceRatio;
  const laterMs = sumReferenceField(entries.slice(direction.count), "cycleTimeMs") * paceRatio;
  return calculateCycleLeft(direction, currentCycleMs, elapsedMs) + laterMs;
}

function calculateMeanCycle({ cycleTimeMs, cycleCount }: DirectionTotals): number | null {
  return cycleCount > 0 ? cycleTimeMs / cycleCount : null;
}

function calculateCycleLeft(
  direction: DirectionTotals,
  cycleMs: number,
  elapsedMs: number,
): number {
  return Math.max(0, direction.latestStartMs + cycleMs - elapsedMs);
}
