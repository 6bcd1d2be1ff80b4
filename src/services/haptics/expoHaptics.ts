import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { Vibration } from "react-native";

import type { HapticPattern, Haptics } from "./haptics";

const WARNING_DURATION_MS = 800;

const PATTERN_PLAYERS: Record<HapticPattern, () => void> = {
  selection: () => void selectionAsync().catch(console.warn),
  confirmation: () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(console.warn),
  // Haptic feedback is too faint for a pocket, and iOS ignores it in the background.
  warning: () => Vibration.vibrate(WARNING_DURATION_MS),
};

export const expoHaptics: Haptics = { playPattern: (pattern) => PATTERN_PLAYERS[pattern]() };
