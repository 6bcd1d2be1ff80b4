import { encodePackage } from "@/features/climbPackage/encodePackage";
import { compressBytes } from "@/features/climbPackage/gzip";
import { findClimbRecord } from "@/features/climbs/repositories/climbRepository";

import { markSynced, recordUploadAttempt } from "../repositories/syncStateRepository";
import type { CloudSession, SyncState } from "../types";
import { appendVersionHash, calculateVersionHash } from "./versionHashes";

/** Marks the revision that it read as synced, so an edit during the upload stays pending. */
export async function uploadClimb(
  { clock, cloudClient, database, key }: CloudSession,
  state: SyncState,
  cloudEtag: string | null,
): Promise<void> {
  const { climbId } = state;
  const record = await database.runTransaction((transaction) =>
    findClimbRecord(transaction, climbId),
  );
  if (record === null) return;
  const versionHash = await calculateVersionHash(cloudClient, record);
  const versionHashes = appendVersionHash(state.versionHashes, versionHash);
  const jsonBytes = await encodePackage({ ...record, versionHashes });
  let etag = await cloudClient.calculateEtag(jsonBytes);

  if (etag !== cloudEtag) {
    const gzipBytes = await compressBytes(jsonBytes);
    // After a lost response or a kill, this tells the upload from another phone's edit.
    const isStillQueued = await database.runTransaction((transaction) =>
      recordUploadAttempt(transaction, climbId, etag, versionHashes),
    );
    if (!isStillQueued) return;
    etag = await cloudClient.uploadClimb(key, climbId, gzipBytes, cloudEtag);
  }

  const version = { syncedEtag: etag, syncedRevision: record.climb.revision, versionHashes };
  await database.runTransaction((transaction) =>
    markSynced(transaction, climbId, version, clock.getEpochMs()),
  );
}
