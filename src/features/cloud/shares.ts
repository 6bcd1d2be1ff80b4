import { findClimb } from "@/features/climbs/repositories/climbRepository";
import { hasCloudErrorCode } from "@/services/cloud/cloudError";

import { openSession } from "./cloudSession";
import { findAccount, findOrCreateAccount } from "./repositories/accountRepository";
import { deleteShare, insertShare, listShares } from "./repositories/shareRepository";
import { requireCloudClient } from "./requireCloudClient";
import type { CloudDependencies, SharePackage, StoredShare } from "./types";

export function isShareActive(share: StoredShare, nowEpochMs: number): boolean {
  return !share.isRevocationPending && Date.parse(share.expiresAt) > nowEpochMs;
}

export async function createShare(
  dependencies: CloudDependencies,
  climbId: string,
  { gzipBytes, ...contents }: SharePackage,
): Promise<void> {
  const { database, randomSource } = dependencies;
  const account = await database.runTransaction((transaction) =>
    findOrCreateAccount(transaction, randomSource),
  );
  const { cloudClient, key } = await openSession(dependencies, account);
  const share = { ...(await cloudClient.createShare(key, gzipBytes)), ...contents };
  await database.runTransaction(async (transaction) => {
    // The user can delete the climb during the request.
    const isRevocationPending = (await findClimb(transaction, climbId)) === null;
    await insertShare(transaction, { ...share, climbId, accountKey: key, isRevocationPending });
  });
}

export async function revokeShare(
  { cloudClient, database }: CloudDependencies,
  { accountKey, code }: StoredShare,
): Promise<void> {
  try {
    await requireCloudClient(cloudClient).deleteShare(accountKey, code);
  } catch (error) {
    // A share that is unknown, or whose account is, no longer exists.
    if (!hasCloudErrorCode(error, "notFound", "unauthorized")) throw error;
  }
  await database.runTransaction((transaction) => deleteShare(transaction, code));
}

/** Revokes the account's shares, other phones' included, and this phone's under earlier keys. */
export async function revokeAllShares(dependencies: CloudDependencies): Promise<void> {
  const { database } = dependencies;
  const account = await database.runTransaction(findAccount);
  if (account === null) return;
  const { cloudClient, key } = await openSession(dependencies, account);
  await cloudClient.deleteAllShares(key);
  for (const share of await database.runTransaction(listShares)) {
    await revokeShare(dependencies, share);
  }
}
