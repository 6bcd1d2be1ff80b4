import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useDatabase } from "@/db/DatabaseContext";
import { climbQueryKeys } from "@/features/climbs/queryKeys";

import { devServices } from "../devServices";
import { insertSampleClimbs } from "../sampleClimbs";

export function DataControls(): ReactNode {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const insertion = useMutation({
    mutationFn: () => insertSampleClimbs(database, devServices.clock.getEpochMs()),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: climbQueryKeys.all }),
  });
  return (
    <Button
      label={insertion.isSuccess ? "Sample climbs added" : "Add sample climbs"}
      icon={insertion.isSuccess ? "check" : "plus"}
      variant="secondary"
      size="medium"
      isBusy={insertion.isPending}
      onPress={() => insertion.mutate()}
    />
  );
}
