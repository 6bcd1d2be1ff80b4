// Runs the cloud server for development. With --temporary, its data is removed on exit.
import path from "node:path";
import { parseArgs } from "node:util";

import { createDatabase, getConfiguredDatabaseName } from "./mysql";
import { runCommand } from "./runCommand";
import { startServerProcess, type ServerProcess } from "./serverProcess";
import { startTemporaryServer } from "./startTemporaryServer";

const DATA_DIRECTORY = path.resolve(__dirname, "../.data");
const DEFAULT_DATABASE_NAME = "halfrope_dev";
const PREVIEW_ORIGINS = "http://localhost:8081,http://127.0.0.1:8081";

function printLogLine(line: string): void {
  process.stdout.write(`${line}\n`);
}

async function startServer(isTemporary: boolean): Promise<ServerProcess> {
  const environment = {
    LISTEN_ADDRESS: process.env.LISTEN_ADDRESS || ":8080",
    CORS_ALLOWED_ORIGINS: process.env.CORS_ALLOWED_ORIGINS ?? PREVIEW_ORIGINS,
  };
  if (isTemporary) return startTemporaryServer(environment, printLogLine);

  const dsn = await createDatabase(getConfiguredDatabaseName() || DEFAULT_DATABASE_NAME);
  return startServerProcess(DATA_DIRECTORY, { ...environment, MYSQL_DSN: dsn }, printLogLine);
}

runCommand(async () => {
  const { values } = parseArgs({ options: { temporary: { type: "boolean", default: false } } });
  // Registered first and never removed, so no signal can interrupt the start or the cleanup.
  const signalReceived = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });

  const server = await startServer(values.temporary);
  try {
    await Promise.race([signalReceived, server.exited]);
  } finally {
    await server.stop();
  }
});
