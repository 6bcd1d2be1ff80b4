import { eq, ne } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { climbsTable } from "@/db/schema/climbs";
import type { Climb, ClimbRecord } from "@/features/tracking/types";

import { saveSummary } from "./overviewRepository";
import { insertSamples, listSamples } from "./sampleRepository";
import { listSegments, replaceSegments } from "./segmentRepository";

/** The stored climb was changed or deleted after the edited record was read. */
export class StaleRevisionError extends Error {}

export async function findClimb(transaction: Transaction, climbId: string): Promise<Climb | null> {
  const [climb] = await transaction.select().from(climbsTable).where(eq(climbsTable.id, climbId));
  return climb ?? null;
}

export async function findUnfinishedClimb(transaction: Transaction): Promise<Climb | null> {
  const [climb] = await transaction
    .select()
    .from(climbsTable)
    .where(ne(climbsTable.status, "finished"));
  return climb ?? null;
}

export async function findClimbRecord(
  transaction: Transaction,
  climbId: string,
): Promise<ClimbRecord | null> {
  const climb = await findClimb(transaction, climbId);
  if (climb === null) return null;
  const segments = await listSegments(transaction, climbId);
  return { climb, segments, samples: await listSamples(transaction, climbId) };
}

/** Rejects an unfinished `climb` while another one is unfinished. */
export async function insertClimb(transaction: Transaction, climb: Climb): Promise<void> {
  await transaction.insert(climbsTable).values(climb);
}

/** Inserts a finished climb with its segments, samples and summary. */
export async function insertClimbRecord(
  transaction: Transaction,
  record: ClimbRecord,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  await insertClimb(transaction, record.climb);
  await insertSamples(transaction, record.climb.id, record.samples, onProgress);
  await saveSegmentsAndSummary(transaction, record);
}

/** Leaves the summary unchanged, so `changes` must not affect a finished climb's figures. */
export async function updateClimb(
  transaction: Transaction,
  climbId: string,
  changes: Partial<Omit<Climb, "id">>,
): Promise<void> {
  await transaction.update(climbsTable).set(changes).where(eq(climbsTable.id, climbId));
}

export async function saveSegmentsAndSummary(
  transaction: Transaction,
  record: ClimbRecord,
): Promise<void> {
  await replaceSegments(transaction, record.climb.id, record.segments);
  await saveSummary(transaction, record);
}

/** Stores an edited `record` under the next revision and returns it. Samples never change. */
export async function saveClimbRevision(
  transaction: Transaction,
  record: ClimbRecord,
): Promise<ClimbRecord> {
  const { id, revision } = record.climb;
  const storedClimb = await findClimb(transaction, id);
  if (storedClimb?.revision !== revision) {
    throw new StaleRevisionError(
      `climb ${id}: edited revision ${revision}, stored revision ${storedClimb?.revision}`,
    );
  }
  // A sync can finish during an edit, so the stored cloud fields are the current ones.
  const { cloudId, cloudSyncedAt } = storedClimb;
  const climb = { ...record.climb, cloudId, cloudSyncedAt, revision: revision + 1 };
  await updateClimb(transaction, id, climb);
  await saveSegmentsAndSummary(transaction, { ...record, climb });
  return { ...record, climb };
}

export async function deleteClimb(transaction: Transaction, climbId: string): Promise<void> {
  await transaction.delete(climbsTable).where(eq(climbsTable.id, climbId));
}
