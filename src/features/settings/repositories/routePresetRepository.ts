import { eq } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { routePresetsTable } from "@/db/schema/settings";

import type { RoutePreset, RoutePresetDraft } from "../types";

export function listRoutePresets(transaction: Transaction): Promise<RoutePreset[]> {
  return transaction.select().from(routePresetsTable).orderBy(routePresetsTable.id);
}

/** Inserts `preset` where it has no `id`, and updates it otherwise. */
export async function saveRoutePreset(
  transaction: Transaction,
  preset: RoutePresetDraft,
): Promise<void> {
  await transaction
    .insert(routePresetsTable)
    .values(preset)
    .onConflictDoUpdate({ target: routePresetsTable.id, set: preset });
}

export async function deleteRoutePreset(transaction: Transaction, presetId: number): Promise<void> {
  await transaction.delete(routePresetsTable).where(eq(routePresetsTable.id, presetId));
}
