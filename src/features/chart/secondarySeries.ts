import { max } from "d3-array";

import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { INPUT_RANGES } from "@/features/tracking/limits";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { findDominantSegment } from "@/features/tracking/timeline/segmentSpans";
import type { SegmentType } from "@/features/tracking/types";
import { convertFromMetric, SPEED_UNITS, type UnitSystem } from "@/lib/units";

import { splitIntoBuckets } from "./decimateHeights";
import { getDuration } from "./visibleSpan";

export const SERIES_NAMES = ["speed", "slope"] as const;
export type SeriesName = (typeof SERIES_NAMES)[number];

export const SERIES_LABELS: Record<SeriesName, string> = { speed: "Speed", slope: "Slope" };

interface SeriesPoint {
  t: number;
  /** In the display unit. */
  value: number;
  /** State from this point to the next one. Null where a gap follows. */
  type: SegmentType | null;
}

interface Series {
  unitSymbol: string;
  maxValue: number;
  points: SeriesPoint[];
}

interface SeriesOptions {
  span: TimeSpan;
  bucketCount: number;
  units: UnitSystem;
}

export function createSeries(
  name: SeriesName,
  timeline: ClimbTimeline,
  { span, bucketCount, units }: SeriesOptions,
): Series {
  const buckets = splitIntoBuckets(span, getDuration(span) / bucketCount);
  if (name === "slope") {
    const points = createSteps(timeline, buckets, (t) => timeline.getSlopeAt(t) ?? 0);
    return { unitSymbol: "°", maxValue: INPUT_RANGES.slopeDeg.max, points };
  }
  const unit = SPEED_UNITS[units];
  const points = createSteps(timeline, buckets, (t) =>
    convertFromMetric(timeline.getSpeedAt(t) ?? 0, unit),
  );
  const maxValue = Math.max(1, max(points, (point) => point.value) ?? 0);
  return { unitSymbol: unit.symbol, maxValue, points };
}

/**
 * Returns a step line with one level for each bucket. The value is read in the bucket's dominant
 * segment, so a rappel that is shorter than a bucket still shows.
 */
function createSteps(
  timeline: ClimbTimeline,
  buckets: readonly TimeSpan[],
  getValueAt: (t: number) => number,
): SeriesPoint[] {
  const points: SeriesPoint[] = [];
  for (const bucket of buckets) {
    const segment = findDominantSegment(timeline.segments, bucket);
    if (!segment) continue;
    const { type } = segment;
    const value = getValueAt(
      (Math.max(segment.startT, bucket.startT) + Math.min(segment.endT, bucket.endT)) / 2,
    );
    const stepStart = points[points.length - 2];
    const stepEnd = points[points.length - 1];
    if (stepStart && stepEnd?.t === bucket.startT) {
      if (stepStart.type === type && stepStart.value === value) {
        stepEnd.t = bucket.endT;
        continue;
      }
      // A vertical edge takes the state of its higher side.
      stepEnd.type = value > stepEnd.value ? type : stepStart.type;
    }
    points.push({ t: bucket.startT, value, type }, { t: bucket.endT, value, type: null });
  }
  return points;
}
