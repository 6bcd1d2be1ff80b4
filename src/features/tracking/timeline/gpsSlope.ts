import type { TimeSpan } from "../figures/logEntries";
import { calculateHorizontalDistance } from "../geography";
import { INPUT_RANGES } from "../limits";
import type { SampleView } from "./sampleView";

const RADIANS_PER_DEGREE = Math.PI / 180;
/** The horizontal displacement must exceed the worse accuracy of its two fixes by this factor. */
const MIN_ACCURACY_FACTOR = 2;
/** A fix stands for an end of the span only within this many samples of it. */
const FIX_SEARCH_SAMPLE_COUNT = 120;

interface PositionFix {
  lat: number;
  lon: number;
  gpsAccM: number;
  heightM: number;
}

/**
 * Returns atan(height ÷ horizontal displacement) over `span`, in whole degrees within the slope
 * input range. Returns null where the fixes are missing or too inaccurate.
 */
export function estimateGpsSlope(view: SampleView, span: TimeSpan): number | null {
  const startIndex = Math.max(0, view.findSampleIndex(span.startT));
  const endIndex = view.findSampleIndex(span.endT);
  const searchCount = Math.min(FIX_SEARCH_SAMPLE_COUNT, endIndex - startIndex);
  const first = findFix(view, startIndex, 1, searchCount);
  const last = findFix(view, endIndex, -1, searchCount);
  if (!first || !last) return null;

  const horizontalM = calculateHorizontalDistance(first, last);
  if (horizontalM <= MIN_ACCURACY_FACTOR * Math.max(first.gpsAccM, last.gpsAccM)) return null;
  const slopeRad = Math.atan(Math.abs(last.heightM - first.heightM) / horizontalM);
  return Math.max(INPUT_RANGES.slopeDeg.min, Math.round(slopeRad / RADIANS_PER_DEGREE));
}

function findFix(
  view: SampleView,
  startIndex: number,
  step: 1 | -1,
  searchCount: number,
): PositionFix | null {
  for (let offset = 0; offset < searchCount; offset++) {
    const { lat, lon, gpsAccM, heightM } = view.getSample(startIndex + offset * step);
    if (lat !== null && lon !== null && gpsAccM !== null) return { lat, lon, gpsAccM, heightM };
  }
  return null;
}
