import { DEFAULT_DETECTION_SETTINGS } from "@/features/tracking/stylePresets";

import type { RoutePreset, Settings } from "./types";

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_DETECTION_SETTINGS,
  units: "metric",
  bodyKg: 70,
  voiceIntervalMin: 5,
  voiceItems: ["state", "height", "ropeOut", "elapsedTime"],
  ropeWarnMarginM: 5,
  stylePreset: "normal",
  triggersEnabled: false,
  keepAwakeEnabled: true,
  shareIncludesTrack: true,
  shareIncludesBodyWeight: true,
  lastRouteSetup: null,
};

export const DEFAULT_ROUTE_PRESETS: Omit<RoutePreset, "id">[] = [
  { name: "Single pitch", routeType: "single", slopeDeg: 85, ropeLengthM: 60 },
  { name: "Sport", routeType: "sport", slopeDeg: 90, ropeLengthM: 60 },
  { name: "Multi-pitch", routeType: "multi", slopeDeg: 75, ropeLengthM: 60 },
  { name: "Alpine", routeType: "alpine", slopeDeg: 60, ropeLengthM: 60 },
];
