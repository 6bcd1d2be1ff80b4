import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { DatabaseDriver, SqlConnection, SqlValue } from "./databaseDriver";

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    // After a failed step, finalizing fails too, and its less specific error would hide the cause.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

async function createConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return { executeStatement: (sql, parameters) => executeStatement(database, sql, parameters) };
}

/** Returns one connection object throughout, as expo-sqlite shares one connection per file. */
export function createExpoDatabaseDriver(fileName: string): DatabaseDriver {
  let connection: SqlConnection | undefined;
  return {
    async openConnection() {
      connection ??= await createConnection(fileName);
      return connection;
    },
  };
}
