import { encodePackage } from "@/features/climbPackage/encodePackage";
import { compressBytes } from "@/features/climbPackage/gzip";
import { findClimbRecord } from "@/features/climbs/repositories/climbRepository";

import { addUnconfirmedEtag, markSynced } from "../repositories/syncStateRepository";
import type { CloudSession } from "../types";

/** Marks the revision that it read as synced, so an edit during the upload stays pending. */
export async function uploadClimb(
  { clock, cloudClient, database, key }: CloudSession,
  climbId: string,
  cloudEtag: string | null,
): Promise<void> {
  const record = await database.runTransaction((transaction) =>
    findClimbRecord(transaction, climbId),
  );
  if (record === null) return;
  const jsonBytes = await encodePackage(record);
  let etag = await cloudClient.calculateEtag(jsonBytes);

  if (etag !== cloudEtag) {
    const gzipBytes = await compressBytes(jsonBytes);
    // After a lost response or a kill, this tells the upload from another phone's edit.
    const isStillQueued = await database.runTransaction((transaction) =>
      addUnconfirmedEtag(transaction, climbId, etag),
    );
    if (!isStillQueued) return;
    etag = await cloudClient.uploadClimb(key, climbId, gzipBytes, cloudEtag);
  }

  const { revision } = record.climb;
  const version = {
    syncedEtag: etag,
    syncedLocalRevision: revision,
    syncedCloudRevision: revision,
  };
  await database.runTransaction((transaction) =>
    markSynced(transaction, climbId, version, clock.getEpochMs()),
  );
}
