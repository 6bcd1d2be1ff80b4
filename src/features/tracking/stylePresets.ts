import type { DetectionSettings } from "./types";

export const STYLE_PRESET_NAMES = ["slow", "normal", "fast"] as const;
export type StylePresetName = (typeof STYLE_PRESET_NAMES)[number];

type DetectionThresholds = Omit<DetectionSettings, "countPitchAfterEveryRest">;

export const STYLE_PRESETS: Record<StylePresetName, DetectionThresholds> = {
  slow: { climbRateMinMps: 0.02, restWindowS: 30, minBelayRestS: 360, minAnchorRestS: 210 },
  normal: { climbRateMinMps: 0.03, restWindowS: 20, minBelayRestS: 270, minAnchorRestS: 150 },
  fast: { climbRateMinMps: 0.05, restWindowS: 15, minBelayRestS: 150, minAnchorRestS: 100 },
};

export const DEFAULT_DETECTION_SETTINGS: DetectionSettings = {
  ...STYLE_PRESETS.normal,
  countPitchAfterEveryRest: false,
};
