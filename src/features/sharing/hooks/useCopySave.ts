import { useQueryClient } from "@tanstack/react-query";

import { useDatabase } from "@/db/DatabaseContext";
import { climbQueryKeys } from "@/features/climbs/queryKeys";
import { insertClimbRecord } from "@/features/climbs/repositories/climbRepository";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { ClimbRecord } from "@/features/tracking/types";
import { useProgressMutation, type ProgressMutation } from "@/lib/useProgressMutation";
import { useServices } from "@/services/ServicesContext";

import { createOwnCopy } from "../sharedClimbs";

/** Stores a partner's climb again as the user's own, with their body weight. Returns the new id. */
export function useCopySave(): ProgressMutation<string, ClimbRecord> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { randomSource } = useServices();
  const { bodyKg } = useSettings();
  return useProgressMutation(
    async (record: ClimbRecord, onProgress) => {
      const copy = createOwnCopy(record, { id: randomSource.createUuid(), bodyKg });
      await database.runTransaction((transaction) =>
        insertClimbRecord(transaction, copy, onProgress),
      );
      return copy.climb.id;
    },
    { onSuccess: () => queryClient.invalidateQueries({ queryKey: climbQueryKeys.overviews }) },
  );
}
