import type { ClimbSummary } from "@/features/tracking/timeline/summarizeClimb";
import type { Climb } from "@/features/tracking/types";

/** What is known of a finished climb without reading its segments and samples. */
export interface ClimbOverview {
  climb: Climb;
  summary: ClimbSummary;
  /** Parsing takes most of the time to list a climb, so `useProfile` does it for visible rows only. */
  profileJson: string;
}
