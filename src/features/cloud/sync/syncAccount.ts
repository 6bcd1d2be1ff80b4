import type { Transaction } from "@/db/database";
import { hasCloudErrorCode } from "@/services/cloud/cloudError";

import { openSession } from "../cloudSession";
import { findAccount } from "../repositories/accountRepository";
import { listShares } from "../repositories/shareRepository";
import { listSyncStates } from "../repositories/syncStateRepository";
import type { CloudDependencies } from "../types";
import { runSyncPass, type SyncResult } from "./syncPass";

/** A 412 takes one pass, the conflict behind it a second and the upload of its copy a third. */
const MAX_PASS_COUNT = 3;

export const EMPTY_SYNC_RESULT: SyncResult = { cloudClimbs: [], itemErrors: new Map() };

/** Sends no request while the phone has no account. */
export async function syncAccount(
  dependencies: CloudDependencies,
  onUploaded: () => Promise<void>,
): Promise<SyncResult> {
  const { database } = dependencies;
  const account = await database.runTransaction(findAccount);
  if (account === null) return EMPTY_SYNC_RESULT;
  const session = await openSession(dependencies, account);

  let result = await runSyncPass(session, onUploaded);
  for (let passCount = 1; passCount < MAX_PASS_COUNT; passCount++) {
    if (!(await database.runTransaction((transaction) => hasNewWork(transaction, result)))) break;
    result = await runSyncPass(session, onUploaded);
  }
  return result;
}

/** True if the pass had an outdated listing, or didn't attempt something that is pending now. */
async function hasNewWork(transaction: Transaction, { itemErrors }: SyncResult): Promise<boolean> {
  const states = await listSyncStates(transaction);
  const shares = await listShares(transaction);
  return (
    [...itemErrors.values()].some((error) => hasCloudErrorCode(error, "preconditionFailed")) ||
    states.some((state) => state.isUploadPending && !itemErrors.has(state.climbId)) ||
    shares.some((share) => share.isRevocationPending && !itemErrors.has(share.code))
  );
}
