import { useMemo, useState } from "react";

import type { TimeSpan } from "@/features/tracking/figures/logEntries";

import { fitSpan, getDuration, MIN_VISIBLE_DURATION_MS, panSpan, zoomSpan } from "../visibleSpan";

export interface ChartZoom {
  /** The whole time axis. */
  domain: TimeSpan;
  visibleSpan: TimeSpan;
  isZoomed: boolean;
  canZoomIn: boolean;
  /** The time at `anchorFraction` of the chart's width keeps its position. */
  zoomBy: (factor: number, anchorFraction: number) => void;
  /** `fraction` is a share of the chart's width. A positive value shows later times. */
  panBy: (fraction: number) => void;
  resetZoom: () => void;
}

const UNZOOMED_SPAN: TimeSpan = { startT: 0, endT: Infinity };

/** Holds the visible part of a time axis that runs from `startT` to `endT`. */
export function useChartZoom(endT: number, startT = 0): ChartZoom {
  const [requestedSpan, setRequestedSpan] = useState(UNZOOMED_SPAN);

  return useMemo(() => {
    const domain = { startT, endT };
    const fitToDomain = (span: TimeSpan): TimeSpan =>
      fitSpan(span.startT, getDuration(span), domain);
    const visibleSpan = fitToDomain(requestedSpan);
    return {
      domain,
      visibleSpan,
      isZoomed: getDuration(visibleSpan) < getDuration(domain),
      canZoomIn: getDuration(visibleSpan) > MIN_VISIBLE_DURATION_MS,
      zoomBy: (factor, anchorFraction) =>
        setRequestedSpan((span) => zoomSpan(fitToDomain(span), factor, anchorFraction, domain)),
      panBy: (fraction) => setRequestedSpan((span) => panSpan(fitToDomain(span), fraction, domain)),
      resetZoom: () => setRequestedSpan(UNZOOMED_SPAN),
    };
  }, [requestedSpan, startT, endT]);
}
