import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { useDatabase } from "@/db/DatabaseContext";
import type { ClimbRecord } from "@/features/tracking/types";
import { useServices } from "@/services/ServicesContext";

import { climbQueryKeys, REVISION_SAVE_MUTATION_KEY } from "../queryKeys";
import { saveClimbRevision, StaleRevisionError } from "../repositories/climbRepository";
import { insertSecondVersion } from "../repositories/secondVersion";

const CONFLICT_TOAST_DURATION_MS = 10_000;

/**
 * Saves an edited record as the climb's next revision. If a sync has stored another revision since
 * the record was read, the edited record becomes a climb of its own.
 */
export function useRevisionSave(): UseMutationResult<ClimbRecord, Error, ClimbRecord> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { randomSource } = useServices();
  return useMutation({
    mutationKey: REVISION_SAVE_MUTATION_KEY,
    mutationFn: (record) =>
      database.runTransaction((transaction) =>
        saveClimbRevision(transaction, record).catch((error: unknown) => {
          if (!(error instanceof StaleRevisionError)) throw error;
          return insertSecondVersion(transaction, record, randomSource.createUuid());
        }),
      ),
    async onSuccess(savedRecord, { climb }) {
      if (savedRecord.climb.id === climb.id) {
        queryClient.setQueryData(climbQueryKeys.getRecordKey(climb.id), savedRecord);
      } else {
        toast.warning("Both versions were kept", {
          description: `Another phone changed this climb. Your edit is in Climbs as “${savedRecord.climb.name}”.`,
          duration: CONFLICT_TOAST_DURATION_MS,
        });
      }
      await queryClient.invalidateQueries({ queryKey: climbQueryKeys.overviews });
    },
  });
}
