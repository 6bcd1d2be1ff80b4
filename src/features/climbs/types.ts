import type { ClimbSummary } from "@/features/tracking/timeline/summarizeClimb";
import type { Climb, ProfilePoint } from "@/features/tracking/types";

/** What is known of a finished climb without reading its segments and samples. */
export interface ClimbOverview {
  climb: Climb;
  summary: ClimbSummary;
  profile: ProfilePoint[];
}
