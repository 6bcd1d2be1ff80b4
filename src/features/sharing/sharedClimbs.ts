import type { Transaction } from "@/db/database";
import type { ProgressListener } from "@/features/climbPackage/slices";
import {
  deleteClimb,
  findClimb,
  insertClimbRecord,
} from "@/features/climbs/repositories/climbRepository";
import { findClimbOverview } from "@/features/climbs/repositories/overviewRepository";
import type { ClimbOverview } from "@/features/climbs/types";
import type { Climb, ClimbRecord } from "@/features/tracking/types";

/** Only `inserted` and `replaced` change the database. */
export type ImportOutcome =
  "inserted" | "replaced" | "duplicate" | "olderRevision" | "ownClimb" | "ownRecording";

/** Stores `record` as a partner's read-only climb, unless the climb with its id takes precedence. */
export async function storeSharedClimb(
  transaction: Transaction,
  record: ClimbRecord,
  onProgress?: ProgressListener,
): Promise<ImportOutcome> {
  const outcome = await determineOutcome(transaction, record);
  if (outcome === "replaced") await deleteClimb(transaction, record.climb.id);
  if (outcome === "replaced" || outcome === "inserted") {
    const climb = { ...record.climb, sharedFrom: true };
    await insertClimbRecord(transaction, { ...record, climb }, onProgress);
  }
  return outcome;
}

async function determineOutcome(
  transaction: Transaction,
  record: ClimbRecord,
): Promise<ImportOutcome> {
  const { id, revision } = record.climb;
  const stored = await findClimbOverview(transaction, id);
  // A recording in progress has a climb row, but no overview yet.
  if (stored === null) return (await findClimb(transaction, id)) ? "ownRecording" : "inserted";
  if (!stored.climb.sharedFrom) return "ownClimb";
  if (revision < stored.climb.revision) return "olderRevision";
  if (revision > stored.climb.revision || addsOmittedData(record, stored)) return "replaced";
  return "duplicate";
}

/** A partner can share one revision again, this time with its track or the body weight. */
function addsOmittedData({ climb, samples }: ClimbRecord, stored: ClimbOverview): boolean {
  const addsBodyWeight = stored.climb.bodyKg === null && climb.bodyKg !== null;
  return addsBodyWeight || (!stored.summary.hasTrack && samples.some(({ lat }) => lat !== null));
}

/** Edits increment the revision and the segment ids, so a file's values could overflow: both restart. */
export function createOwnCopy(
  { climb, segments, samples }: ClimbRecord,
  ownFields: Pick<Climb, "id" | "bodyKg">,
): ClimbRecord {
  return {
    climb: { ...climb, ...ownFields, revision: 1, sharedFrom: false },
    segments: segments.map((segment, index) => ({ ...segment, id: index + 1 })),
    samples,
  };
}
