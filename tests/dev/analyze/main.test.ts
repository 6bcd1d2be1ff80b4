import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildTrace } from "@dev/scenarios/buildTrace";
import { climbBy, restFor } from "@tests/features/tracking/support/trackSteps";

const directory = mkdtempSync(path.join(tmpdir(), "halfrope-analyze-"));
const filePath = path.join(directory, "trace.csv");

afterAll(() => rmSync(directory, { recursive: true }));

function runAnalyzer(...commandArguments) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/analyze/main.ts", ...commandArguments],
    { encoding: "utf8" },
  );
}

test("prints the pitches, warnings and state changes of a trace as JSON", () => {
  const rows = buildTrace([restFor(60), climbBy(25.5), restFor(60)]).map(
    ({ t, pressureHpa }) => `${t},${pressureHpa}`,
  );
  writeFileSync(filePath, ["elapsed_ms,pressure_hpa", ...rows].join("\n"));

  expect(JSON.parse(runAnalyzer("--route-type", "sport", filePath).stdout)).toEqual({
    pitches: [{ startT: 60_000, endT: 315_000, heightM: 25.5 }],
    rappels: [],
    ropeWarnings: [{ t: 312_000 }, { t: 327_000 }],
    ropeCautions: [],
    liveStates: [
      { t: 0, type: "rest" },
      { t: 70_000, type: "climb" },
      { t: 331_000, type: "rest" },
    ],
  });
});

test("a malformed file exits with 1 and names the file and the cause", () => {
  writeFileSync(filePath, "time,pressure\n0,1000");

  expect(runAnalyzer(filePath)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: `${filePath}: the header has no "elapsed_ms" column\n`,
  });
});

test("an unknown route type exits with 1", () => {
  expect(runAnalyzer("--route-type", "boulder", filePath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('unknown --route-type "boulder"'),
  });
});
