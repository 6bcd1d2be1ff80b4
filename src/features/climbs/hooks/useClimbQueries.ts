import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useDatabase } from "@/db/DatabaseContext";
import type { ClimbRecord } from "@/features/tracking/types";

import { climbQueryKeys } from "../queryKeys";
import { findClimbRecord } from "../repositories/climbRepository";
import { findClimbOverview, listClimbOverviews } from "../repositories/overviewRepository";
import type { ClimbOverview } from "../types";

export function useClimbOverviews(): UseQueryResult<ClimbOverview[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: climbQueryKeys.list,
    queryFn: () => database.runTransaction(listClimbOverviews),
    structuralSharing: false,
  });
}

/** `data` is null for a climb that doesn't exist. */
export function useClimbOverview(climbId: string): UseQueryResult<ClimbOverview | null> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: climbQueryKeys.getOverviewKey(climbId),
    queryFn: () =>
      database.runTransaction((transaction) => findClimbOverview(transaction, climbId)),
    placeholderData: () =>
      queryClient
        .getQueryData<ClimbOverview[]>(climbQueryKeys.list)
        ?.find(({ climb }) => climb.id === climbId),
    gcTime: 0,
  });
}

/** `data` is null for a climb that doesn't exist. */
export function useClimbRecord(climbId: string): UseQueryResult<ClimbRecord | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: climbQueryKeys.getRecordKey(climbId),
    queryFn: () => database.runTransaction((transaction) => findClimbRecord(transaction, climbId)),
    // A record holds megabytes of samples: too many to compare, or to keep once no screen shows it.
    structuralSharing: false,
    gcTime: 0,
  });
}
