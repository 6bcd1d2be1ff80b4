import type { Transaction } from "@/db/database";
import { routePresetsTable, settingsTable } from "@/db/schema/settings";

import { DEFAULT_ROUTE_PRESETS, DEFAULT_SETTINGS } from "../defaults";
import type { Settings } from "../types";

async function findOverrides(transaction: Transaction): Promise<Partial<Settings> | undefined> {
  const [row] = await transaction.select().from(settingsTable);
  return row?.overrides;
}

/** Creates the settings row and the default route presets on the first launch. */
export async function initializeSettings(transaction: Transaction): Promise<void> {
  if (await findOverrides(transaction)) return;
  await transaction.insert(settingsTable).values({ overrides: {} });
  await transaction.insert(routePresetsTable).values(DEFAULT_ROUTE_PRESETS);
}

export async function loadSettings(transaction: Transaction): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...(await findOverrides(transaction)) };
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<Settings> {
  const overrides = { ...(await findOverrides(transaction)), ...changes };
  await transaction.update(settingsTable).set({ overrides });
  return { ...DEFAULT_SETTINGS, ...overrides };
}
