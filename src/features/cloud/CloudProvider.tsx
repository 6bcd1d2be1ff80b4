import { matchMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { toast } from "sonner-native";

import { useDatabase } from "@/db/DatabaseContext";
import { climbQueryKeys, REVISION_SAVE_MUTATION_KEY } from "@/features/climbs/queryKeys";
import { useIsForeground } from "@/lib/useIsForeground";
import { useServices } from "@/services/ServicesContext";

import { createCloudController } from "./cloudController";
import { CloudContext } from "./hooks/useCloud";

/** Syncs at launch, on each return to the foreground and after each saved edit. */
export function CloudProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, cloudClient, randomSource } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const [controller] = useState(() =>
    createCloudController({
      clock,
      cloudClient,
      database,
      randomSource,
      onClimbsStored(climbIds) {
        const queryKeys = [climbQueryKeys.overviews, ...climbIds.map(climbQueryKeys.getRecordKey)];
        for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
      },
      // The stored notice can be off screen at the moment that the open climb changes.
      onConflict: (description) =>
        toast.warning("Your version was kept as a copy", { description }),
    }),
  );

  useEffect(() => {
    if (isForeground) void controller.syncClimbs();
  }, [controller, isForeground]);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        const isRevisionSaved =
          event.type === "updated" &&
          event.action.type === "success" &&
          matchMutation({ mutationKey: REVISION_SAVE_MUTATION_KEY }, event.mutation);
        if (isRevisionSaved) void controller.syncClimbs();
      }),
    [controller, queryClient],
  );

  return <CloudContext value={controller}>{children}</CloudContext>;
}
