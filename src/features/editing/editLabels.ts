import { formatEntryTitle } from "@/features/climbs/logItems";
import { measureGroup } from "@/features/tracking/figures/logEntries";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { formatTimer } from "@/lib/formatDuration";
import { formatHeightChange } from "@/lib/formatNumber";
import type { UnitSystem } from "@/lib/units";

import type { EditTarget } from "./editTargets";

export const EDGE_LABELS = { startT: "Start", endT: "End" } as const;

/** Returns `pitch`, `rappel`, `rest` or `segment`. */
export function getTargetNoun({ level, entry }: EditTarget): string {
  return level === "entry" ? entry.kind : "segment";
}

/** Formats as `Pitch 3` or `Pitch 3, segment 2`. */
export function formatTargetTitle({ level, entry, segments }: EditTarget): string {
  const entryTitle = formatEntryTitle(entry);
  if (level === "entry") return entryTitle;
  const index = entry.segments.findIndex((segment) => segment === segments[0]);
  return `${entryTitle}, segment ${index + 1}`;
}

/** Formats as `1:28:05 to 1:55:40 · +44.5 m`. */
export function formatTargetDetails(
  target: EditTarget,
  timeline: ClimbTimeline,
  units: UnitSystem,
): string {
  const [start, end] = [target.startT, target.endT].map((t) =>
    formatTimer(timeline.toTimelineTime(t)),
  );
  const { heightM } = measureGroup(
    { kind: target.entry.kind, segments: target.segments },
    timeline.climb.slopeDeg,
  );
  return `${start} to ${end} · ${formatHeightChange(heightM, units)}`;
}
