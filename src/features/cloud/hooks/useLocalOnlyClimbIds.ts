import { useClimbOverviews } from "@/features/climbs/hooks/useClimbQueries";

import { useCloudState } from "./useCloud";

/** Lists the user's own finished climbs that are neither in the cloud nor queued for it. */
export function useLocalOnlyClimbIds(): string[] {
  const { data: overviews = [] } = useClimbOverviews();
  const syncStates = useCloudState((state) => state.syncStates);
  return overviews
    .filter(({ climb }) => !climb.sharedFrom && !syncStates.has(climb.id))
    .map(({ climb }) => climb.id);
}
