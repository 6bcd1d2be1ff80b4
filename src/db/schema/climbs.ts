import { sql } from "drizzle-orm";
import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

import type { ClimbSummary } from "@/features/tracking/timeline/summarizeClimb";
import type {
  ClimbStatus,
  DetectionSettings,
  PitchAnnotation,
  ProfilePoint,
  RappelRigging,
  RouteType,
  SegmentType,
} from "@/features/tracking/types";

export const climbsTable = sqliteTable(
  "climbs",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    createdAt: text().notNull(),
    utcOffsetMin: integer().notNull(),
    routeType: text().$type<RouteType>().notNull(),
    slopeDeg: real().notNull(),
    ropeLengthM: real().notNull(),
    rappelRigging: text().$type<RappelRigging>().notNull(),
    plannedHeightM: real(),
    plannedPitches: integer(),
    bodyKg: real(),
    startPressureHpa: real().notNull(),
    status: text().$type<ClimbStatus>().notNull(),
    revision: integer().notNull(),
    cloudId: text(),
    cloudSyncedAt: text(),
    sharedFrom: integer({ mode: "boolean" }).notNull(),
    trimStartT: integer(),
    trimEndT: integer(),
    driftCorrectionM: real().notNull(),
    pitchMarkTimes: text({ mode: "json" }).$type<number[]>().notNull(),
    detectionSettings: text({ mode: "json" }).$type<DetectionSettings>().notNull(),
    note: text().notNull(),
    pitchAnnotations: text({ mode: "json" }).$type<PitchAnnotation[]>().notNull(),
  },
  (table) => [
    index("climbs_created_at").on(table.createdAt),
    uniqueIndex("climbs_one_unfinished")
      .on(sql`(status <> 'finished')`)
      .where(sql`status <> 'finished'`),
  ],
);

/** Derived from a finished climb on each save, so that lists read no samples. */
export const summariesTable = sqliteTable("summaries", {
  climbId: text()
    .primaryKey()
    .references(() => climbsTable.id, { onDelete: "cascade" }),
  summary: text({ mode: "json" }).$type<ClimbSummary>().notNull(),
  profile: text({ mode: "json" }).$type<ProfilePoint[]>().notNull(),
});

export const segmentsTable = sqliteTable(
  "segments",
  {
    climbId: text()
      .notNull()
      .references(() => climbsTable.id, { onDelete: "cascade" }),
    id: integer().notNull(),
    type: text().$type<SegmentType>().notNull(),
    startT: integer().notNull(),
    endT: integer().notNull(),
    startHeightM: real().notNull(),
    endHeightM: real().notNull(),
    slopeDeg: real(),
    pitchNo: integer(),
    rappelNo: integer(),
    manual: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.climbId, table.id] })],
);

/**
 * The migration adds `WITHOUT ROWID`, which Drizzle can't declare. Otherwise SQLite would store
 * each primary key twice.
 */
export const samplesTable = sqliteTable(
  "samples",
  {
    climbId: text()
      .notNull()
      .references(() => climbsTable.id, { onDelete: "cascade" }),
    t: integer().notNull(),
    pressureHpa: real().notNull(),
    heightM: real().notNull(),
    lat: real(),
    lon: real(),
    gpsAccM: real(),
  },
  (table) => [primaryKey({ columns: [table.climbId, table.t] })],
);
