import type { Detection } from "../detection/detector";
import { getProgress, type Point } from "../detection/movement";
import { getRunKind } from "../detection/run";
import { getGaugedRun } from "../detection/runState";
import { roundToCentimetres, roundToDecimals } from "../rounding";
import { calculateRouteDistance } from "../routeDistance";
import type { RopeGauge, RunKind, TrackerConfig } from "../trackerTypes";
import { getUsableRopeLength } from "./usableRopeLength";
import { findWarning, getWarningZones } from "./warningZones";

/** A rappel warns earlier by the distance of this time, to cover smoothing and speech. */
const RAPPEL_LEAD_S = 3;
const MAX_RAPPEL_LEAD_M = 2.5;
/** Noise makes the origin uncertain, and an early warning is safer than a late one. */
const LEAD_PER_NOISE = 2;
const MAX_NOISE_LEAD_M = 0.5;

export interface GaugeState {
  /** Replaces the start of the run as the origin, after the gauge was off. */
  zeroPoint: Point | null;
  isMuted: boolean;
  isOff: boolean;
}

/** Returns the distance by which a warning comes early. */
export function calculateWarningLead(
  kind: RunKind,
  { motion, noiseM }: Detection,
  slopeDeg: number,
): number {
  const noiseLeadM = roundToDecimals(Math.min(MAX_NOISE_LEAD_M, LEAD_PER_NOISE * noiseM), 1);
  const descentMps = kind === "rappel" ? Math.max(0, -motion.speedMps) : 0;
  const speedLeadM = calculateRouteDistance(descentMps * RAPPEL_LEAD_S, slopeDeg);
  return noiseLeadM + Math.min(MAX_RAPPEL_LEAD_M, speedLeadM);
}

export function readGauge(
  detection: Detection,
  { zeroPoint, isMuted, isOff }: GaugeState,
  config: TrackerConfig,
): RopeGauge {
  const run = getGaugedRun(detection.runs);
  const kind = run ? getRunKind(run) : "pitch";
  const heightM = run ? getProgress(run.direction, zeroPoint ?? run.start, detection.motion) : 0;
  const ropeOutM = roundToCentimetres(
    calculateRouteDistance(Math.max(0, heightM), config.slopeDeg),
  );
  const warningZones = getWarningZones(kind, config);
  const leadM = calculateWarningLead(kind, detection, config.slopeDeg);
  return {
    kind: run && kind,
    ropeOutM,
    usableLengthM: getUsableRopeLength(kind, config),
    warningZones,
    warning: run && !isOff ? findWarning(warningZones, ropeOutM, leadM) : null,
    isMuted,
    isOff,
  };
}
