import type { CloudClimb } from "@/services/cloud/cloudClient";

import type { SyncResult } from "./sync/syncPass";
import type { CloudAccount, DeletionScope, StoredShare, SyncNotice, SyncState } from "./types";

/** A copy of the cloud tables. The maps are keyed by climb id. */
export interface StoredCloudState {
  account: CloudAccount | null;
  syncStates: ReadonlyMap<string, SyncState>;
  deletionScopes: ReadonlyMap<string, DeletionScope>;
  shares: readonly StoredShare[];
  notices: readonly SyncNotice[];
}

export interface CloudState extends StoredCloudState, SyncResult {
  isSyncing: boolean;
  /** The failure that ended the last sync, or null. */
  syncError: unknown;
  /** `fraction` covers the whole restore. */
  restoreProgress: { climbIndex: number; climbCount: number; fraction: number } | null;
  /** The last failure of the last restore, or null. */
  restoreError: unknown;
}

export type ClimbSyncStatus = "localOnly" | "syncing" | "notSynced" | "synced";

export function selectSyncStatus(state: CloudState, climbId: string): ClimbSyncStatus {
  const syncState = state.syncStates.get(climbId);
  if (!syncState) return "localOnly";
  if (!syncState.isUploadPending) return "synced";
  return state.isSyncing ? "syncing" : "notSynced";
}

export function selectCloudOnlyClimbs(state: CloudState): CloudClimb[] {
  return state.cloudClimbs.filter(
    ({ cloudId }) =>
      !state.syncStates.has(cloudId) && state.deletionScopes.get(cloudId) !== "cloud",
  );
}

/** Omits the climbs that the user deleted from this phone. */
export function selectNewCloudClimbs(state: CloudState): CloudClimb[] {
  return selectCloudOnlyClimbs(state).filter(({ cloudId }) => !state.deletionScopes.has(cloudId));
}

export function selectSyncCounts({ syncStates, deletionScopes, shares }: CloudState): {
  syncedCount: number;
  pendingCount: number;
} {
  const uploadCount = [...syncStates.values()].filter((state) => state.isUploadPending).length;
  const deletionCount = [...deletionScopes.values()].filter((scope) => scope === "cloud").length;
  const revocationCount = shares.filter((share) => share.isRevocationPending).length;
  return {
    syncedCount: syncStates.size - uploadCount,
    pendingCount: uploadCount + deletionCount + revocationCount,
  };
}
