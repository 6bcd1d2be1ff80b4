import { and, eq } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { syncNoticesTable } from "@/db/schema/cloud";

import type { SyncNotice } from "../types";

export function listNotices(transaction: Transaction): Promise<SyncNotice[]> {
  return transaction.select().from(syncNoticesTable);
}

export async function saveNotice(transaction: Transaction, notice: SyncNotice): Promise<void> {
  await transaction
    .insert(syncNoticesTable)
    .values(notice)
    .onConflictDoUpdate({ target: [syncNoticesTable.climbId, syncNoticesTable.kind], set: notice });
}

export async function deleteNotice(
  transaction: Transaction,
  { climbId, kind }: SyncNotice,
): Promise<void> {
  await transaction
    .delete(syncNoticesTable)
    .where(and(eq(syncNoticesTable.climbId, climbId), eq(syncNoticesTable.kind, kind)));
}
