import { range } from "d3-array";
import { millisecondsInDay } from "date-fns/constants";

import type { Database } from "@/db/database";
import { findClimb, insertClimbRecord } from "@/features/climbs/repositories/climbRepository";

import { createClimbRecord } from "./scenarios/createClimbRecord";
import { generateScenario } from "./scenarios/generateScenario";

const USUAL_CLIMB_COUNT = 100;
const USUAL_DURATION_S = 6 * 3600;
const NAMES = ["Southeast Buttress", "Céüse laps", "Große Zinne", "Pine Creek", "North Ridge"];

function formatClimbId(index: number): string {
  return `00000000-0000-4000-9000-${String(index).padStart(12, "0")}`;
}

/**
 * Adds `scale` × 100 climbs. The newest, "Long day", lasts `scale` × 6 hours. The others only fill
 * the list, which reads no samples, so they keep one sample a minute.
 */
export async function insertBenchmarkClimbs(
  database: Database,
  nowEpochMs: number,
  scale: number,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    if (await findClimb(transaction, formatClimbId(0))) return;
    const durationS = scale * USUAL_DURATION_S;
    const longRecord = createClimbRecord(generateScenario("multiPitch", { seed: 23, durationS }));
    const sparseRecord = createClimbRecord(generateScenario("multiPitch", { pitchCount: 3 }));
    sparseRecord.samples = sparseRecord.samples.filter((_, index) => index % 60 === 0);

    for (const index of range(scale * USUAL_CLIMB_COUNT)) {
      const record = index === 0 ? longRecord : sparseRecord;
      const climb = {
        ...record.climb,
        id: formatClimbId(index),
        name: index === 0 ? "Long day" : `${NAMES[index % NAMES.length]} ${index}`,
        createdAt: new Date(nowEpochMs - 3 * (index + 1) * millisecondsInDay).toISOString(),
      };
      await insertClimbRecord(transaction, { ...record, climb });
    }
  });
}
