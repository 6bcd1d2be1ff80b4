import { Mutex } from "async-mutex";
import type { StoreApi } from "zustand";

import type { CloudClimb } from "@/services/cloud/cloudClient";

import { loadStoredCloudState, type CloudState } from "./cloudState";
import { replaceAccount } from "./repositories/accountRepository";
import { requireCloudClient } from "./requireCloudClient";
import { restoreClimb } from "./sync/restoreClimb";
import { EMPTY_SYNC_RESULT, syncAccount } from "./sync/syncAccount";
import { isSessionError } from "./sync/syncPass";
import type { CloudAccount, CloudDependencies } from "./types";

export interface SyncScheduler {
  /** Resolves after a sync that starts after this call. A failure is published to the store. */
  syncClimbs: () => Promise<void>;
  /** Resolves to the number of restored climbs. A failure is published to the store. */
  restoreClimbs: (climbs: readonly CloudClimb[]) => Promise<number>;
  switchAccount: (account: CloudAccount) => Promise<void>;
}

/** Serializes syncs, restores and key changes, so no result is stored under another key. */
export function createSyncScheduler(
  dependencies: CloudDependencies,
  store: StoreApi<CloudState>,
): SyncScheduler {
  const { database } = dependencies;
  const mutex = new Mutex();
  let queuedSync: Promise<void> | null = null;

  async function publishState(changes: Partial<CloudState>): Promise<void> {
    const storedState = await database
      .runTransaction(loadStoredCloudState)
      .catch((syncError: unknown) => ({ syncError }));
    store.setState({ ...changes, ...storedState });
  }

  async function runQueuedSync(): Promise<void> {
    queuedSync = null;
    const outcome = await syncAccount(dependencies).then(
      (result) => ({ ...result, syncError: null }),
      (syncError: unknown) => ({ ...EMPTY_SYNC_RESULT, syncError }),
    );
    await publishState(outcome);
    store.setState({ isSyncing: queuedSync !== null });
  }

  function syncClimbs(): Promise<void> {
    store.setState({ isSyncing: true });
    // Shows the change that prompted this sync, also while an earlier sync still runs.
    void publishState({});
    queuedSync ??= mutex.runExclusive(runQueuedSync);
    return queuedSync;
  }

  async function restoreClimbs(climbs: readonly CloudClimb[]): Promise<number> {
    const { account, restoreProgress } = store.getState();
    if (account === null || restoreProgress !== null) return 0;
    const cloudClient = requireCloudClient(dependencies.cloudClient);
    const session = { ...dependencies, cloudClient, key: account.key };
    const restoredIds: string[] = [];
    let restoreError: unknown = null;

    function publishProgress(climbIndex: number, climbFraction: number): void {
      const fraction = (climbIndex + climbFraction) / climbs.length;
      store.setState({ restoreProgress: { climbIndex, climbCount: climbs.length, fraction } });
    }

    for (const [climbIndex, { cloudId }] of climbs.entries()) {
      publishProgress(climbIndex, 0);
      // The lock covers one climb, so that a save or a key change doesn't wait for all of them.
      const release = await mutex.acquire();
      try {
        if (store.getState().account?.key !== session.key) break;
        await restoreClimb(session, cloudId, (fraction) => publishProgress(climbIndex, fraction));
        restoredIds.push(cloudId);
      } catch (error) {
        restoreError = error;
        if (isSessionError(error)) break;
      } finally {
        release();
      }
    }
    dependencies.onClimbsStored(restoredIds);
    await publishState({ restoreProgress: null, restoreError });
    return restoredIds.length;
  }

  async function switchAccount(account: CloudAccount): Promise<void> {
    await mutex.runExclusive(async () => {
      await database.runTransaction((transaction) => replaceAccount(transaction, account));
      await publishState({ ...EMPTY_SYNC_RESULT, account, syncError: null, restoreError: null });
    });
    await syncClimbs();
  }

  return { syncClimbs, restoreClimbs, switchAccount };
}
