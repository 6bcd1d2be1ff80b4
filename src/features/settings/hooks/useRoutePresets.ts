import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Transaction } from "@/db/database";
import { useDatabase } from "@/db/DatabaseContext";

import { settingsQueryKeys } from "../queryKeys";
import {
  deleteRoutePreset,
  listRoutePresets,
  saveRoutePreset,
} from "../repositories/routePresetRepository";
import type { RoutePreset, RoutePresetDraft } from "../types";

export function useRoutePresets(): UseQueryResult<RoutePreset[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: settingsQueryKeys.routePresets,
    queryFn: () => database.runTransaction(listRoutePresets),
  });
}

function useRoutePresetMutation<Input>(
  writePreset: (transaction: Transaction, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) =>
      database.runTransaction((transaction) => writePreset(transaction, input)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: settingsQueryKeys.routePresets }),
  });
}

export function useRoutePresetSave(): UseMutationResult<void, Error, RoutePresetDraft> {
  return useRoutePresetMutation(saveRoutePreset);
}

export function useRoutePresetDeletion(): UseMutationResult<void, Error, number> {
  return useRoutePresetMutation(deleteRoutePreset);
}
