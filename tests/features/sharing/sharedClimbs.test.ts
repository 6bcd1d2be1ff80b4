import { openDatabase } from "@/db/database";
import { decodePackage } from "@/features/climbPackage/decodePackage";
import { encodePackage } from "@/features/climbPackage/encodePackage";
import { findClimbRecord, insertClimb } from "@/features/climbs/repositories/climbRepository";
import { listClimbOverviews } from "@/features/climbs/repositories/overviewRepository";
import { splitSegment } from "@/features/editing/edits/segmentEdits";
import { createOwnCopy, storeSharedClimb } from "@/features/sharing/sharedClimbs";
import { createNodeDatabaseDriver } from "@dev/fakes/nodeDatabaseDriver";
import { openTestDatabase } from "@tests/support/testDatabase";

import { buildFixtureRecord } from "../climbPackage/packageFixture";

const SHARED_RECORD = buildFixtureRecord({ sharedFrom: true });

function storeRecord(database, record) {
  return database.runTransaction((transaction) => storeSharedClimb(transaction, record));
}

function findStoredRecord(database) {
  const { id } = SHARED_RECORD.climb;
  return database.runTransaction((transaction) => findClimbRecord(transaction, id));
}

/** Kills the app between the samples and the segments, and returns the relaunched database. */
async function killDuringImport(storedRecords, record) {
  const driver = createNodeDatabaseDriver();
  const database = await openTestDatabase({ driver, records: storedRecords });
  await new Promise((resolve) => {
    driver.onStatement = (sql) => {
      if (sql.startsWith('insert into "segments"')) resolve(driver.killConnections());
    };
    void storeRecord(database, record);
  });
  return openDatabase(driver);
}

test("a new climb is stored whole, as a partner's", async () => {
  const database = await openTestDatabase();
  expect(await storeRecord(database, buildFixtureRecord())).toBe("inserted");
  expect(await findStoredRecord(database)).toEqual(SHARED_RECORD);
});

test("importing the same climb twice at once leaves one record", async () => {
  const database = await openTestDatabase();
  const outcomes = await Promise.all([1, 2].map(() => storeRecord(database, buildFixtureRecord())));
  expect(outcomes).toEqual(["inserted", "duplicate"]);
  expect(await database.runTransaction(listClimbOverviews)).toHaveLength(1);
});

test("a newer revision replaces a partner's climb and all its rows", async () => {
  const database = await openTestDatabase({ records: [SHARED_RECORD] });
  const newerRecord = {
    climb: { ...SHARED_RECORD.climb, revision: 3 },
    segments: SHARED_RECORD.segments.slice(0, 2),
    samples: SHARED_RECORD.samples.slice(0, 5),
  };
  expect(await storeRecord(database, newerRecord)).toBe("replaced");
  expect(await findStoredRecord(database)).toEqual(newerRecord);
});

test("an older revision changes nothing", async () => {
  const database = await openTestDatabase({ records: [SHARED_RECORD] });
  expect(await storeRecord(database, buildFixtureRecord({ revision: 1 }))).toBe("olderRevision");
  expect(await findStoredRecord(database)).toEqual(SHARED_RECORD);
});

test("the same revision adds a track that the first share left out", async () => {
  const samples = SHARED_RECORD.samples.map((sample) => ({ ...sample, lat: null, lon: null }));
  const database = await openTestDatabase({ records: [{ ...SHARED_RECORD, samples }] });
  await storeRecord(database, buildFixtureRecord());
  expect(await findStoredRecord(database)).toEqual(SHARED_RECORD);
});

test("the same revision without the body weight doesn't remove the stored one", async () => {
  const database = await openTestDatabase({ records: [SHARED_RECORD] });
  await storeRecord(database, buildFixtureRecord({ bodyKg: null }));
  expect((await findStoredRecord(database)).climb.bodyKg).toBe(63.7);
});

test("the user's own climb is never overwritten", async () => {
  const database = await openTestDatabase({ records: [buildFixtureRecord()] });
  expect(await storeRecord(database, buildFixtureRecord({ revision: 9 }))).toBe("ownClimb");
  expect(await findStoredRecord(database)).toEqual(buildFixtureRecord());
});

test("a recording in progress is never overwritten", async () => {
  const database = await openTestDatabase();
  const { climb } = buildFixtureRecord({ status: "recording" });
  await database.runTransaction((transaction) => insertClimb(transaction, climb));
  expect(await storeRecord(database, buildFixtureRecord({ revision: 9 }))).toBe("ownRecording");
  expect(await findStoredRecord(database)).toEqual({ climb, segments: [], samples: [] });
});

test("a kill during an import leaves no partial climb", async () => {
  const database = await killDuringImport([], buildFixtureRecord());
  expect(await findStoredRecord(database)).toBeNull();
});

test("a kill during a replacement keeps the older revision whole", async () => {
  const database = await killDuringImport([SHARED_RECORD], buildFixtureRecord({ revision: 3 }));
  expect(await findStoredRecord(database)).toEqual(SHARED_RECORD);
});

test("a copy of a climb with the highest segment id is still a valid package after a split", async () => {
  const segments = [{ ...SHARED_RECORD.segments[1], id: 2_147_483_647 }];
  const copy = createOwnCopy({ ...SHARED_RECORD, segments }, SHARED_RECORD.climb);

  const bytes = await encodePackage(splitSegment(copy, 20_000));

  expect((await decodePackage(bytes)).segments.map(({ id }) => id)).toEqual([1, 2]);
});
