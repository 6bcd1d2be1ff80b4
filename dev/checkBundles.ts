// Fails if a bundle in the `expo export --source-maps` output directory holds development code.
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";

const outputDirectory = process.argv[2] ?? "dist";

for (const platform of ["android", "ios"]) {
  const [sourceMapPath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.map`);
  assert.ok(sourceMapPath, `${outputDirectory} has no source map for ${platform}`);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };

  assert.ok(sources.includes("/src/App.tsx"), `${sourceMapPath} does not list /src/App.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|tests|benchmarks)\//.test(source));
  assert.deepEqual(devSources, [], `${platform} bundle holds ${devSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
