import { createConnection, type ConnectionOptions } from "mysql2/promise";

const DEFAULT_MYSQL_DSN = "root@tcp(127.0.0.1:3306)/";

/** The Go driver's format: `user:password@tcp(host:port)/database?parameters`. */
const DSN_PATTERN =
  /^(?<prefix>(?<user>[^:]*)(?::(?<password>.*))?@(?<network>tcp|unix)\((?<address>[^)]+)\)\/)(?<databaseName>[^?]*)(?<suffix>\?.*)?$/;

type DsnParts = {
  prefix: string;
  user: string;
  password?: string;
  network: "tcp" | "unix";
  address: string;
  databaseName: string;
  suffix?: string;
};

export function getMysqlDsn(): string {
  return process.env.MYSQL_DSN || DEFAULT_MYSQL_DSN;
}

/** Returns the database that `MYSQL_DSN` names, or an empty string. */
export function getConfiguredDatabaseName(): string {
  return parseMysqlDsn().databaseName;
}

export async function checkMysqlConnection(): Promise<void> {
  await executeStatement("SELECT 1");
}

/** Creates the database unless it exists, and returns its DSN. */
export async function createDatabase(databaseName: string): Promise<string> {
  await executeStatement("CREATE DATABASE IF NOT EXISTS ??", [databaseName]);
  const { prefix, suffix = "" } = parseMysqlDsn();
  return `${prefix}${databaseName}${suffix}`;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeStatement("DROP DATABASE IF EXISTS ??", [databaseName]);
}

function parseMysqlDsn(): DsnParts {
  const groups = DSN_PATTERN.exec(getMysqlDsn())?.groups;
  if (!groups) {
    throw new Error("MYSQL_DSN must have the form user[:password]@tcp(host:port)/[database].");
  }
  return groups as DsnParts;
}

function createConnectionOptions({ user, password, network, address }: DsnParts): ConnectionOptions {
  return network === "unix"
    ? { user, password, socketPath: address }
    : { user, password, uri: `mysql://${address}` };
}

async function executeStatement(statement: string, values: string[] = []): Promise<void> {
  const dsn = parseMysqlDsn();
  const connection = await createConnection(createConnectionOptions(dsn)).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot connect to MySQL at ${dsn.address} (${error.code}). ` +
          "Start it there, or set MYSQL_DSN to user:password@tcp(host:port)/.",
      );
    },
  );
  try {
    await connection.query(statement, values);
  } finally {
    await connection.end();
  }
}
