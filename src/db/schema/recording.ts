import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ReferencePlan } from "@/features/tracking/figures/referencePlan";

import { climbsTable } from "./climbs";

/** What Resume needs beyond the climb and its samples. Finishing the climb deletes the row. */
export const recordingsTable = sqliteTable("recordings", {
  climbId: text()
    .primaryKey()
    .references(() => climbsTable.id, { onDelete: "cascade" }),
  pauseTimes: text({ mode: "json" }).$type<number[]>().notNull(),
  referencePlan: text({ mode: "json" }).$type<ReferencePlan>(),
});
