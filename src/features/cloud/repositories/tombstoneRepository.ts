import { eq } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { tombstonesTable } from "@/db/schema/cloud";

import type { Tombstone } from "../types";

export function listTombstones(transaction: Transaction): Promise<Tombstone[]> {
  return transaction.select().from(tombstonesTable);
}

export async function insertTombstone(
  transaction: Transaction,
  tombstone: Tombstone,
): Promise<void> {
  await transaction.insert(tombstonesTable).values(tombstone);
}

/** Returns the deleted tombstone, if the climb had one. */
export async function deleteTombstone(
  transaction: Transaction,
  climbId: string,
): Promise<Tombstone | null> {
  const [tombstone] = await transaction
    .delete(tombstonesTable)
    .where(eq(tombstonesTable.climbId, climbId))
    .returning();
  return tombstone ?? null;
}
