import { sort } from "d3-array";

import type { Transaction } from "@/db/database";
import type { CloudClimb } from "@/services/cloud/cloudClient";
import { hasCloudErrorCode } from "@/services/cloud/cloudError";

import { saveNotice } from "../repositories/noticeRepository";
import { listShares, queueShareRevocations } from "../repositories/shareRepository";
import {
  insertSyncState,
  listLocalOnlyClimbIds,
  listSyncStates,
  deleteSyncState,
} from "../repositories/syncStateRepository";
import { deleteTombstone, listTombstones } from "../repositories/tombstoneRepository";
import { isShareActive, revokeShare } from "../shares";
import type { CloudSession, SyncState, Tombstone } from "../types";
import { pullClimb } from "./pullClimb";
import { listKnownEtags } from "./syncQueue";
import { uploadClimb } from "./uploadClimb";

/** After this many uploads fail in one pass, the rest of a long queue would only waste data. */
const MAX_FAILED_UPLOAD_COUNT = 3;

export interface SyncResult {
  /** The account's climbs at the start of the pass, less those that it deleted. */
  cloudClimbs: readonly CloudClimb[];
  /** The failures that didn't end the pass, by climb id or share code. */
  itemErrors: ReadonlyMap<string, unknown>;
}

/** True for a failure that the next request would have too. */
export function isSessionError(error: unknown): boolean {
  return hasCloudErrorCode(error, "offline", "unauthorized", "rateLimited");
}

/** Lists the account's climbs, then sends each pending change and pulls each changed climb. */
export async function runSyncPass(
  session: CloudSession,
  onUploaded: () => Promise<void>,
): Promise<SyncResult> {
  const { clock, cloudClient, database, key } = session;
  const listing = await cloudClient.listClimbs(key);
  const cloudClimbs = new Map(listing.map((climb) => [climb.cloudId, climb]));
  const itemErrors = new Map<string, unknown>();

  function recordError(itemId: string, error: unknown): void {
    if (isSessionError(error)) throw error;
    itemErrors.set(itemId, error);
  }

  // Deletions go first because they free quota.
  for (const share of await database.runTransaction(listShares)) {
    if (isShareActive(share, clock.getEpochMs())) continue;
    await revokeShare(session, share).catch((error) => recordError(share.code, error));
  }
  for (const tombstone of await database.runTransaction(listTombstones)) {
    await applyTombstone(session, tombstone, cloudClimbs).catch((error) =>
      recordError(tombstone.climbId, error),
    );
  }

  await database.runTransaction((transaction) => linkClimbs(transaction, cloudClimbs));
  const states = await database.runTransaction(listSyncStates);
  const uploadErrors: unknown[] = [];
  // Uploads that have failed before go last, so that they don't block the others.
  for (const state of sort(states, ({ unconfirmedEtags }) => unconfirmedEtags.length)) {
    const { climbId, isUploadPending } = state;
    // After a deletion with an unknown outcome, the listing is unreliable for that climb.
    if (itemErrors.has(climbId)) continue;
    if (isUploadPending && uploadErrors.length === MAX_FAILED_UPLOAD_COUNT) {
      recordError(climbId, uploadErrors.at(-1));
      continue;
    }
    try {
      await syncClimb(session, state, cloudClimbs.get(climbId));
      if (isUploadPending) await onUploaded();
    } catch (error) {
      recordError(climbId, error);
      const isCapacityError = hasCloudErrorCode(error, "timeout", "quotaExceeded", "serverError");
      if (isUploadPending && isCapacityError) uploadErrors.push(error);
    }
  }
  return { cloudClimbs: [...cloudClimbs.values()], itemErrors };
}

/** Removes a climb that it deletes from `cloudClimbs` too. */
async function applyTombstone(
  { cloudClient, database, key }: CloudSession,
  { climbId, scope, knownEtags }: Tombstone,
  cloudClimbs: Map<string, CloudClimb>,
): Promise<void> {
  const cloudClimb = cloudClimbs.get(climbId);
  if (cloudClimb && scope === "phone") return;
  if (cloudClimb && knownEtags.includes(cloudClimb.etag)) {
    await cloudClient.deleteClimb(key, climbId, cloudClimb.etag);
    cloudClimbs.delete(climbId);
  }
  const keptClimb = cloudClimbs.get(climbId);
  await database.runTransaction(async (transaction) => {
    await deleteTombstone(transaction, climbId);
    if (!keptClimb) return;
    await saveNotice(transaction, { climbId, kind: "deletionRefused", climbName: keptClimb.name });
  });
}

/** Resumes the sync of local climbs that the account has too, as after a change of key. */
async function linkClimbs(
  transaction: Transaction,
  cloudClimbs: ReadonlyMap<string, CloudClimb>,
): Promise<void> {
  for (const climbId of await listLocalOnlyClimbIds(transaction)) {
    if (cloudClimbs.has(climbId)) await insertSyncState(transaction, climbId);
  }
}

async function syncClimb(
  session: CloudSession,
  state: SyncState,
  cloudClimb: CloudClimb | undefined,
): Promise<void> {
  const { climbId } = state;
  if (!cloudClimb) {
    const wasDeletedInCloud = state.syncedEtag !== null;
    return wasDeletedInCloud ? unlinkClimb(session, climbId) : uploadClimb(session, state, null);
  }
  if (!listKnownEtags(state).includes(cloudClimb.etag)) return pullClimb(session, climbId);
  if (state.isUploadPending) return uploadClimb(session, state, cloudClimb.etag);
}

/** The server revokes the shares of a climb that it deletes, so they are removed here too. */
function unlinkClimb({ database }: CloudSession, climbId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteSyncState(transaction, climbId);
    await queueShareRevocations(transaction, climbId);
  });
}
