import {
  useMutation,
  useQueryClient,
  useSuspenseQuery,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useDatabase } from "@/db/DatabaseContext";

import { settingsQueryKeys } from "../queryKeys";
import { loadSettings, updateSettings } from "../repositories/settingsRepository";
import type { Settings } from "../types";

/** Never suspends in practice: startup caches the settings before the first screen renders. */
export function useSettings(): Settings {
  const database = useDatabase();
  return useSuspenseQuery({
    queryKey: settingsQueryKeys.settings,
    queryFn: () => database.runTransaction(loadSettings),
  }).data;
}

function useSettingsMutation(): UseMutationResult<Settings, Error, Partial<Settings>> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) =>
      database.runTransaction((transaction) => updateSettings(transaction, changes)),
    onSuccess: (settings) => queryClient.setQueryData(settingsQueryKeys.settings, settings),
  });
}

export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  return useSettingsMutation().mutate;
}

/** Like `useSettingsUpdate`, for a form that must stay open when the save rejects. */
export function useSettingsSave(): (changes: Partial<Settings>) => Promise<Settings> {
  return useSettingsMutation().mutateAsync;
}
