import { createStore, type StoreApi } from "zustand";

import type { Database, Transaction } from "@/db/database";

import type { CloudState, StoredCloudState } from "./cloudState";
import { findAccount } from "./repositories/accountRepository";
import { listNotices } from "./repositories/noticeRepository";
import { listShares } from "./repositories/shareRepository";
import { listSyncStates } from "./repositories/syncStateRepository";
import { listTombstones } from "./repositories/tombstoneRepository";
import { EMPTY_SYNC_RESULT } from "./sync/syncAccount";

export interface CloudStore extends StoreApi<CloudState> {
  /** Rereads the cloud tables, and applies `changes` in the same update. Never rejects. */
  reloadState: (changes?: Partial<CloudState>) => Promise<void>;
}

const INITIAL_CLOUD_STATE: CloudState = {
  ...EMPTY_SYNC_RESULT,
  account: null,
  syncStates: new Map(),
  deletionScopes: new Map(),
  shares: [],
  notices: [],
  isSyncing: false,
  syncError: null,
  restoreProgress: null,
  restoreError: null,
};

async function loadStoredCloudState(transaction: Transaction): Promise<StoredCloudState> {
  const syncStates = await listSyncStates(transaction);
  const tombstones = await listTombstones(transaction);
  return {
    account: await findAccount(transaction),
    syncStates: new Map(syncStates.map((state) => [state.climbId, state])),
    deletionScopes: new Map(tombstones.map(({ climbId, scope }) => [climbId, scope])),
    shares: await listShares(transaction),
    notices: await listNotices(transaction),
  };
}

export function createCloudStore(database: Database): CloudStore {
  const store = createStore(() => INITIAL_CLOUD_STATE);
  return {
    ...store,
    async reloadState(changes) {
      const storedState = await database
        .runTransaction(loadStoredCloudState)
        .catch((syncError: unknown) => ({ syncError }));
      store.setState({ ...changes, ...storedState });
    },
  };
}
