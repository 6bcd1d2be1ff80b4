import { scaleProgress, type ProgressListener } from "@/features/climbPackage/slices";
import { findClimb } from "@/features/climbs/repositories/climbRepository";

import type { CloudSession } from "../types";
import { copyClimb, downloadCloudVersion, storeCloudVersion } from "./cloudVersion";

/** Downloads a climb that exists only in the cloud, and stores it in one transaction. */
export async function restoreClimb(
  session: CloudSession,
  climbId: string,
  onProgress: ProgressListener,
): Promise<void> {
  const version = await downloadCloudVersion(session, climbId, scaleProgress(onProgress, 0, 0.7));
  await session.database.runTransaction(async (transaction) => {
    // An import of the user's own file is a read-only climb with this id. Only that is replaced.
    const storedClimb = await findClimb(transaction, climbId);
    if (storedClimb && !storedClimb.sharedFrom) return;
    if (storedClimb && storedClimb.revision > version.record.climb.revision) {
      const copyFields = { id: session.randomSource.createUuid(), name: storedClimb.name };
      await copyClimb(transaction, climbId, copyFields);
    }
    await storeCloudVersion(transaction, version, scaleProgress(onProgress, 0.7, 1));
  });
}
