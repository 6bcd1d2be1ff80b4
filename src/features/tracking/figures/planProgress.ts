import type { FiguresContext } from "./figuresContext";
import type { ReferencePlan } from "./referencePlan";
import { getLatestProgress, getTotalProgress } from "./totals";
import { isMultiPitchRoute, isOffRope } from "../rope/usableRopeLength";

/** A remaining height under this is barometric drift, not another pitch or rappel. */
export const HEIGHT_TOLERANCE_M = 4;
/** A descent that follows this fraction of `plannedHeightM` starts from the top. */
const TOP_HEIGHT_FRACTION = 0.9;
const MIN_CANYON_DESCENT_RATIO = 2;

/** Returns null where neither `plannedPitches` nor a reference plan gives a count. */
export function countPlannedPitchesLeft({
  setup,
  referencePlan,
  totals,
}: FiguresContext): number | null {
  const plannedCount = setup.plannedPitches ?? referencePlan?.pitches.length;
  return plannedCount === undefined ? null : Math.max(0, plannedCount - totals.pitch.count);
}

export function isPlanMet(context: FiguresContext): boolean {
  const topHeightM = (context.setup.plannedHeightM ?? Infinity) * TOP_HEIGHT_FRACTION;
  const ascentM = getTotalProgress(context.totals, "pitch").heightM;
  return countPlannedPitchesLeft(context) === 0 || ascentM >= topHeightM;
}

export function isMostlyDescent(ascentM: number, descentM: number): boolean {
  return descentM >= HEIGHT_TOLERANCE_M && descentM > MIN_CANYON_DESCENT_RATIO * ascentM;
}

/** True for a descent with no planned pitches, where `plannedHeightM` is a depth. */
export function isCanyon(context: FiguresContext): boolean {
  const { totals } = context;
  if (totals.lastDirection !== "rappel" || countPlannedPitchesLeft(context) !== null) return false;
  return isMostlyDescent(
    getTotalProgress(totals, "pitch").heightM,
    getTotalProgress(totals, "rappel").heightM,
  );
}

/**
 * Tells whether the final descent has begun. A short downward move, a rappel to the start of the
 * planned pitches and a lower-off between planned sport routes don't begin it.
 */
export function isDescending(context: FiguresContext): boolean {
  const { totals } = context;
  if (totals.lastDirection !== "rappel") return false;
  if (getTotalProgress(totals, "rappel").heightM < HEIGHT_TOLERANCE_M) return false;
  const hasLeftRoute = totals.pitch.count > 0 && isMultiPitchRoute(context.setup.routeType);
  return hasLeftRoute || !countPlannedPitchesLeft(context);
}

/** True where the latest movement is a descent that is longer than the rope allows. */
export function isWalkingOff({ totals, setup }: FiguresContext): boolean {
  const { distanceM } = getLatestProgress(totals, "rappel");
  return totals.lastDirection === "rappel" && isOffRope(distanceM, setup.ropeLengthM);
}

/** Returns no rappels for lower-offs and for a retreat, where the recorded descent doesn't apply. */
export function getReferenceRappels(context: FiguresContext): ReferencePlan["rappels"] {
  const isRetreat = isDescending(context) && !isPlanMet(context);
  return isMultiPitchRoute(context.setup.routeType) && !isRetreat
    ? (context.referencePlan?.rappels ?? [])
    : [];
}
