import type { LogEntryKind } from "@/features/tracking/figures/logEntries";
import type { LogEntry } from "@/features/tracking/timeline/timelineLog";

import { createPitchDiagram, type PitchLine } from "./pitchDiagram";

const KIND_LABELS = { pitch: "Pitch", rappel: "Rappel", rest: "Rest" } as const;

export type LogFilter = LogEntryKind | "all";

export interface LogItem {
  entry: LogEntry;
  /** Null outside the pitch diagram. */
  line: PitchLine | null;
}

/** Formats as `Pitch 3`. */
export function formatEntryTitle({ kind, number }: Pick<LogEntry, "kind" | "number">): string {
  return `${KIND_LABELS[kind]} ${number}`;
}

export function createLogItems(entries: readonly LogEntry[], filter: LogFilter): LogItem[] {
  if (filter === "pitch") return createPitchDiagram(entries);
  return entries
    .filter(({ kind }) => filter === "all" || kind === filter)
    .map((entry) => ({ entry, line: null }));
}
