import { eq, getTableColumns } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import { segmentsTable } from "@/db/schema/climbs";
import type { Segment } from "@/features/tracking/types";

import { insertClimbRows } from "./insertClimbRows";

export function listSegments(transaction: Transaction, climbId: string): Promise<Segment[]> {
  const { climbId: climbIdColumn, ...segmentColumns } = getTableColumns(segmentsTable);
  return transaction
    .select(segmentColumns)
    .from(segmentsTable)
    .where(eq(climbIdColumn, climbId))
    .orderBy(segmentsTable.startT, segmentsTable.endT);
}

export async function replaceSegments(
  transaction: Transaction,
  climbId: string,
  segments: readonly Segment[],
): Promise<void> {
  await transaction.delete(segmentsTable).where(eq(segmentsTable.climbId, climbId));
  await insertClimbRows(transaction, segmentsTable, climbId, segments);
}
