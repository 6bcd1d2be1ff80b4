import { scaleProgress, type ProgressListener } from "@/features/climbPackage/slices";
import {
  deleteClimb,
  findClimbRecord,
  insertClimbRecord,
} from "@/features/climbs/repositories/climbRepository";

import type { CloudSession } from "../types";
import { downloadCloudVersion, storeCloudVersion } from "./cloudVersion";

/**
 * Downloads a climb that exists only in the cloud, and stores it in one transaction. An import of
 * the user's own file is a read-only climb with the same id: it is replaced, or moved if newer.
 */
export async function restoreClimb(
  session: CloudSession,
  climbId: string,
  onProgress: ProgressListener,
): Promise<void> {
  const version = await downloadCloudVersion(session, climbId, scaleProgress(onProgress, 0, 0.7));
  await session.database.runTransaction(async (transaction) => {
    const storedRecord = await findClimbRecord(transaction, climbId);
    if (storedRecord && !storedRecord.climb.sharedFrom) return;
    // Deleted first, so that the restored climb doesn't inherit the revision of an untrusted file.
    await deleteClimb(transaction, climbId);
    if (storedRecord && storedRecord.climb.revision > version.record.climb.revision) {
      const climb = { ...storedRecord.climb, id: session.randomSource.createUuid() };
      await insertClimbRecord(transaction, { ...storedRecord, climb });
    }
    await storeCloudVersion(transaction, version, scaleProgress(onProgress, 0.7, 1));
  });
}
