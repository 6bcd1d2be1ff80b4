import { Mutex } from "async-mutex";
import type { StoreApi } from "zustand";

import type { Transaction } from "@/db/database";

import { generateAccount } from "./accountKey";
import type { CloudState } from "./cloudState";
import { createCloudStore } from "./cloudStore";
import { acknowledgeAccount, findOrCreateAccount } from "./repositories/accountRepository";
import { deleteNotice } from "./repositories/noticeRepository";
import { requireCloudClient } from "./requireCloudClient";
import { createRestoreScheduler, type RestoreScheduler } from "./restoreScheduler";
import { createShare, revokeAllShares, revokeShare } from "./shares";
import { startSyncingClimb, stopSyncingClimb } from "./sync/syncQueue";
import { createSyncScheduler, type SyncScheduler } from "./syncScheduler";
import type { CloudDependencies, SharePackage, StoredShare, SyncNotice } from "./types";

export interface CloudController extends RestoreScheduler, Pick<SyncScheduler, "syncClimbs"> {
  store: StoreApi<CloudState>;
  /** Queues the uploads and starts a sync, without waiting for it. */
  saveClimbs: (climbIds: readonly string[]) => Promise<void>;
  /** Queues the deletion of the cloud copy and starts a sync. The climb stays on the phone. */
  removeCloudCopy: (climbId: string) => Promise<void>;
  /** Rejects, and changes nothing, unless the server knows `key`. */
  enterAccountKey: (key: string) => Promise<void>;
  startNewAccount: () => Promise<void>;
  acknowledgeAccount: () => Promise<void>;
  createShare: (climbId: string, sharePackage: SharePackage) => Promise<void>;
  revokeShare: (share: StoredShare) => Promise<void>;
  revokeAllShares: () => Promise<void>;
  dismissNotice: (notice: SyncNotice) => Promise<void>;
}

/** Lives outside React, so that a sync or a restore outlives the screen that started it. */
export function createCloudController(dependencies: CloudDependencies): CloudController {
  const { cloudClient, database, randomSource } = dependencies;
  const store = createCloudStore(database);
  // Serializes syncs, restores and key changes, so that no result is stored under another key.
  const mutex = new Mutex();
  const { syncClimbs, switchAccount } = createSyncScheduler(dependencies, store, mutex);

  async function queueChange(change: (transaction: Transaction) => Promise<void>): Promise<void> {
    await database.runTransaction(change);
    void syncClimbs();
  }

  return {
    ...createRestoreScheduler(dependencies, store, mutex),
    store,
    syncClimbs,
    saveClimbs: (climbIds) =>
      queueChange(async (transaction) => {
        await findOrCreateAccount(transaction, randomSource);
        for (const climbId of climbIds) await startSyncingClimb(transaction, climbId);
      }),
    removeCloudCopy: (climbId) =>
      queueChange((transaction) => stopSyncingClimb(transaction, climbId, "cloud")),
    async enterAccountKey(key) {
      await requireCloudClient(cloudClient).listClimbs(key);
      await switchAccount({ key, isGenerated: false, isAcknowledged: true });
    },
    startNewAccount: () => switchAccount(generateAccount(randomSource)),
    acknowledgeAccount: () =>
      database.runTransaction(acknowledgeAccount).then(() => store.reloadState()),
    createShare: (climbId, sharePackage) =>
      createShare(dependencies, climbId, sharePackage).then(() => store.reloadState()),
    revokeShare: (share) => revokeShare(dependencies, share).then(() => store.reloadState()),
    revokeAllShares: () => revokeAllShares(dependencies).finally(() => store.reloadState()),
    dismissNotice: (notice) =>
      database
        .runTransaction((transaction) => deleteNotice(transaction, notice))
        .then(() => store.reloadState()),
  };
}
