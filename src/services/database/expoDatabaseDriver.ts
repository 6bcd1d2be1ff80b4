import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { DatabaseDriver, SqlValue } from "./databaseDriver";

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

export function createExpoDatabaseDriver(fileName: string): DatabaseDriver {
  return {
    async openConnection() {
      const database = await openDatabaseAsync(fileName);
      return { executeStatement: (sql, parameters) => executeStatement(database, sql, parameters) };
    },
  };
}
