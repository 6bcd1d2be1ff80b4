import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { DeletionScope, SyncNoticeKind } from "@/features/cloud/types";

import { climbsTable } from "./climbs";

/** Holds at most one row. Without it, the app has nothing to sync and sends no request. */
export const cloudAccountsTable = sqliteTable("cloud_accounts", {
  key: text().primaryKey(),
  isGenerated: integer({ mode: "boolean" }).notNull(),
  isAcknowledged: integer({ mode: "boolean" }).notNull(),
});

/** One row for each climb that is saved to the cloud, or waits to be. */
export const syncStatesTable = sqliteTable("sync_states", {
  climbId: text()
    .primaryKey()
    .references(() => climbsTable.id, { onDelete: "cascade" }),
  syncedEtag: text(),
  syncedRevision: integer(),
  versionHashes: text({ mode: "json" }).$type<string[]>().notNull(),
  unconfirmedEtags: text({ mode: "json" }).$type<string[]>().notNull(),
});

export const tombstonesTable = sqliteTable("tombstones", {
  climbId: text().primaryKey(),
  scope: text().$type<DeletionScope>().notNull(),
  knownEtags: text({ mode: "json" }).$type<string[]>().notNull(),
});

/** A row outlives its climb until the server has revoked the code. */
export const sharesTable = sqliteTable("shares", {
  code: text().primaryKey(),
  climbId: text().notNull(),
  accountKey: text().notNull(),
  expiresAt: text().notNull(),
  hasTrack: integer({ mode: "boolean" }).notNull(),
  hasBodyWeight: integer({ mode: "boolean" }).notNull(),
  isRevocationPending: integer({ mode: "boolean" }).notNull(),
});

export const syncNoticesTable = sqliteTable(
  "sync_notices",
  {
    climbId: text().notNull(),
    kind: text().$type<SyncNoticeKind>().notNull(),
    climbName: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.climbId, table.kind] })],
);
