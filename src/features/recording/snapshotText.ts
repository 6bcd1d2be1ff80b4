import { describeRopeWarning } from "@/features/voice/eventSentences";
import { formatLength } from "@/lib/formatNumber";
import { STATE_LABELS } from "@/lib/labels";
import { LENGTH_UNITS, type UnitSystem } from "@/lib/units";

import type { RecordingSnapshot } from "./types";

export function getBadgeState({ climb, figures }: RecordingSnapshot): keyof typeof STATE_LABELS {
  return climb.status === "paused" ? "paused" : figures.state;
}

/** Formats as `Climbing · 118 m`. */
export function formatRecordingSummary(snapshot: RecordingSnapshot, units: UnitSystem): string {
  if (snapshot.isSensorSilent) return "No pressure reading";
  const height = formatLength(snapshot.figures.heightM, units);
  return `${STATE_LABELS[getBadgeState(snapshot)]} · ${height}`;
}

/**
 * Formats as `About 4 m of rope left`. Returns null outside a warning zone, while muted, and while
 * no sample arrives, when the length would be stale.
 */
export function formatActiveWarning(
  { figures, rope }: RecordingSnapshot,
  units: UnitSystem,
): string | null {
  if (rope.warning === null || rope.isMuted || figures.state === "idle") return null;
  const { symbol } = LENGTH_UNITS[units];
  return describeRopeWarning(rope.warning, units, (displayValue) => `${displayValue} ${symbol}`);
}
