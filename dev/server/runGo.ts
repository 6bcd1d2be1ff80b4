import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");

export type Environment = Record<string, string>;

/** Runs `go` in the server's module with inherited output, and rejects unless it exits with 0. */
export async function runGo(args: string[], environment: Environment = {}): Promise<void> {
  const child = spawn("go", args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: "inherit",
  });
  await once(child, "close").catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot run go (${error.code}). Install Go from https://go.dev/dl/ and add it to PATH.`,
    );
  });
  if (child.exitCode !== 0) {
    throw new Error(`go ${args[0]} exited with ${child.exitCode ?? child.signalCode}.`);
  }
}
