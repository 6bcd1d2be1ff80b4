import { useWindowDimensions } from "react-native";

import { clampValue } from "@/lib/clampValue";

const WINDOW_HEIGHT_FRACTION = 0.22;

/** A chart in the editor is shorter on a small phone, so that its controls show with it. */
export function useChartHeight(): number {
  return clampValue(Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION), 120, 220);
}
