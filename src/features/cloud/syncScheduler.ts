import type { Mutex } from "async-mutex";

import type { CloudStore } from "./cloudStore";
import { replaceAccount } from "./repositories/accountRepository";
import { EMPTY_SYNC_RESULT, syncAccount } from "./sync/syncAccount";
import type { CloudAccount, CloudDependencies } from "./types";

export interface SyncScheduler {
  /** Resolves after a sync that starts after this call. A failure is published to the store. */
  syncClimbs: () => Promise<void>;
  /** Resolves after the first sync of `account`. */
  switchAccount: (account: CloudAccount) => Promise<void>;
}

export function createSyncScheduler(
  dependencies: CloudDependencies,
  store: CloudStore,
  mutex: Mutex,
): SyncScheduler {
  const { database } = dependencies;
  /** The sync that waits for `mutex`. Further requests join it. */
  let queuedSync: Promise<void> | null = null;

  async function runQueuedSync(): Promise<void> {
    queuedSync = null;
    const outcome = await syncAccount(dependencies, store.reloadState).then(
      (result) => ({ ...result, syncError: null }),
      (syncError: unknown) => ({ ...EMPTY_SYNC_RESULT, syncError }),
    );
    await store.reloadState({ ...outcome, restoreError: null });
    store.setState({ isSyncing: queuedSync !== null });
  }

  function syncClimbs(): Promise<void> {
    store.setState({ isSyncing: true });
    // Shows the change that prompted this sync, also while an earlier sync still runs.
    void store.reloadState();
    queuedSync ??= mutex.runExclusive(runQueuedSync);
    return queuedSync;
  }

  async function switchAccount(account: CloudAccount): Promise<void> {
    await mutex.runExclusive(async () => {
      await database.runTransaction((transaction) => replaceAccount(transaction, account));
      await store.reloadState({ ...EMPTY_SYNC_RESULT, account, syncError: null });
    });
    await syncClimbs();
  }

  return { syncClimbs, switchAccount };
}
