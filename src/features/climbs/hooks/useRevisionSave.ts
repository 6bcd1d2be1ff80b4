import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useDatabase } from "@/db/DatabaseContext";
import type { ClimbRecord } from "@/features/tracking/types";

import { climbQueryKeys, REVISION_SAVE_MUTATION_KEY } from "../queryKeys";
import { saveClimbRevision } from "../repositories/climbRepository";

/** Saves an edited record as the climb's next revision. */
export function useRevisionSave(): UseMutationResult<ClimbRecord, Error, ClimbRecord> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: REVISION_SAVE_MUTATION_KEY,
    mutationFn: (record) =>
      database.runTransaction((transaction) => saveClimbRevision(transaction, record)),
    async onSuccess(record) {
      queryClient.setQueryData(climbQueryKeys.getRecordKey(record.climb.id), record);
      await queryClient.invalidateQueries({ queryKey: climbQueryKeys.overviews });
    },
  });
}
