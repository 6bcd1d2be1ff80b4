import { Mutex } from "async-mutex";
import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import {
  drizzle,
  type SqliteRemoteDatabase,
  type SqliteRemoteResult,
} from "drizzle-orm/sqlite-proxy";

import type { DatabaseDriver, SqlConnection, SqlValue } from "@/services/database/databaseDriver";

import migrations from "./migrations/migrations";

/** Each repository function takes one, so that a caller can combine several atomically. */
export type Transaction = BaseSQLiteDatabase<"async", SqliteRemoteResult>;

export interface Database {
  /** Runs `operation` after every earlier one. A nested call deadlocks. */
  runTransaction: <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
}

// A concurrent statement would join a connection's open transaction. The mutex belongs to the
// connection, because Android can mount the app again while the previous mount is still writing.
const connectionMutexes = new WeakMap<SqlConnection, Mutex>();

function createOrm(connection: SqlConnection): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await connection.executeStatement(sql, parameters);
      // For `get`, Drizzle expects the first row or undefined, although its type says array.
      return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
    },
    undefined,
    { casing: "snake_case" },
  );
}

async function applyMigrations(
  connection: SqlConnection,
  orm: SqliteRemoteDatabase,
): Promise<void> {
  await connection.executeStatement("PRAGMA journal_mode = WAL", []);
  // A migration that rebuilds a table drops it first, which must not cascade to its children.
  await connection.executeStatement("PRAGMA foreign_keys = OFF", []);
  // The proxy driver's own migrator reads files. This one takes the bundled SQL.
  await migrate(orm as unknown as ExpoSQLiteDatabase, migrations);
  await connection.executeStatement("PRAGMA foreign_keys = ON", []);
}

/** Opens the database and applies its pending migrations. */
export async function openDatabase(driver: DatabaseDriver): Promise<Database> {
  const connection = await driver.openConnection();
  const mutex = connectionMutexes.get(connection) ?? new Mutex();
  connectionMutexes.set(connection, mutex);
  const orm = createOrm(connection);
  await mutex.runExclusive(() => applyMigrations(connection, orm));
  return { runTransaction: (operation) => mutex.runExclusive(() => orm.transaction(operation)) };
}
