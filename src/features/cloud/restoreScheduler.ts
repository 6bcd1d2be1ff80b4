import type { Mutex } from "async-mutex";

import type { CloudClimb } from "@/services/cloud/cloudClient";
import { hasCloudErrorCode } from "@/services/cloud/cloudError";

import type { CloudStore } from "./cloudStore";
import { requireCloudClient } from "./requireCloudClient";
import { restoreClimb } from "./sync/restoreClimb";
import { isSessionError } from "./sync/syncPass";
import type { CloudDependencies, CloudSession } from "./types";

/** One timeout can be due to one large package. More mean that the connection is too slow. */
const MAX_CONSECUTIVE_TIMEOUTS = 2;

export interface RestoreScheduler {
  /** Resolves to the number of restored climbs. A failure is published to the store. */
  restoreClimbs: (climbs: readonly CloudClimb[]) => Promise<number>;
  /** Makes the current climb the last one of the restore. */
  stopRestore: () => void;
}

export function createRestoreScheduler(
  dependencies: CloudDependencies,
  store: CloudStore,
  mutex: Mutex,
): RestoreScheduler {
  let climbCount = 0;

  function publishProgress(climbIndex: number, climbFraction: number): void {
    const fraction = (climbIndex + climbFraction) / climbCount;
    store.setState({ restoreProgress: { climbIndex, climbCount, fraction } });
  }

  /** Appends to `restoredIds`, and resolves to the last failure or null. */
  async function restoreEachClimb(
    session: CloudSession,
    climbs: readonly CloudClimb[],
    restoredIds: string[],
  ): Promise<unknown> {
    let lastError: unknown = null;
    let timeoutCount = 0;
    for (const [climbIndex, { cloudId }] of climbs.entries()) {
      if (climbIndex >= climbCount) break;
      publishProgress(climbIndex, 0);
      // The lock covers one climb, so that a save or a key change doesn't wait for all of them.
      const releaseMutex = await mutex.acquire();
      try {
        if (store.getState().account?.key !== session.key) return null;
        await restoreClimb(session, cloudId, (fraction) => publishProgress(climbIndex, fraction));
        restoredIds.push(cloudId);
        timeoutCount = 0;
        // Rereading the list after 1, 2, 4, 8… climbs keeps the total cost linear.
        if (Number.isInteger(Math.log2(restoredIds.length))) await publishClimbs(restoredIds);
      } catch (error) {
        lastError = error;
        if (hasCloudErrorCode(error, "timeout")) timeoutCount++;
        if (isSessionError(error) || timeoutCount === MAX_CONSECUTIVE_TIMEOUTS) break;
      } finally {
        releaseMutex();
      }
    }
    return lastError;
  }

  function publishClimbs(climbIds: string[]): Promise<void> {
    dependencies.onClimbsStored(climbIds);
    return store.reloadState();
  }

  return {
    async restoreClimbs(climbs) {
      const { account, restoreProgress } = store.getState();
      if (account === null || restoreProgress !== null) return 0;
      const cloudClient = requireCloudClient(dependencies.cloudClient);
      const session = { ...dependencies, cloudClient, key: account.key };
      const restoredIds: string[] = [];
      climbCount = climbs.length;

      const restoreError = await restoreEachClimb(session, climbs, restoredIds);
      await publishClimbs(restoredIds);
      store.setState({ restoreProgress: null, restoreError });
      return restoredIds.length;
    },
    stopRestore() {
      const { restoreProgress } = store.getState();
      if (restoreProgress === null) return;
      climbCount = restoreProgress.climbIndex + 1;
      publishProgress(restoreProgress.climbIndex, 0);
    },
  };
}
