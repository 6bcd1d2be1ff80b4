export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
}

export interface DatabaseDriver {
  openConnection: () => Promise<SqlConnection>;
}
