import { getTableColumns, sql } from "drizzle-orm";

import type { Transaction } from "@/db/database";
import type { samplesTable, segmentsTable } from "@/db/schema/climbs";

/**
 * Inserts `rows` as one JSON parameter that SQLite unpacks on its own thread. Drizzle's `values`
 * binds each cell separately, which takes seconds of JavaScript time for a long climb.
 */
export async function insertClimbRows<Table extends typeof samplesTable | typeof segmentsTable>(
  transaction: Transaction,
  table: Table,
  climbId: string,
  rows: readonly Omit<Table["$inferSelect"], "climbId">[],
): Promise<void> {
  const cells = Object.keys(getTableColumns(table)).map((key) =>
    key === "climbId" ? sql`${climbId}` : sql`value ->> ${key}`,
  );
  await transaction
    .insert(table)
    .select(sql`select ${sql.join(cells, sql`, `)} from json_each(${JSON.stringify(rows)})`);
}
