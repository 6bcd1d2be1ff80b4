import type { Motion } from "../detection/motionDetector";
import { getProgress, type Point } from "../detection/movement";
import { getRunKind, type Run } from "../detection/run";
import { roundToCentimetres } from "../rounding";
import { calculateRouteDistance } from "../routeDistance";
import type { RopeGauge, TrackerConfig } from "../trackerTypes";
import { getUsableRopeLength } from "./usableRopeLength";
import { findWarning, getWarningZones } from "./warningZones";

/** A rappel warns earlier by the distance of this time, to cover smoothing and speech. */
const RAPPEL_LEAD_S = 3;
const MAX_RAPPEL_LEAD_M = 2.5;

export interface GaugeState {
  /** Replaces the start of the run as the origin, after the gauge was off. */
  zeroPoint: Point | null;
  isMuted: boolean;
  isOff: boolean;
}

export function calculateRappelLead({ speedMps }: Motion, slopeDeg: number): number {
  const leadM = calculateRouteDistance(-speedMps * RAPPEL_LEAD_S, slopeDeg);
  return Math.min(MAX_RAPPEL_LEAD_M, Math.max(0, leadM));
}

export function readGauge(
  run: Run | null,
  motion: Motion,
  { zeroPoint, isMuted, isOff }: GaugeState,
  config: TrackerConfig,
): RopeGauge {
  const kind = run && getRunKind(run);
  const heightM = run ? Math.max(0, getProgress(run.direction, zeroPoint ?? run.start, motion)) : 0;
  const ropeOutM = roundToCentimetres(calculateRouteDistance(heightM, config.slopeDeg));
  const warningZones = getWarningZones(kind ?? "pitch", config);
  const leadM = kind === "rappel" ? calculateRappelLead(motion, config.slopeDeg) : 0;
  return {
    kind,
    ropeOutM,
    usableLengthM: getUsableRopeLength(kind ?? "pitch", config),
    warningZones,
    warning: run && !isOff ? findWarning(warningZones, ropeOutM, leadM) : null,
    isMuted,
    isOff,
  };
}
