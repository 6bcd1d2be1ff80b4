import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { Segment, SegmentType } from "@/features/tracking/types";
import { formatDuration, formatTimer } from "@/lib/formatDuration";
import { formatCount, formatLength, formatNumber, formatSpeedValue } from "@/lib/formatNumber";
import { STATE_LABELS } from "@/lib/labels";
import { SPEED_UNITS, type UnitSystem } from "@/lib/units";

import { findHeightRange } from "./heightDomain";

interface MomentDescription {
  /** Null in a gap. */
  type: SegmentType | null;
  /** Such as `Pitch 3 · Climbing`. */
  title: string;
  /** Time, height, speed and slope. Only the time in a gap. */
  values: string[];
}

/** Returns the text alternative of the chart. */
export function describeChart(timeline: ClimbTimeline, units: UnitSystem): string {
  const [lowestM, highestM] = findHeightRange(timeline);
  const pitchCount = timeline.logEntries.filter(({ kind }) => kind === "pitch").length;
  const rappelCount = timeline.logEntries.filter(({ kind }) => kind === "rappel").length;
  return (
    `Height chart: ${formatCount(pitchCount, "pitch", "pitches")} and ` +
    `${formatCount(rappelCount, "rappel")} over ${formatDuration(timeline.endT)}, ` +
    `between ${formatLength(lowestM, units)} and ${formatLength(highestM, units)}`
  );
}

export function describeMoment(
  timeline: ClimbTimeline,
  t: number,
  units: UnitSystem,
): MomentDescription {
  const segment = timeline.findSegmentAt(t);
  if (!segment) return { type: null, title: "Not recorded", values: [formatTimer(t)] };
  return {
    type: segment.type,
    title: formatSegmentTitle(segment),
    values: [
      formatTimer(t),
      formatLength(timeline.getHeightAt(t), units),
      `${formatSpeedValue(timeline.getSpeedAt(t), units)} ${SPEED_UNITS[units].symbol}`,
      `${formatNumber(timeline.getSlopeAt(t))}°`,
    ],
  };
}

function formatSegmentTitle({ type, pitchNo, rappelNo }: Segment): string {
  if (pitchNo !== null) return `Pitch ${pitchNo} · ${STATE_LABELS[type]}`;
  if (rappelNo !== null) return `Rappel ${rappelNo} · ${STATE_LABELS[type]}`;
  return STATE_LABELS[type];
}
