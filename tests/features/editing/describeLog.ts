import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { ClimbRecord } from "@/features/tracking/types";

/** Returns each pitch and rappel as, for example, `pitch-1 60-460 s 30 m`. */
export function describeLog(record: ClimbRecord): string[] {
  return createClimbTimeline(record)
    .logEntries.filter(({ kind }) => kind !== "rest")
    .map(
      ({ key, startT, endT, heightM }) => `${key} ${startT / 1000}-${endT / 1000} s ${heightM} m`,
    );
}
