import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { runGo, type Environment } from "./runGo";

const LISTENING_RECORD_PATTERN = /"msg":"listening","address":"([^"]+)"/;

export type ServerProcess = {
  url: string;
  /** Settles when the process exits, and rejects unless its exit code is 0. */
  exited: Promise<void>;
  stop: () => Promise<void>;
};

export type LogListener = (line: string) => void;

/** Builds the server, runs it and waits until it listens. Its files go in `dataDirectory`. */
export async function startServerProcess(
  dataDirectory: string,
  environment: Environment,
  onLogLine?: LogListener,
): Promise<ServerProcess> {
  const binaryPath = path.join(dataDirectory, "halfrope-server");
  // `go run` would not forward SIGTERM to the server.
  await runGo(["build", "-o", binaryPath, "./cmd/halfrope-server"]);

  const child = spawn(binaryPath, {
    env: { ...process.env, PACKAGE_DIRECTORY: path.join(dataDirectory, "packages"), ...environment },
    stdio: ["ignore", "inherit", "pipe"],
  });
  let lastLogLine = "";
  const closed = once(child, "close");
  const exited = closed.then(() => {
    if (child.exitCode !== 0) {
      throw new Error(`The server exited with ${child.exitCode ?? child.signalCode}: ${lastLogLine}`);
    }
  });

  const url = await new Promise<string>((resolve, reject) => {
    exited.catch(reject);
    createInterface({ input: child.stderr }).on("line", (line) => {
      lastLogLine = line;
      onLogLine?.(line);
      const address = LISTENING_RECORD_PATTERN.exec(line)?.[1];
      if (address) resolve(`http://${address}`);
    });
  });

  async function stopServer(): Promise<void> {
    child.kill("SIGTERM");
    await closed;
  }

  return { url, exited, stop: stopServer };
}
