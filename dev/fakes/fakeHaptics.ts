import type { HapticPattern, Haptics } from "@/services/haptics/haptics";

export interface FakeHaptics extends Haptics {
  playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, playPattern: (pattern) => playedPatterns.push(pattern) };
}
