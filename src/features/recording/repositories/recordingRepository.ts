import { desc, eq } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { samplesTable } from "@/db/schema/climbs";
import { recordingsTable } from "@/db/schema/recording";
import {
  deleteClimb,
  findUnfinishedClimb,
  insertClimb,
  saveSegmentsAndSummary,
  updateClimb,
} from "@/features/climbs/repositories/climbRepository";
import { listSamples } from "@/features/climbs/repositories/sampleRepository";
import type { Climb, Segment } from "@/features/tracking/types";

import type { InterruptedRecording, RecordingHeader } from "../types";

export async function insertRecordingHeader(
  transaction: Transaction,
  { climb, ...columns }: RecordingHeader,
): Promise<void> {
  await insertClimb(transaction, climb);
  await transaction.insert(recordingsTable).values({ climbId: climb.id, ...columns });
}

export async function updateRecordingHeader(
  transaction: Transaction,
  { climb, pauseTimes }: RecordingHeader,
): Promise<void> {
  await updateClimb(transaction, climb.id, climb);
  await transaction
    .update(recordingsTable)
    .set({ pauseTimes })
    .where(eq(recordingsTable.climbId, climb.id));
}

export async function findInterruptedRecording(
  transaction: Transaction,
): Promise<InterruptedRecording | null> {
  const climb = await findUnfinishedClimb(transaction);
  if (climb === null) return null;
  const [{ pauseTimes = [], referencePlan = null } = {}] = await transaction
    .select()
    .from(recordingsTable)
    .where(eq(recordingsTable.climbId, climb.id));
  const [lastSample = null] = await transaction
    .select({ t: samplesTable.t, heightM: samplesTable.heightM })
    .from(samplesTable)
    .where(eq(samplesTable.climbId, climb.id))
    .orderBy(desc(samplesTable.t))
    .limit(1);
  return { header: { climb, pauseTimes, referencePlan }, lastSample };
}

/** Returns the id of `climb`. A climb without `segments` is deleted, and the result is null. */
export async function finishClimb(
  transaction: Transaction,
  climb: Climb,
  segments: readonly Segment[],
): Promise<string | null> {
  if (segments.length === 0) {
    await deleteClimb(transaction, climb.id);
    return null;
  }
  const samples = await listSamples(transaction, climb.id);
  await saveSegmentsAndSummary(transaction, { climb, segments, samples });
  await updateClimb(transaction, climb.id, { status: "finished" });
  await transaction.delete(recordingsTable).where(eq(recordingsTable.climbId, climb.id));
  return climb.id;
}
