import { useClimbOverview } from "@/features/climbs/hooks/useClimbQueries";
import type { ClimbRecord } from "@/features/tracking/types";

/** True until the summary has loaded, so that no sheet denies a track that it would send. */
export function useHasTrack({ climb }: ClimbRecord): boolean {
  return useClimbOverview(climb.id).data?.summary.hasTrack ?? true;
}
