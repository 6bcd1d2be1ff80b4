import { sum } from "d3-array";

import type { GroupMeasurements, LogEntryKind } from "./logEntries";

export interface ReferenceEntry {
  /** Never negative. */
  heightM: number;
  distanceM: number;
  /** Elapsed time up to the next pitch or rappel, so it includes the belay or the rigging. */
  cycleTimeMs: number;
}

/** A JSON-serialisable copy of a past climb's pitches and rappels. It outlives that climb. */
export interface ReferencePlan {
  name: string;
  pitches: ReferenceEntry[];
  rappels: ReferenceEntry[];
}

/** The part of a `ClimbTimeline` that a plan is copied from. */
interface ReferenceSource {
  climb: { name: string };
  logEntries: readonly (GroupMeasurements & { kind: LogEntryKind })[];
}

export function createReferencePlan({ climb, logEntries }: ReferenceSource): ReferencePlan {
  const plan: ReferencePlan = { name: climb.name, pitches: [], rappels: [] };
  logEntries.forEach(({ kind, heightM, distanceM, durationMs }, index) => {
    if (distanceM === null) return;
    const next = logEntries[index + 1];
    const isFollowedByBelay = next?.kind === "rest" && index + 2 < logEntries.length;
    const cycleTimeMs = durationMs + (isFollowedByBelay ? next.durationMs : 0);
    const entries = kind === "pitch" ? plan.pitches : plan.rappels;
    entries.push({ heightM: Math.abs(heightM), distanceM, cycleTimeMs });
  });
  return plan;
}

export function sumReferenceField(
  entries: readonly ReferenceEntry[],
  field: keyof ReferenceEntry,
): number {
  return sum(entries, (entry) => entry[field]);
}
