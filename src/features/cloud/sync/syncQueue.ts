import type { Transaction } from "@/db/database";

import { queueShareRevocations } from "../repositories/shareRepository";
import {
  deleteSyncState,
  findSyncState,
  insertSyncState,
} from "../repositories/syncStateRepository";
import { deleteTombstone, insertTombstone } from "../repositories/tombstoneRepository";
import type { DeletionScope, SyncState } from "../types";

/** Lists the cloud versions that hold nothing that the phone's version doesn't supersede. */
export function listKnownEtags({ syncedEtag, unconfirmedEtags }: SyncState): string[] {
  return syncedEtag === null ? unconfirmedEtags : [syncedEtag, ...unconfirmedEtags];
}

/** Queues the climb's upload, and cancels a pending deletion of its cloud copy. */
export async function startSyncingClimb(transaction: Transaction, climbId: string): Promise<void> {
  const tombstone = await deleteTombstone(transaction, climbId);
  await insertSyncState(transaction, climbId, tombstone?.knownEtags);
}

/** Queues the revocation of the climb's shares and, for `scope` "cloud", its cloud deletion. */
export async function stopSyncingClimb(
  transaction: Transaction,
  climbId: string,
  scope: DeletionScope,
): Promise<void> {
  await queueShareRevocations(transaction, climbId);
  const state = await findSyncState(transaction, climbId);
  if (state === null) return;
  await insertTombstone(transaction, { climbId, scope, knownEtags: listKnownEtags(state) });
  await deleteSyncState(transaction, climbId);
}
