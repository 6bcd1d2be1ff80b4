import { extent, max } from "d3-array";

import { calculateCumulativeFigures, type CumulativeFigures } from "../figures/climbFigures";
import { getEntryKind, type LogEntryKind } from "../figures/logEntries";
import { isOffRope } from "../rope/usableRopeLength";
import type { ClimbRecord, ProfilePoint } from "../types";
import { createClimbTimeline, type ClimbTimeline } from "./climbTimeline";
import { createHeightProfile } from "./heightProfile";

/** The figures of a whole climb. Stored as JSON in the climb's row. */
export interface ClimbSummary extends CumulativeFigures {
  /** Wall-clock time of the trimmed start, in milliseconds since the Unix epoch. */
  startEpochMs: number;
  /** The highest point of a pitch or rappel, or the lowest (negative) if that is further from 0. */
  heightM: number;
  /** Excludes gaps. */
  durationMs: number;
  /** Route distances, among the entries that the rope allows. Null without such an entry. */
  longestPitchM: number | null;
  longestRappelM: number | null;
  hasTrack: boolean;
}

export function summarizeClimb(record: ClimbRecord): {
  summary: ClimbSummary;
  profile: ProfilePoint[];
} {
  const timeline = createClimbTimeline(record);
  return { summary: createSummary(timeline), profile: createHeightProfile(timeline) };
}

function createSummary(timeline: ClimbTimeline): ClimbSummary {
  const totals = timeline.getTotalsAt(timeline.endT);
  return {
    ...calculateCumulativeFigures(totals, timeline.climb.bodyKg),
    startEpochMs: timeline.startEpochMs,
    heightM: findExtremeHeight(timeline),
    durationMs: totals.elapsedMs,
    longestPitchM: findLongestDistance(timeline, "pitch"),
    longestRappelM: findLongestDistance(timeline, "rappel"),
    hasTrack: hasPositionFix(timeline),
  };
}

function findExtremeHeight({ segments }: ClimbTimeline): number {
  const [lowestM = 0, highestM = 0] = extent(
    segments.filter((segment) => getEntryKind(segment) !== "rest"),
    (segment) => segment.endHeightM,
  );
  return -lowestM > highestM ? lowestM : highestM;
}

function findLongestDistance(
  { climb, logEntries }: ClimbTimeline,
  kind: LogEntryKind,
): number | null {
  const ropedEntries = logEntries.filter(
    (entry) => entry.kind === kind && !isOffRope(entry.distanceM ?? 0, climb.ropeLengthM),
  );
  return max(ropedEntries, (entry) => entry.distanceM) ?? null;
}

function hasPositionFix({ sampleCount, getSample }: ClimbTimeline): boolean {
  for (let index = 0; index < sampleCount; index++) {
    if (getSample(index).lat !== null) return true;
  }
  return false;
}
