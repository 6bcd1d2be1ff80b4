import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import type { Transaction } from "@/db/database";
import { useDatabase } from "@/db/DatabaseContext";

import { climbQueryKeys } from "../queryKeys";
import { deleteClimb } from "../repositories/climbRepository";

/** Deletes the climb with the given id. `beforeDelete` runs first, in the same transaction. */
export function useClimbDeletion(
  beforeDelete?: (transaction: Transaction) => Promise<void>,
): UseMutationResult<void, Error, string> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (climbId) =>
      database.runTransaction(async (transaction) => {
        await beforeDelete?.(transaction);
        await deleteClimb(transaction, climbId);
      }),
    // Not awaited, so that the caller leaves the climb's screen before it shows "not found".
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: climbQueryKeys.all }),
  });
}
