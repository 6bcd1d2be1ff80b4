import { useEffect, useEffectEvent } from "react";

import { getDuration, getTimeAtFraction } from "../visibleSpan";
import type { ChartZoom } from "./useChartZoom";

/** Centres the span from `startT` to `endT` when it changes to one that is wholly out of view. */
export function useAutoPan(
  { visibleSpan, isZoomed, panBy }: ChartZoom,
  startT: number | null,
  endT: number | null,
): void {
  const revealSpan = useEffectEvent((spanStartT: number, spanEndT: number) => {
    if (!isZoomed || (spanEndT >= visibleSpan.startT && spanStartT <= visibleSpan.endT)) return;
    const offsetMs = (spanStartT + spanEndT) / 2 - getTimeAtFraction(visibleSpan, 0.5);
    panBy(offsetMs / getDuration(visibleSpan));
  });

  useEffect(() => {
    if (startT !== null && endT !== null) revealSpan(startT, endT);
  }, [startT, endT]);
}
