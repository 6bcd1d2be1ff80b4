export type HapticPattern = "confirmation" | "warning" | "selection";

export interface Haptics {
  playPattern: (pattern: HapticPattern) => void;
}
