import { STYLE_PRESET_NAMES, STYLE_PRESETS } from "@/features/tracking/stylePresets";
import type { DetectionSettings } from "@/features/tracking/types";

import type { Settings } from "./types";

/** Covers the rounding of a speed that is typed in ft/min. */
const THRESHOLD_TOLERANCE = 0.0003;

/** Returns the preset whose thresholds all equal those of `settings`, or `custom`. */
export function findStylePreset(settings: DetectionSettings): Settings["stylePreset"] {
  const presetName = STYLE_PRESET_NAMES.find((name) =>
    Object.entries(STYLE_PRESETS[name]).every(
      ([key, value]) =>
        Math.abs(Number(settings[key as keyof DetectionSettings]) - value) < THRESHOLD_TOLERANCE,
    ),
  );
  return presetName ?? "custom";
}

/** Formats as `4 min 30 s` or `6 min`. */
function formatRestDuration(durationS: number): string {
  const minutesText = `${Math.floor(durationS / 60)} min`;
  return durationS % 60 === 0 ? minutesText : `${minutesText} ${durationS % 60} s`;
}

const EXTRA_DURATIONS_S = { minBelayRestS: [90, 210, 480, 600], minAnchorRestS: [60, 300] };

/** Lists the choices for a rest threshold. They include each preset's value and the current one. */
export function listRestOptions(
  key: keyof typeof EXTRA_DURATIONS_S,
  settings: DetectionSettings,
): { value: number; label: string }[] {
  const knownDurationsS = [...Object.values(STYLE_PRESETS), settings].map((source) => source[key]);
  return [...new Set([...knownDurationsS, ...EXTRA_DURATIONS_S[key]])]
    .sort((first, second) => first - second)
    .map((durationS) => ({ value: durationS, label: formatRestDuration(durationS) }));
}
