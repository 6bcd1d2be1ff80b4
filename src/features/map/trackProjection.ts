import { tickStep } from "d3-array";

import type { Size } from "@/features/chart/chartLayout";
import type { PixelPoint } from "@/features/chart/svgPaths";
import { calculateOffset } from "@/features/tracking/geography";
import { formatLength } from "@/lib/formatNumber";
import { convertFromMetric, convertToMetric, LENGTH_UNITS, type UnitSystem } from "@/lib/units";
import type { Track, TrackPoint } from "@/services/map/trackMap";

/** Keeps the track clear of the north mark, the legend and the scale bar. */
const PADDING = { top: 20, bottom: 40, horizontal: 44 };
/** A smaller extent would magnify the GPS error. */
const MIN_EXTENT_M = 30;
const TARGET_SCALE_BAR_WIDTH = 60;

export interface TrackProjection {
  pixelsPerMetre: number;
  projectPoint: (point: TrackPoint) => PixelPoint;
}

export interface ScaleBar {
  width: number;
  label: string;
}

/** Fits `track` into `size`, with north up and one scale for both axes. */
export function createTrackProjection(track: Track, size: Size): TrackProjection {
  const { centre, latSpanDeg, lonSpanDeg } = track;
  const corner = calculateOffset(centre, {
    lat: centre.lat + latSpanDeg / 2,
    lon: centre.lon + lonSpanDeg / 2,
  });
  const innerWidth = Math.max(1, size.width - 2 * PADDING.horizontal);
  const innerHeight = Math.max(1, size.height - PADDING.top - PADDING.bottom);
  const pixelsPerMetre = Math.min(
    innerWidth / Math.max(MIN_EXTENT_M, 2 * corner.eastM),
    innerHeight / Math.max(MIN_EXTENT_M, 2 * corner.northM),
  );

  function projectPoint(point: TrackPoint): PixelPoint {
    const { eastM, northM } = calculateOffset(centre, point);
    return {
      x: size.width / 2 + eastM * pixelsPerMetre,
      y: PADDING.top + innerHeight / 2 - northM * pixelsPerMetre,
      type: point.type,
    };
  }

  return { pixelsPerMetre, projectPoint };
}

/** Returns a bar whose length is a round number in the display unit. */
export function createScaleBar(pixelsPerMetre: number, units: UnitSystem): ScaleBar {
  const unit = LENGTH_UNITS[units];
  const targetLength = convertFromMetric(TARGET_SCALE_BAR_WIDTH / pixelsPerMetre, unit);
  const lengthM = convertToMetric(tickStep(0, targetLength, 1), unit);
  return { width: lengthM * pixelsPerMetre, label: formatLength(lengthM, units) };
}
