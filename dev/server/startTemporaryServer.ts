import { randomBytes } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createDatabase, dropDatabase } from "./mysql";
import type { Environment } from "./runGo";
import { startServerProcess, type LogListener, type ServerProcess } from "./serverProcess";

const DEFAULT_ENVIRONMENT: Environment = {
  LISTEN_ADDRESS: "127.0.0.1:0",
  RATE_LIMIT_REQUESTS_PER_MINUTE: "1000000",
  RATE_LIMIT_SHARE_LOOKUPS_PER_MINUTE: "1000000",
  RATE_LIMIT_REGISTRATIONS_PER_HOUR: "1000000",
};

/**
 * Starts the real server on a free port, with a database and a package directory that `stop`
 * removes. `environment` overrides the server's variables.
 */
export async function startTemporaryServer(
  environment: Environment = {},
  onLogLine?: LogListener,
): Promise<ServerProcess> {
  const databaseName = `halfrope_temporary_${randomBytes(8).toString("hex")}`;
  const dataDirectory = path.join(tmpdir(), databaseName);
  const dsn = await createDatabase(databaseName);

  async function removeData(): Promise<void> {
    await rm(dataDirectory, { recursive: true, force: true });
    await dropDatabase(databaseName);
  }

  try {
    const server = await startServerProcess(
      dataDirectory,
      { ...DEFAULT_ENVIRONMENT, ...environment, MYSQL_DSN: dsn },
      onLogLine,
    );
    return { ...server, stop: () => server.stop().then(removeData) };
  } catch (error) {
    await removeData();
    throw error;
  }
}
