import { getUsableRopeLength, isMultiPitchRoute } from "../rope/usableRopeLength";
import { roundToCentimetres } from "../rounding";
import { calculateRouteDistance } from "../routeDistance";
import type { FiguresContext } from "./figuresContext";
import {
  countPlannedPitchesLeft,
  getReferenceRappels,
  HEIGHT_TOLERANCE_M,
  isCanyon,
  isDescending,
  isMostlyDescent,
  isPlanMet,
  isWalkingOff,
} from "./planProgress";
import { sumReferenceField } from "./referencePlan";
import { getLatestProgress, getTotalProgress, isEntryOpen, type Totals } from "./totals";

/** Before the first rappel, the descent is assumed to be this many times faster than the ascent. */
const DEFAULT_RAPPEL_RATE_FACTOR = 2;

/** What is left in one direction. Each field is null where it is unknown. */
export interface RemainingEstimate {
  /** Moving time only. */
  timeMs: number | null;
  heightM: number | null;
  distanceM: number | null;
  /** Pitches not yet begun, or rappels not yet finished. Null in a walk-off. */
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
  const toTop = estimateAscent(context);
  const ascentLeftM = estimateAscentBeforeDescent(context, toTop);
  if (ascentLeftM === null) return { toTop, toBase: UNKNOWN };
  return { toTop, toBase: estimateDescent(context, context.heightM + ascentLeftM) };
}

/** On a day of single pitches, the next descent is the lower-off of the current route. */
function estimateAscentBeforeDescent(
  context: FiguresContext,
  toTop: RemainingEstimate,
): number | null {
  const { totals, setup } = context;
  if (isMultiPitchRoute(setup.routeType)) return isDescending(context) ? 0 : toTop.heightM;
  return totals.lastDirection === "rappel" ? 0 : estimateAscentHeight(context, 0);
}

function estimateAscent(context: FiguresContext): RemainingEstimate {
  if (isCanyon(context)) return UNKNOWN;
  if (isDescending(context) && isPlanMet(context)) return FINISHED;
  const plannedCount = countPlannedPitchesLeft(context);
  const heightLeftM = estimateAscentHeight(context, plannedCount);
  if (heightLeftM === null) return { ...UNKNOWN, count: plannedCount };
  const heightM = roundToCentimetres(heightLeftM);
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
    const { count } = totals.pitch;
    const laterPitches = referencePlan.pitches.slice(count, count + (pitchesLeft ?? 0));
    const openPitchLeftM = calculateOpenPitchLeft(
      totals,
      referencePlan.pitches[count - 1]?.heightM,
    );
    return openPitchLeftM + sumReferenceField(laterPitches, "heightM");
  }
  if (setup.plannedHeightM !== null) {
    return Math.max(0, getRouteStartHeight(context) + setup.plannedHeightM - context.heightM);
  }
  const meanHeightM = calculateMeanPitchHeight(totals);
  if (meanHeightM === null || pitchesLeft === null) return null;
  return calculateOpenPitchLeft(totals, meanHeightM) + pitchesLeft * meanHeightM;
}

/** A multi-pitch route starts at 0, or lower where the party has rappelled to its start. */
function getRouteStartHeight({ totals, setup, heightM }: FiguresContext): number {
  if (!isMultiPitchRoute(setup.routeType)) return totals.ascentStartHeightM;
  return Math.min(0, totals.pitch.count === 0 ? heightM : totals.ascentStartHeightM);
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
  const { totals, setup } = context;
  const heightM = Math.max(0, roundToCentimetres(topHeightM - getBaseHeight(context)));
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

/** The start of the recording, the bottom of a canyon, or the start of the current single pitch. */
function getBaseHeight(context: FiguresContext): number {
  const { totals, setup, referencePlan } = context;
  if (isCanyon(context)) return -(setup.plannedHeightM ?? 0);
  const ascentM = sumReferenceField(referencePlan?.pitches ?? [], "heightM");
  const descentM = sumReferenceField(referencePlan?.rappels ?? [], "heightM");
  if (isMostlyDescent(ascentM, descentM)) return ascentM - descentM;
  return isMultiPitchRoute(setup.routeType) ? 0 : totals.ascentStartHeightM;
}

function countRappelsLeft(context: FiguresContext, distanceM: number): number | null {
  const { totals, setup } = context;
  const isRappelOpen = isEntryOpen(totals, "rappel");
  const finishedCount = totals.rappel.count - (isRappelOpen ? 1 : 0);
  const referenceCount = getReferenceRappels(context).length - finishedCount;
  if (referenceCount > 0) return referenceCount;
  if (isWalkingOff(context)) return null;
  const ropeOutM =
    isRappelOpen && isDescending(context) ? getLatestProgress(totals, "rappel").distanceM : 0;
  return Math.ceil((ropeOutM + distanceM) / getUsableRopeLength("rappel", setup));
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
