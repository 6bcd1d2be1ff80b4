// Prints one JSON line for each pressure trace, in argument order. See docs/tracking.md.
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { ROUTE_TYPES, type RouteType } from "@/features/tracking/types";
import { parseTraceCsv } from "@dev/scenarios/parseTraceCsv";

import { analyzeTrace } from "./analyzeTrace";

const USAGE = `usage: npm run analyze -- [--route-type ${ROUTE_TYPES.join("|")}] FILE...`;

function parseArguments(): { routeType: RouteType; filePaths: string[] } {
  const { values, positionals: filePaths } = parseArgs({
    options: { "route-type": { type: "string", default: "multi" } },
    allowPositionals: true,
  });
  const routeType = ROUTE_TYPES.find((type) => type === values["route-type"]);
  if (!routeType) throw new Error(`unknown --route-type "${values["route-type"]}"\n${USAGE}`);
  if (filePaths.length === 0) throw new Error(`no FILE argument\n${USAGE}`);
  return { routeType, filePaths };
}

function runOrExit<Result>(errorPrefix: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    console.error(`${errorPrefix}: ${error instanceof Error ? error.message : String(error)}`);
    process.exit(1);
  }
}

const { routeType, filePaths } = runOrExit("analyze", parseArguments);
const traces = filePaths.map((filePath) =>
  runOrExit(filePath, () => parseTraceCsv(readFileSync(filePath, "utf8"))),
);
for (const readings of traces) console.log(JSON.stringify(analyzeTrace(readings, { routeType })));
