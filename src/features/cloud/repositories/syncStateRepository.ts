import { and, eq, isNull, sql, type SQL } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { climbsTable } from "@/db/schema/climbs";
import { syncStatesTable, tombstonesTable } from "@/db/schema/cloud";
import { updateClimb } from "@/features/climbs/repositories/climbRepository";

import type { SyncedVersion, SyncState } from "../types";

function matchClimb(climbId: string): SQL {
  return eq(syncStatesTable.climbId, climbId);
}

function selectSyncStates(transaction: Transaction, condition?: SQL): Promise<SyncState[]> {
  const { climbId, syncedEtag, syncedRevision, versionHashes, unconfirmedEtags } = syncStatesTable;
  return transaction
    .select({
      climbId,
      syncedEtag,
      versionHashes,
      syncedAt: climbsTable.cloudSyncedAt,
      unconfirmedEtags,
      // Derived from the revision, so the transaction that saves an edit also queues its upload.
      isUploadPending: sql`${syncedRevision} is not ${climbsTable.revision}`.mapWith(Boolean),
    })
    .from(syncStatesTable)
    .innerJoin(climbsTable, eq(climbsTable.id, climbId))
    .where(condition);
}

export function listSyncStates(transaction: Transaction): Promise<SyncState[]> {
  return selectSyncStates(transaction);
}

export async function findSyncState(
  transaction: Transaction,
  climbId: string,
): Promise<SyncState | null> {
  const [state] = await selectSyncStates(transaction, matchClimb(climbId));
  return state ?? null;
}

/** Lists the user's own climbs that have neither a sync state nor a tombstone. */
export async function listLocalOnlyClimbIds(transaction: Transaction): Promise<string[]> {
  const rows = await transaction
    .select({ id: climbsTable.id })
    .from(climbsTable)
    .leftJoin(syncStatesTable, eq(syncStatesTable.climbId, climbsTable.id))
    .leftJoin(tombstonesTable, eq(tombstonesTable.climbId, climbsTable.id))
    .where(
      and(
        eq(climbsTable.sharedFrom, false),
        isNull(syncStatesTable.climbId),
        isNull(tombstonesTable.climbId),
      ),
    );
  return rows.map(({ id }) => id);
}

/** Leaves an existing state unchanged. */
export async function insertSyncState(
  transaction: Transaction,
  climbId: string,
  unconfirmedEtags: string[] = [],
): Promise<void> {
  await transaction
    .insert(syncStatesTable)
    .values({ climbId, unconfirmedEtags, versionHashes: [] })
    .onConflictDoNothing();
}

/** Returns false if the climb no longer has a sync state. */
export async function recordUploadAttempt(
  transaction: Transaction,
  climbId: string,
  etag: string,
  versionHashes: string[],
): Promise<boolean> {
  const state = await findSyncState(transaction, climbId);
  if (state === null) return false;
  const unconfirmedEtags = [...new Set([...state.unconfirmedEtags, etag])];
  await transaction
    .update(syncStatesTable)
    .set({ unconfirmedEtags, versionHashes })
    .where(matchClimb(climbId));
  return true;
}

/** Does nothing if the climb no longer has a sync state. */
export async function markSynced(
  transaction: Transaction,
  climbId: string,
  version: SyncedVersion,
  epochMs: number,
): Promise<void> {
  if ((await findSyncState(transaction, climbId)) === null) return;
  await transaction
    .update(syncStatesTable)
    .set({ ...version, unconfirmedEtags: [] })
    .where(matchClimb(climbId));
  const cloudSyncedAt = new Date(epochMs).toISOString();
  await updateClimb(transaction, climbId, { cloudId: climbId, cloudSyncedAt });
}

export async function deleteSyncState(transaction: Transaction, climbId: string): Promise<void> {
  await transaction.delete(syncStatesTable).where(matchClimb(climbId));
  await updateClimb(transaction, climbId, { cloudId: null, cloudSyncedAt: null });
}
