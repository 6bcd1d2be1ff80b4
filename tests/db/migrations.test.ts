import { readFileSync } from "node:fs";

import { openDatabase } from "@/db/database";
import { findClimbRecord } from "@/features/climbs/repositories/climbRepository";
import { listClimbOverviews } from "@/features/climbs/repositories/overviewRepository";
import { createCloudStore } from "@/features/cloud/cloudStore";
import { findInterruptedRecording } from "@/features/recording/repositories/recordingRepository";
import { listRoutePresets } from "@/features/settings/repositories/routePresetRepository";
import { loadSettings } from "@/features/settings/repositories/settingsRepository";
import { summarizeClimb } from "@/features/tracking/timeline/summarizeClimb";
import { createNodeDatabaseDriver } from "@dev/fakes/nodeDatabaseDriver";
import { buildFixtureRecord } from "@tests/features/climbPackage/packageFixture";

/** A dump of a version 1 database with a row in each table, one statement per line. */
const DUMP_TEXT = readFileSync("tests/db/fixtures/version1.sql", "utf8");
const RECORD = buildFixtureRecord({ trimStartT: 10_000, trimEndT: 60_000, driftCorrectionM: -1.5 });
const CLIMB_ID = RECORD.climb.id;

describe("a migrated version 1 database", () => {
  let connection;
  let database;

  beforeAll(async () => {
    const driver = createNodeDatabaseDriver();
    connection = await driver.openConnection();
    for (const sql of DUMP_TEXT.trim().split("\n")) await connection.executeStatement(sql, []);
    database = await openDatabase(driver);
  });

  test("keeps a climb whole", async () => {
    const actual = await database.runTransaction((transaction) =>
      findClimbRecord(transaction, CLIMB_ID),
    );
    const climb = { ...RECORD.climb, cloudId: CLIMB_ID, cloudSyncedAt: expect.any(String) };
    expect(actual).toMatchObject({ ...RECORD, climb });
  });

  test("has each field of the current summary in its stored one", async () => {
    const [{ summary }] = await database.runTransaction(listClimbOverviews);
    expect(Object.keys(summary).sort()).toEqual(Object.keys(summarizeClimb(RECORD).summary).sort());
  });

  test("keeps an interrupted recording", async () => {
    expect(await database.runTransaction(findInterruptedRecording)).toMatchObject({
      header: {
        climb: { name: "Raven Slab", status: "paused" },
        pauseTimes: [20_000],
        referencePlan: { pitches: [{ heightM: 30, distanceM: 34.64, cycleTimeMs: 40_000 }] },
      },
      lastSample: { t: 20_000, heightM: 10 },
    });
  });

  test("keeps the settings, with the privacy switches off", async () => {
    expect(await database.runTransaction(loadSettings)).toMatchObject({
      units: "imperial",
      bodyKg: 63.7,
      shareIncludesTrack: false,
      shareIncludesBodyWeight: false,
    });
  });

  test("keeps the route presets", async () => {
    expect(await database.runTransaction(listRoutePresets)).toHaveLength(4);
  });

  test("keeps the cloud account with its sync state, pending deletion and share", async () => {
    const store = createCloudStore(database);
    await store.reloadState();
    const { account, syncStates, deletionScopes, shares } = store.getState();
    expect(account.key).toBe("000102030405060708090a0b0c0d0e0f");
    expect(syncStates.get(CLIMB_ID).isUploadPending).toBe(false);
    expect([...deletionScopes.values()]).toEqual(["cloud"]);
    expect(shares).toMatchObject([{ climbId: CLIMB_ID, isRevocationPending: false }]);
  });

  test("stores the samples without a rowid", async () => {
    const sql = "select wr from pragma_table_list('samples')";
    expect(await connection.executeStatement(sql, [])).toEqual([[1]]);
  });
});
