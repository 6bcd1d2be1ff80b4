import type { LogEntryKind } from "@/features/tracking/figures/logEntries";
import type { LogEntry } from "@/features/tracking/timeline/timelineLog";
import { ENTRY_KIND_LABELS } from "@/lib/labels";

import { createPitchDiagram, type PitchLine } from "./pitchDiagram";

export type LogFilter = LogEntryKind | "all";

export interface LogItem {
  entry: LogEntry;
  /** Null outside the pitch diagram. */
  line: PitchLine | null;
}

/** Formats as `Pitch 3`. */
export function formatEntryTitle({ kind, number }: Pick<LogEntry, "kind" | "number">): string {
  return `${ENTRY_KIND_LABELS[kind]} ${number}`;
}

export function createLogItems(entries: readonly LogEntry[], filter: LogFilter): LogItem[] {
  if (filter === "pitch") return createPitchDiagram(entries);
  return entries
    .filter(({ kind }) => filter === "all" || kind === filter)
    .map((entry) => ({ entry, line: null }));
}
