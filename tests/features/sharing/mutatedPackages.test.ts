import * as fc from "fast-check";

import { decodeGzippedPackage, decodePackage } from "@/features/climbPackage/decodePackage";
import { encodeGzippedPackage } from "@/features/climbPackage/encodePackage";
import { PackageError } from "@/features/climbPackage/packageError";
import { deleteClimb } from "@/features/climbs/repositories/climbRepository";
import { DEFAULT_SETTINGS } from "@/features/settings/defaults";
import { createExportFile } from "@/features/sharing/exports/exportFile";
import { storeSharedClimb } from "@/features/sharing/sharedClimbs";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { openTestDatabase } from "@tests/support/testDatabase";

import { buildFixtureRecord, buildFixtureText, FIXTURE_TEXT } from "../climbPackage/packageFixture";

function listPaths(value, prefix = "") {
  if (value === null || typeof value !== "object") return [];
  return Object.entries(value).flatMap(([key, child]) => [
    `${prefix}.${key}`,
    ...listPaths(child, `${prefix}.${key}`),
  ]);
}

function assertFiniteNumber(key, value) {
  if (typeof value === "number" && !Number.isFinite(value)) throw new Error(`${key} is ${value}`);
  return value;
}

/** Stores, replays and exports the decoded record. Returns any error but a `PackageError`. */
async function findUnexpectedError(database, recordPromise) {
  try {
    const record = await recordPromise;
    await database.runTransaction(async (transaction) => {
      await storeSharedClimb(transaction, record);
      await deleteClimb(transaction, record.climb.id);
    });
    const { endT, getFiguresAt } = createClimbTimeline(record);
    JSON.stringify([0, endT / 2, endT].map(getFiguresAt), assertFiniteNumber);
    await createExportFile(record, "csv", DEFAULT_SETTINGS);
    return null;
  } catch (error) {
    return error instanceof PackageError ? null : error;
  }
}

test("any value at any path is imported or rejected with a cause", async () => {
  const database = await openTestDatabase();
  const pathArbitrary = fc.constantFrom(...listPaths(JSON.parse(FIXTURE_TEXT)));
  const valueArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.nat(100_000),
    fc.constantFrom(undefined, null, 0, -1, 0.5, 1e-300, 3e12, 1e300),
  );
  await fc.assert(
    fc.asyncProperty(pathArbitrary, valueArbitrary, async (path, value) => {
      const bytes = Buffer.from(buildFixtureText(path, value));
      expect(await findUnexpectedError(database, decodePackage(bytes))).toBeNull();
    }),
    { seed: 1, numRuns: 600 },
  );
});

test.each([
  ["JSON", () => Buffer.from(FIXTURE_TEXT), decodePackage],
  ["gzip", () => encodeGzippedPackage(buildFixtureRecord()), decodeGzippedPackage],
])("%s with any byte changed is imported or rejected with a cause", async (_, encode, decode) => {
  const database = await openTestDatabase();
  const bytes = new Uint8Array(await encode());
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, byte) => {
      expect(await findUnexpectedError(database, decode(bytes.with(index, byte)))).toBeNull();
    }),
    { seed: 1, numRuns: 300 },
  );
});
