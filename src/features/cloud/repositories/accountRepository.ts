import type { Transaction } from "@/db/database";
import { climbsTable } from "@/db/schema/climbs";
import {
  cloudAccountsTable,
  syncNoticesTable,
  syncStatesTable,
  tombstonesTable,
} from "@/db/schema/cloud";
import type { RandomSource } from "@/services/random/randomSource";

import { generateAccount } from "../accountKey";
import type { CloudAccount } from "../types";

export async function findAccount(transaction: Transaction): Promise<CloudAccount | null> {
  const [account] = await transaction.select().from(cloudAccountsTable);
  return account ?? null;
}

export async function findOrCreateAccount(
  transaction: Transaction,
  randomSource: RandomSource,
): Promise<CloudAccount> {
  const storedAccount = await findAccount(transaction);
  if (storedAccount) return storedAccount;
  const account = generateAccount(randomSource);
  await transaction.insert(cloudAccountsTable).values(account);
  return account;
}

export async function acknowledgeAccount(transaction: Transaction): Promise<void> {
  await transaction.update(cloudAccountsTable).set({ isAcknowledged: true });
}

/** Clears the previous key's sync state, and keeps every climb and share. Ignores an equal key. */
export async function replaceAccount(
  transaction: Transaction,
  account: CloudAccount,
): Promise<void> {
  if ((await findAccount(transaction))?.key === account.key) return;
  for (const table of [cloudAccountsTable, syncStatesTable, tombstonesTable, syncNoticesTable]) {
    await transaction.delete(table);
  }
  await transaction.update(climbsTable).set({ cloudId: null, cloudSyncedAt: null });
  await transaction.insert(cloudAccountsTable).values(account);
}
