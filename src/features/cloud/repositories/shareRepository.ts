import { eq } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { sharesTable } from "@/db/schema/cloud";

import type { StoredShare } from "../types";

export function listShares(transaction: Transaction): Promise<StoredShare[]> {
  return transaction.select().from(sharesTable);
}

export async function insertShare(transaction: Transaction, share: StoredShare): Promise<void> {
  await transaction.insert(sharesTable).values(share);
}

export async function queueShareRevocations(
  transaction: Transaction,
  climbId: string,
): Promise<void> {
  await transaction
    .update(sharesTable)
    .set({ isRevocationPending: true })
    .where(eq(sharesTable.climbId, climbId));
}

export async function deleteShare(transaction: Transaction, code: string): Promise<void> {
  await transaction.delete(sharesTable).where(eq(sharesTable.code, code));
}
