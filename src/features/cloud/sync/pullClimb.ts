import type { Transaction } from "@/db/database";
import { findClimb, findClimbRecord } from "@/features/climbs/repositories/climbRepository";
import { insertSecondVersion } from "@/features/climbs/repositories/secondVersion";
import { listSegments } from "@/features/climbs/repositories/segmentRepository";
import type { ClimbRecord } from "@/features/tracking/types";

import { saveNotice } from "../repositories/noticeRepository";
import { findSyncState } from "../repositories/syncStateRepository";
import type { CloudSession, SyncState } from "../types";
import {
  downloadCloudVersion,
  markVersionSynced,
  storeCloudVersion,
  type CloudVersion,
} from "./cloudVersion";
import { startSyncingClimb } from "./syncQueue";
import { calculateVersionHash } from "./versionHashes";

/** Stores a cloud version that another phone wrote. A conflicting local version becomes a copy. */
export async function pullClimb(session: CloudSession, climbId: string): Promise<void> {
  const version = await downloadCloudVersion(session, climbId);
  const equalRevision = await findEqualRevision(session, version.record);

  const copyName = await session.database.runTransaction(async (transaction) => {
    // Read again, because the user can edit or delete the climb during the download.
    const state = await findSyncState(transaction, climbId);
    const climb = await findClimb(transaction, climbId);
    if (state === null || climb === null) return null;
    if (climb.revision === equalRevision) {
      await markVersionSynced(transaction, version, equalRevision);
      return null;
    }
    const name = canFastForward(state, version)
      ? null
      : await keepConflictingVersion(transaction, climbId, session.randomSource.createUuid());
    await storeCloudVersion(transaction, version);
    return name;
  });
  session.onClimbsStored([climbId]);
  if (copyName !== null) session.onConflict(copyName);
}

/** A higher revision proves no descent: the server may have restored a backup in between. */
function canFastForward(state: SyncState, version: CloudVersion): boolean {
  const syncedHash = state.versionHashes.at(-1);
  return !state.isUploadPending && version.versionHashes.some((hash) => hash === syncedHash);
}

/** Returns the stored climb's revision if it differs from `cloudRecord` in nothing else. */
async function findEqualRevision(
  { cloudClient, database }: CloudSession,
  cloudRecord: ClimbRecord,
): Promise<number | null> {
  const { id } = cloudRecord.climb;
  const { climb, segments } = await database.runTransaction(async (transaction) => ({
    climb: await findClimb(transaction, id),
    segments: await listSegments(transaction, id),
  }));
  if (climb === null) return null;

  const storedHash = await calculateVersionHash(cloudClient, { climb, segments });
  const cloudHash = await calculateVersionHash(cloudClient, cloudRecord);
  return storedHash === cloudHash ? climb.revision : null;
}

/** Returns the name of the copy. */
async function keepConflictingVersion(
  transaction: Transaction,
  climbId: string,
  copyId: string,
): Promise<string> {
  const record = await findClimbRecord(transaction, climbId);
  if (record === null) throw new Error(`cannot copy climb ${climbId}: not found`);
  const { climb: copy } = await insertSecondVersion(transaction, record, copyId);
  await startSyncingClimb(transaction, copyId);
  await saveNotice(transaction, { climbId, kind: "conflict", climbName: copy.name });
  return copy.name;
}
