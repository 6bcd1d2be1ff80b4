import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Settings } from "@/features/settings/types";
import type { RouteType } from "@/features/tracking/types";

/** Holds one row. A setting that is absent from `overrides` has its default value. */
export const settingsTable = sqliteTable("settings", {
  id: integer().primaryKey(),
  overrides: text({ mode: "json" }).$type<Partial<Settings>>().notNull(),
});

export const routePresetsTable = sqliteTable("route_presets", {
  id: integer().primaryKey({ autoIncrement: true }),
  name: text().notNull(),
  routeType: text().$type<RouteType>().notNull(),
  slopeDeg: real().notNull(),
  ropeLengthM: real().notNull(),
});
