import { summarizeClimb } from "@/features/tracking/timeline/summarizeClimb";
import { buildSegmentedRecord } from "@tests/features/tracking/buildSegmentedRecord";

export function buildOverview(climbOverrides, steps = [["P1", 10, 10]]) {
  const record = buildSegmentedRecord(steps, { utcOffsetMin: 0, ...climbOverrides });
  return { climb: record.climb, summary: summarizeClimb(record).summary };
}
