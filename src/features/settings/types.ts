import type { StylePresetName } from "@/features/tracking/stylePresets";
import type { DetectionSettings, RouteSetup } from "@/features/tracking/types";
import type { UnitSystem } from "@/lib/units";

/** The parts of a spoken status, in the order in which they are spoken. */
export const VOICE_ITEMS = [
  "state",
  "height",
  "ropeOut",
  "totalDistance",
  "elapsedTime",
  "remaining",
  "finishTime",
  "averageSpeed",
  "calories",
] as const;
export type VoiceItem = (typeof VOICE_ITEMS)[number];

export interface Settings extends DetectionSettings {
  units: UnitSystem;
  bodyKg: number;
  /** 0 turns the periodic status off. */
  voiceIntervalMin: number;
  voiceItems: VoiceItem[];
  ropeWarnMarginM: number;
  /** `custom` once a threshold differs from its preset. */
  stylePreset: StylePresetName | "custom";
  triggersEnabled: boolean;
  keepAwakeEnabled: boolean;
  shareIncludesTrack: boolean;
  shareIncludesBodyWeight: boolean;
  /** Fills the next setup. Rigging is omitted, because it must be chosen anew for each climb. */
  lastRouteSetup: Omit<RouteSetup, "rappelRigging"> | null;
}

export interface RoutePreset extends Pick<
  RouteSetup,
  "name" | "routeType" | "slopeDeg" | "ropeLengthM"
> {
  id: number;
}

/** Has no `id` until it is saved. */
export type RoutePresetDraft = Omit<RoutePreset, "id"> & { id?: number };
