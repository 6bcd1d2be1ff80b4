import { hasCloudErrorCode } from "@/services/cloud/cloudError";

import { openSession } from "../cloudSession";
import { findAccount } from "../repositories/accountRepository";
import { listSyncStates } from "../repositories/syncStateRepository";
import type { CloudDependencies } from "../types";
import { runSyncPass, type SyncResult } from "./syncPass";

export const EMPTY_SYNC_RESULT: SyncResult = { cloudClimbs: [], itemErrors: new Map() };

/** Sends no request while the phone has no account. */
export async function syncAccount(dependencies: CloudDependencies): Promise<SyncResult> {
  const { database } = dependencies;
  const account = await database.runTransaction(findAccount);
  if (account === null) return EMPTY_SYNC_RESULT;
  const session = await openSession(dependencies, account);
  const result = await runSyncPass(session);

  // A conflict queues a copy, and a 412 means that another phone wrote after the listing.
  const states = await database.runTransaction(listSyncStates);
  const needsSecondPass =
    states.some((state) => state.isUploadPending && !result.itemErrors.has(state.climbId)) ||
    [...result.itemErrors.values()].some((error) => hasCloudErrorCode(error, "preconditionFailed"));
  return needsSecondPass ? runSyncPass(session) : result;
}
