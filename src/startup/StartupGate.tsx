import { useQuery, type QueryClient } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { FailureState } from "@/components/common/FailureState";
import { Screen } from "@/components/common/Screen";
import { openDatabase, type Database } from "@/db/database";
import { DatabaseContext } from "@/db/DatabaseContext";
import { settingsQueryKeys } from "@/features/settings/queryKeys";
import {
  initializeSettings,
  loadSettings,
} from "@/features/settings/repositories/settingsRepository";
import { BUNDLED_FONTS } from "@/lib/fonts";
import type { DatabaseDriver } from "@/services/database/databaseDriver";
import { useServices } from "@/services/ServicesContext";

async function prepareDatabase(
  driver: DatabaseDriver,
  queryClient: QueryClient,
): Promise<Database> {
  const database = await openDatabase(driver);
  await database.runTransaction(initializeSettings);
  queryClient.setQueryData(settingsQueryKeys.settings, await database.runTransaction(loadSettings));
  return database;
}

/** Holds the splash screen until the fonts, the database and the settings are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { databaseDriver } = useServices();
  const [areFontsLoaded, fontError] = useFonts(BUNDLED_FONTS);
  const databaseQuery = useQuery({
    queryKey: ["database"],
    queryFn: ({ client }) => prepareDatabase(databaseDriver, client),
  });
  const isPending = databaseQuery.isPending || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isPending) SplashScreen.hide();
  }, [isPending]);

  if (isPending) return null;
  if (databaseQuery.isError) {
    return (
      <Screen>
        <FailureState
          title="Halfrope can't open your climbs"
          message="Nothing was deleted. Check that your phone has free storage, then try again."
          onRetry={() => void databaseQuery.refetch()}
        />
      </Screen>
    );
  }
  return <DatabaseContext value={databaseQuery.data}>{children}</DatabaseContext>;
}
