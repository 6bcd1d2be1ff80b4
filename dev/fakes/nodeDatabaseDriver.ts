import { DatabaseSync } from "node:sqlite";

import type { DatabaseDriver, SqlValue } from "@/services/database/databaseDriver";

/** Real SQLite in memory, for tests and benchmarks. The data outlives each connection. */
export interface NodeDatabaseDriver extends DatabaseDriver {
  /** Runs before each statement. It can record the SQL, or throw to simulate a failure. */
  onStatement: (sql: string) => void;
  /** Simulates an app kill: rolls back, and never answers the open connections again. */
  killConnections: () => void;
}

export function createNodeDatabaseDriver(): NodeDatabaseDriver {
  const sqlite = new DatabaseSync(":memory:");
  let killCount = 0;

  function executeStatement(sql: string, parameters: SqlValue[]): SqlValue[][] {
    const statement = sqlite.prepare(sql);
    statement.setReturnArrays(true);
    return statement.all(...parameters) as unknown as SqlValue[][];
  }

  const driver: NodeDatabaseDriver = {
    onStatement: () => undefined,
    killConnections() {
      killCount++;
      if (sqlite.isTransaction) sqlite.exec("rollback");
    },
    openConnection() {
      const killCountAtOpen = killCount;
      return Promise.resolve({
        executeStatement: (sql, parameters) =>
          new Promise((resolve) => {
            if (killCount === killCountAtOpen) driver.onStatement(sql);
            // `onStatement` may have called `killConnections`.
            if (killCount === killCountAtOpen) resolve(executeStatement(sql, parameters));
          }),
      });
    },
  };
  return driver;
}
