import { readFileSync } from "node:fs";

/** 70 seconds: a rest, a 30 m pitch from 10 s, a rest from 40 s and a rappel from 50 s. */
export const FIXTURE_TEXT = readFileSync(
  "tests/features/climbPackage/fixtures/version1.climb.json",
  "utf8",
);

export function buildFixtureRecord(climbOverrides = {}) {
  const { climb, segments, samples } = JSON.parse(FIXTURE_TEXT);
  return {
    climb: { ...climb, cloudId: null, cloudSyncedAt: null, ...climbOverrides },
    segments,
    samples,
  };
}

/** Returns the fixture's text with `value` at `path`, such as `samples[2].t`. Undefined removes it. */
export function buildFixtureText(path, value) {
  const document = JSON.parse(FIXTURE_TEXT);
  const keys = path.match(/\w+/g);
  keys.slice(0, -1).reduce((parent, key) => parent[key], document)[keys.at(-1)] = value;
  return JSON.stringify(document);
}
