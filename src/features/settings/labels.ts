import type { Settings, VoiceItem } from "./types";

export const STYLE_PRESET_LABELS: Record<Settings["stylePreset"], string> = {
  slow: "Slow",
  normal: "Normal",
  fast: "Fast",
  custom: "Custom",
};

export const VOICE_ITEM_LABELS: Record<VoiceItem, string> = {
  state: "State and pitch number",
  height: "Height above start",
  ropeOut: "Rope out",
  totalDistance: "Total distance",
  elapsedTime: "Elapsed time",
  remaining: "What's left to go",
  finishTime: "Finish time and sunset",
  averageSpeed: "Average speed",
  calories: "Calories",
};
