import { desc, eq, sql, type SQL } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { climbsTable, summariesTable } from "@/db/schema/climbs";
import { summarizeClimb } from "@/features/tracking/timeline/summarizeClimb";
import type { ClimbRecord } from "@/features/tracking/types";

import type { ClimbOverview } from "../types";

function selectOverviews(transaction: Transaction, condition?: SQL): Promise<ClimbOverview[]> {
  return transaction
    .select({
      climb: climbsTable,
      summary: summariesTable.summary,
      profileJson: sql<string>`${summariesTable.profile}`,
    })
    .from(climbsTable)
    .innerJoin(summariesTable, eq(summariesTable.climbId, climbsTable.id))
    .where(condition)
    .orderBy(desc(climbsTable.createdAt));
}

/** Lists the finished climbs, newest first. */
export function listClimbOverviews(transaction: Transaction): Promise<ClimbOverview[]> {
  return selectOverviews(transaction);
}

export async function findClimbOverview(
  transaction: Transaction,
  climbId: string,
): Promise<ClimbOverview | null> {
  const [overview] = await selectOverviews(transaction, eq(climbsTable.id, climbId));
  return overview ?? null;
}

export async function saveSummary(transaction: Transaction, record: ClimbRecord): Promise<void> {
  const { summary, profile } = summarizeClimb(record);
  await transaction
    .insert(summariesTable)
    .values({ climbId: record.climb.id, summary, profile })
    .onConflictDoUpdate({ target: summariesTable.climbId, set: { summary, profile } });
}
