import { getUsableRopeLength, isMultiPitchRoute } from "../rope/usableRopeLength";
import { roundToCentimetres } from "../rounding";
import { calculateRouteDistance } from "../routeDistance";
import type { FiguresContext } from "./figuresContext";
import { sumReferenceField, type ReferencePlan } from "./referencePlan";
import { getLatestProgress, getTotalProgress, isEntryOpen, type Totals } from "./totals";

/** Before the first rappel, the descent is assumed to be this many times faster than the ascent. */
const DEFAULT_RAPPEL_RATE_FACTOR = 2;
/** A descent that follows this fraction of `plannedHeightM` starts from the top. */
const TOP_HEIGHT_FRACTION = 0.9;
/** A remaining height under this is barometric drift, not another pitch or rappel. */
const HEIGHT_TOLERANCE_M = 4;

/** What is left in one direction. Each field is null where it is unknown. */
export interface RemainingEstimate {
  /** Moving time only. */
  timeMs: number | null;
  heightM: number | null;
  distanceM: number | null;
  /** Pitches not yet begun, or rappels not yet finished. */
  count: number | null;
}

export interface RemainingEstimates {
  toTop: RemainingEstimate;
  toBase: RemainingEstimate;
}

const UNKNOWN: RemainingEstimate = { timeMs: null, heightM: null, distanceM: null, count: null };
const FINISHED: RemainingEstimate = { timeMs: 0, heightM: 0, distanceM: 0, count: 0 };

export function estimateRemaining(context: FiguresContext): RemainingEstimates {
  const { setup, referencePlan } = context;
  if (setup.plannedHeightM === null && setup.plannedPitches === null && referencePlan === null) {
    return { toTop: UNKNOWN, toBase: UNKNOWN };
  }
  const toTop = isDescending(context) && isPlanMet(context) ? FINISHED : estimateAscent(context);
  const ascentLeftM = isDescending(context) ? 0 : toTop.heightM;
  if (ascentLeftM === null) return { toTop, toBase: UNKNOWN };
  return { toTop, toBase: estimateDescent(context, context.heightM + ascentLeftM) };
}

/**
 * Tells whether the final descent has begun. A short downward move, a rappel to the start of the
 * planned pitches and a lower-off between planned sport routes don't begin it.
 */
export function isDescending(context: FiguresContext): boolean {
  const { totals } = context;
  if (totals.lastDirection !== "rappel") return false;
  if (getTotalProgress(totals, "rappel").heightM < HEIGHT_TOLERANCE_M) return false;
  if (totals.pitch.count === 0) return isPlanMet(context);
  return isMultiPitchRoute(context.setup.routeType) || !countPlannedPitchesLeft(context);
}

function isPlanMet(context: FiguresContext): boolean {
  const topHeightM = (context.setup.plannedHeightM ?? Infinity) * TOP_HEIGHT_FRACTION;
  const ascentM = getTotalProgress(context.totals, "pitch").heightM;
  return countPlannedPitchesLeft(context) === 0 || ascentM >= topHeightM;
}

function countPlannedPitchesLeft({ setup, referencePlan, totals }: FiguresContext): number | null {
  const plannedCount = setup.plannedPitches ?? referencePlan?.pitches.length;
  return plannedCount === undefined ? null : Math.max(0, plannedCount - totals.pitch.count);
}

function estimateAscent(context: FiguresContext): RemainingEstimate {
  const plannedCount = countPlannedPitchesLeft(context);
  const heightLeftM = estimateAscentHeight(context, plannedCount);
  if (heightLeftM === null) return { ...UNKNOWN, count: plannedCount };
  const heightM = Math.max(0, roundToCentimetres(heightLeftM));
  return {
    timeMs: calculateMovingTime(heightM, calculateVerticalRate(context.totals, "pitch")),
    heightM,
    distanceM: roundToCentimetres(calculateRouteDistance(heightM, context.setup.slopeDeg)),
    count: plannedCount ?? derivePitchesLeft(context.totals, heightM),
  };
}

function estimateAscentHeight(context: FiguresContext, pitchesLeft: number | null): number | null {
  const { totals, setup, referencePlan } = context;
  if (referencePlan) {
    const { pitches } = referencePlan;
    const openPitchLeftM = calculateOpenPitchLeft(totals, pitches[totals.pitch.count - 1]?.heightM);
    return openPitchLeftM + sumReferenceField(pitches.slice(totals.pitch.count), "heightM");
  }
  if (setup.plannedHeightM !== null) return setup.plannedHeightM - context.heightM;
  const meanHeightM = calculateMeanPitchHeight(totals);
  if (meanHeightM === null || pitchesLeft === null) return null;
  return calculateOpenPitchLeft(totals, meanHeightM) + pitchesLeft * meanHeightM;
}

function derivePitchesLeft(totals: Totals, heightLeftM: number): number | null {
  if (heightLeftM < HEIGHT_TOLERANCE_M) return 0;
  const meanHeightM = calculateMeanPitchHeight(totals);
  if (meanHeightM === null) return null;
  const laterHeightM = heightLeftM - calculateOpenPitchLeft(totals, meanHeightM);
  return Math.max(0, Math.ceil((laterHeightM - HEIGHT_TOLERANCE_M) / meanHeightM));
}

/** An open pitch is excluded, because its partial height would lower the mean. */
function calculateMeanPitchHeight(totals: Totals): number | null {
  const { count, earlier } = totals.pitch;
  const meanHeightM = isEntryOpen(totals, "pitch")
    ? earlier.heightM / (count - 1)
    : getTotalProgress(totals, "pitch").heightM / count;
  return meanHeightM > 0 ? meanHeightM : null;
}

function calculateOpenPitchLeft(totals: Totals, expectedHeightM = 0): number {
  if (!isEntryOpen(totals, "pitch")) return 0;
  return Math.max(0, expectedHeightM - getLatestProgress(totals, "pitch").heightM);
}

function estimateDescent(context: FiguresContext, topHeightM: number): RemainingEstimate {
  const { totals, setup, referencePlan } = context;
  const heightM = Math.max(0, roundToCentimetres(topHeightM - getBaseHeight(referencePlan)));
  const distanceM = roundToCentimetres(calculateRouteDistance(heightM, setup.slopeDeg));
  const rateMps =
    calculateVerticalRate(totals, "rappel") ||
    calculateVerticalRate(totals, "pitch") * DEFAULT_RAPPEL_RATE_FACTOR;
  return {
    timeMs: calculateMovingTime(heightM, rateMps),
    heightM,
    distanceM,
    count: heightM < HEIGHT_TOLERANCE_M ? 0 : countRappelsLeft(context, distanceM),
  };
}

/** The start, or the bottom of a reference climb that descends more than it climbs (a canyon). */
function getBaseHeight(plan: ReferencePlan | null): number {
  if (!plan) return 0;
  const ascentM = sumReferenceField(plan.pitches, "heightM");
  const descentM = sumReferenceField(plan.rappels, "heightM");
  return descentM > 2 * ascentM ? ascentM - descentM : 0;
}

function countRappelsLeft(context: FiguresContext, distanceM: number): number {
  const { totals, setup } = context;
  const finishedCount = totals.rappel.count - (isEntryOpen(totals, "rappel") ? 1 : 0);
  const referenceCount = getReferenceRappels(context).length - finishedCount;
  if (referenceCount > 0) return referenceCount;
  return Math.ceil(distanceM / getUsableRopeLength("rappel", setup));
}

/** Returns no rappels for lower-offs and for a retreat, where the recorded descent doesn't apply. */
export function getReferenceRappels(context: FiguresContext): ReferencePlan["rappels"] {
  const isRetreat = isDescending(context) && !isPlanMet(context);
  return isMultiPitchRoute(context.setup.routeType) && !isRetreat
    ? (context.referencePlan?.rappels ?? [])
    : [];
}

/** Returns 0 before the first movement in that direction. */
function calculateVerticalRate(totals: Totals, kind: "pitch" | "rappel"): number {
  const timeMs = totals.timeMs[kind === "pitch" ? "climb" : "rappel"];
  return timeMs > 0 ? getTotalProgress(totals, kind).heightM / (timeMs / 1000) : 0;
}

function calculateMovingTime(heightM: number, rateMps: number): number | null {
  if (heightM === 0) return 0;
  return rateMps > 0 ? Math.round((heightM / rateMps) * 1000) : null;
}
