import type { RoutePreset, Settings } from "@/features/settings/types";
import {
  createReferencePlan,
  sumReferenceField,
  type ReferencePlan,
} from "@/features/tracking/figures/referencePlan";
import { INPUT_RANGES } from "@/features/tracking/limits";
import { isMultiPitchRoute } from "@/features/tracking/rope/usableRopeLength";
import { getWarningZones } from "@/features/tracking/rope/warningZones";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { RunKind } from "@/features/tracking/trackerTypes";
import type { ClimbRecord, RouteSetup } from "@/features/tracking/types";
import { formatLength } from "@/lib/formatNumber";

type PresetValues = Pick<RoutePreset, "routeType" | "slopeDeg" | "ropeLengthM">;

const NO_BREAK_SPACE = "\u00A0";

const BLANK_SETUP: RouteSetup = {
  name: "",
  routeType: "multi",
  slopeDeg: 75,
  ropeLengthM: 60,
  rappelRigging: "doubled",
  plannedHeightM: null,
  plannedPitches: null,
};

export function selectPresetValues({
  routeType,
  slopeDeg,
  ropeLengthM,
}: PresetValues): PresetValues {
  return { routeType, slopeDeg, ropeLengthM };
}

/** Returns the last route, or the first multi-pitch preset before any recording. */
export function createInitialSetup(
  { lastRouteSetup }: Settings,
  presets: readonly RoutePreset[],
): RouteSetup {
  const preset = presets.find(({ routeType }) => routeType === BLANK_SETUP.routeType);
  return { ...BLANK_SETUP, ...(preset && selectPresetValues(preset)), ...lastRouteSetup };
}

function keepInRange(value: number, { min, max }: { min: number; max: number }): number | null {
  return value >= min && value <= max ? value : null;
}

/** A past climb as the setup and plan of a new one. */
export interface ReferenceRoute {
  setup: RouteSetup;
  plan: ReferencePlan;
}

export function createReferenceRoute(record: ClimbRecord): ReferenceRoute {
  const { climb } = record;
  const plan = createReferencePlan(createClimbTimeline(record));
  const heightM = Math.round(sumReferenceField(plan.pitches, "heightM"));
  const setup = {
    ...BLANK_SETUP,
    ...selectPresetValues(climb),
    name: climb.name,
    plannedPitches: keepInRange(plan.pitches.length, INPUT_RANGES.plannedPitches),
    plannedHeightM: isMultiPitchRoute(climb.routeType)
      ? keepInRange(heightM, INPUT_RANGES.plannedHeightM)
      : null,
  };
  return { setup, plan };
}

/** Says when the recording will warn and speak. */
export function describeAnnouncements(setup: RouteSetup, settings: Settings): string {
  const { ropeWarnMarginM, units, voiceIntervalMin } = settings;

  function formatThresholds(kind: RunKind): string {
    return getWarningZones(kind, { ...setup, ropeWarnMarginM, detectionSettings: settings })
      .map(({ startM }) => formatLength(startM, units).replace(" ", NO_BREAK_SPACE))
      .join(" and ");
  }

  const interval = voiceIntervalMin === 1 ? "minute" : `${voiceIntervalMin} minutes`;
  const status = voiceIntervalMin === 0 ? "is off" : `every ${interval}`;
  return `Rope warnings at ${formatThresholds("pitch")}, and at ${formatThresholds("rappel")} on rappel. Spoken status ${status}.`;
}
