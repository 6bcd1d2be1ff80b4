import type { Transaction } from "@/db/database";
import { decodeGzippedPackage } from "@/features/climbPackage/decodePackage";
import type { ProgressListener } from "@/features/climbPackage/slices";
import {
  deleteClimb,
  findClimb,
  findClimbRecord,
  insertClimbRecord,
} from "@/features/climbs/repositories/climbRepository";
import type { Climb, ClimbRecord } from "@/features/tracking/types";

import { markSynced } from "../repositories/syncStateRepository";
import type { CloudSession } from "../types";
import { startSyncingClimb } from "./syncQueue";

export interface CloudVersion {
  record: ClimbRecord;
  etag: string;
  downloadEpochMs: number;
}

export async function downloadCloudVersion(
  { clock, cloudClient, key }: CloudSession,
  climbId: string,
  onProgress?: ProgressListener,
): Promise<CloudVersion> {
  const { gzipBytes, etag } = await cloudClient.downloadClimb(key, climbId);
  const record = await decodeGzippedPackage(gzipBytes, onProgress);
  const climb = { ...record.climb, id: climbId, sharedFrom: false };
  return { record: { ...record, climb }, etag, downloadEpochMs: clock.getEpochMs() };
}

/** Records that the stored climb, at `localRevision`, has the content of `version`. */
export function markVersionSynced(
  transaction: Transaction,
  { record: { climb }, etag, downloadEpochMs }: CloudVersion,
  localRevision: number,
): Promise<void> {
  return markSynced(
    transaction,
    climb.id,
    { syncedEtag: etag, syncedLocalRevision: localRevision, syncedCloudRevision: climb.revision },
    downloadEpochMs,
  );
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

/** Inserts a local-only copy of the stored climb. */
export async function copyClimb(
  transaction: Transaction,
  climbId: string,
  copyFields: Pick<Climb, "id" | "name">,
): Promise<void> {
  const record = await findClimbRecord(transaction, climbId);
  if (record === null) throw new Error(`cannot copy climb ${climbId}: not found`);
  const climb = { ...record.climb, ...copyFields, cloudId: null, cloudSyncedAt: null };
  await insertClimbRecord(transaction, { ...record, climb });
}
