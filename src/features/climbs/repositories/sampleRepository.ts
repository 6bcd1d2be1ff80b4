import { and, eq, gt } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { samplesTable } from "@/db/schema/climbs";
import type { Sample } from "@/features/tracking/types";

import { insertClimbRows } from "./insertClimbRows";

/** Samples per statement. The JavaScript thread is free between statements. */
const BATCH_SIZE = 2000;

type SampleRow = [number, number, number, number | null, number | null, number | null];

export async function insertSamples(
  transaction: Transaction,
  climbId: string,
  samples: readonly Sample[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < samples.length; startIndex += BATCH_SIZE) {
    const batch = samples.slice(startIndex, startIndex + BATCH_SIZE);
    await insertClimbRows(transaction, samplesTable, climbId, batch);
    onProgress?.((startIndex + batch.length) / samples.length);
  }
}

export async function listSamplesAfter(
  transaction: Transaction,
  climbId: string,
  afterT: number,
  limit: number,
): Promise<Sample[]> {
  const { t, pressureHpa, heightM, lat, lon, gpsAccM } = samplesTable;
  // `values` skips Drizzle's generic row mapping, which costs more than the query itself.
  const rows = (await transaction
    .select({ t, pressureHpa, heightM, lat, lon, gpsAccM })
    .from(samplesTable)
    .where(and(eq(samplesTable.climbId, climbId), gt(t, afterT)))
    .orderBy(t)
    .limit(limit)
    .values()) as SampleRow[];
  return rows.map(convertRowToSample);
}

function convertRowToSample([t, pressureHpa, heightM, lat, lon, gpsAccM]: SampleRow): Sample {
  return { t, pressureHpa, heightM, lat, lon, gpsAccM };
}

export async function listSamples(transaction: Transaction, climbId: string): Promise<Sample[]> {
  const samples: Sample[] = [];
  let batch: Sample[];
  do {
    batch = await listSamplesAfter(transaction, climbId, samples.at(-1)?.t ?? -1, BATCH_SIZE);
    samples.push(...batch);
  } while (batch.length === BATCH_SIZE);
  return samples;
}
