import type { ChartZoom } from "./hooks/useChartZoom";
import { getDuration, isTimeVisible } from "./visibleSpan";

const STEP_FACTORS = { in: 2, out: 0.5 };

/** Zooms by one step around `anchorT` if that is visible, and otherwise around the centre. */
export function stepZoom(
  { visibleSpan, zoomBy }: ChartZoom,
  direction: keyof typeof STEP_FACTORS,
  anchorT: number | null,
): void {
  const anchorFraction =
    anchorT !== null && isTimeVisible(visibleSpan, anchorT)
      ? (anchorT - visibleSpan.startT) / getDuration(visibleSpan)
      : 0.5;
  zoomBy(STEP_FACTORS[direction], anchorFraction);
}
