import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabase } from "@/db/DatabaseContext";

import { settingsQueryKeys } from "../queryKeys";
import { listRoutePresets } from "../repositories/routePresetRepository";
import type { RoutePreset } from "../types";

export function useRoutePresets(): UseQueryResult<RoutePreset[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: settingsQueryKeys.routePresets,
    queryFn: () => database.runTransaction(listRoutePresets),
  });
}
