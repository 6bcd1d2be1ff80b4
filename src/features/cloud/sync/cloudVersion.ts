import type { Transaction } from "@/db/database";
import { decodePackage } from "@/features/climbPackage/decodePackage";
import { decompressBytes } from "@/features/climbPackage/gzip";
import { PackageError } from "@/features/climbPackage/packageError";
import { scaleProgress, type ProgressListener } from "@/features/climbPackage/slices";
import {
  deleteClimb,
  findClimb,
  insertClimbRecord,
} from "@/features/climbs/repositories/climbRepository";
import type { ClimbRecord } from "@/features/tracking/types";

import { markSynced } from "../repositories/syncStateRepository";
import type { CloudSession } from "../types";
import { startSyncingClimb } from "./syncQueue";

export interface CloudVersion {
  record: ClimbRecord;
  etag: string;
  versionHashes: string[];
  downloadEpochMs: number;
}

export async function downloadCloudVersion(
  { clock, cloudClient, key }: CloudSession,
  climbId: string,
  onProgress?: ProgressListener,
): Promise<CloudVersion> {
  const { gzipBytes, etag } = await cloudClient.downloadClimb(key, climbId);
  const jsonBytes = await decompressBytes(gzipBytes, scaleProgress(onProgress, 0, 0.4));
  // fflate doesn't verify the gzip checksum, and a corrupt package can still be valid JSON.
  if ((await cloudClient.calculateEtag(jsonBytes)) !== etag) throw new PackageError("invalidGzip");
  const decoded = await decodePackage(jsonBytes, scaleProgress(onProgress, 0.4, 1));
  const { versionHashes = [], ...record } = decoded;
  const climb = { ...record.climb, id: climbId, sharedFrom: false };
  return { record: { ...record, climb }, etag, versionHashes, downloadEpochMs: clock.getEpochMs() };
}

/** Records that the stored climb, at `syncedRevision`, has the content of the cloud version. */
export function markVersionSynced(
  transaction: Transaction,
  { record, etag, versionHashes, downloadEpochMs }: CloudVersion,
  syncedRevision: number,
): Promise<void> {
  const syncedVersion = { syncedEtag: etag, syncedRevision, versionHashes };
  return markSynced(transaction, record.climb.id, syncedVersion, downloadEpochMs);
}

/** Inserts `version`, replacing the stored climb with its id. */
export async function storeCloudVersion(
  transaction: Transaction,
  version: CloudVersion,
  onProgress?: ProgressListener,
): Promise<void> {
  const { climb } = version.record;
  const storedClimb = await findClimb(transaction, climb.id);
  // Two phones can reach the same revision. An open editor detects a change only by a new one.
  const revision = Math.max(climb.revision, storedClimb ? storedClimb.revision + 1 : 0);
  const record = { ...version.record, climb: { ...climb, revision } };
  await deleteClimb(transaction, climb.id);
  await insertClimbRecord(transaction, record, onProgress);
  await startSyncingClimb(transaction, climb.id);
  await markVersionSynced(transaction, version, revision);
}
