import {
  deleteClimb,
  findClimb,
  findClimbRecord,
  findUnfinishedClimb,
  insertClimb,
  insertClimbRecord,
  saveClimbRevision,
  StaleRevisionError,
  updateClimb,
} from "@/features/climbs/repositories/climbRepository";
import { findClimbOverview } from "@/features/climbs/repositories/overviewRepository";
import { createNodeDatabaseDriver } from "@dev/fakes/nodeDatabaseDriver";
import { createClimbRecord } from "@dev/scenarios/createClimbRecord";
import { generateScenario } from "@dev/scenarios/generateScenario";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";
import { openTestDatabase } from "@tests/support/testDatabase";

const record = buildSegmentedRecord(TWO_PITCH_DAY, { id: "stored" });

async function openRepository(records = [record]) {
  const driver = createNodeDatabaseDriver();
  const database = await openTestDatabase({ driver, records });
  const execute = (operation, ...parameters) =>
    database.runTransaction((transaction) => operation(transaction, ...parameters));
  return { driver, execute };
}

function changeClimb(changes) {
  return { ...record, climb: { ...record.climb, ...changes } };
}

function failSummaryWrites(driver) {
  driver.onStatement = (sql) => {
    if (sql.startsWith('insert into "summaries"')) throw new Error("database or disk is full");
  };
}

async function countRows(driver) {
  const connection = await driver.openConnection();
  const rowCounts = {};
  for (const table of ["climbs", "summaries", "segments", "samples"]) {
    [[rowCounts[table]]] = await connection.executeStatement(`select count(*) from ${table}`, []);
  }
  return rowCounts;
}

describe("a stored record", () => {
  test.each([0, 1, 2000, 4001])("reads back unchanged with %i samples", async (durationS) => {
    const expected = createClimbRecord(generateScenario("multiPitch", { durationS }));
    const { execute } = await openRepository([expected]);

    expect(await execute(findClimbRecord, expected.climb.id)).toEqual(expected);
  });

  test("keeps SQL syntax and emoji in its text", async () => {
    const text = `'); drop table climbs; -- "Été" 🧗`;
    const pitchAnnotations = [{ t: 60_000, grade: "6a", role: "led", note: text }];
    const expected = changeClimb({ name: text, note: text, pitchAnnotations });
    const { execute } = await openRepository([expected]);

    expect(await execute(findClimb, "stored")).toEqual(expected.climb);
  });

  test("is null for an unknown id", async () => {
    const { execute } = await openRepository();

    expect(await execute(findClimbRecord, "unknown")).toBeNull();
  });

  test("leaves no row when the last statement of its insertion fails", async () => {
    const { driver, execute } = await openRepository([]);
    failSummaryWrites(driver);

    await expect(execute(insertClimbRecord, record)).rejects.toThrow("summaries");

    expect(await countRows(driver)).toEqual({ climbs: 0, summaries: 0, segments: 0, samples: 0 });
  });
});

describe("an unfinished climb", () => {
  const recordingClimb = { ...record.climb, id: "first", status: "recording" };
  const pausedClimb = { ...record.climb, id: "second", status: "paused" };

  test("is found among finished ones", async () => {
    const { execute } = await openRepository();
    await execute(insertClimb, pausedClimb);

    expect(await execute(findUnfinishedClimb)).toEqual(pausedClimb);
  });

  test("excludes a second one", async () => {
    const { execute } = await openRepository();
    await execute(insertClimb, recordingClimb);

    await expect(execute(insertClimb, pausedClimb)).rejects.toHaveProperty(
      "cause.message",
      expect.stringContaining("climbs_one_unfinished"),
    );
  });

  test("allows another once it is finished", async () => {
    const { execute } = await openRepository();
    await execute(insertClimb, recordingClimb);
    await execute(updateClimb, "first", { status: "finished" });

    await execute(insertClimb, pausedClimb);

    expect((await execute(findUnfinishedClimb)).id).toBe("second");
  });
});

describe("saveClimbRevision", () => {
  test("stores the change under the next revision", async () => {
    const { execute } = await openRepository();

    await execute(saveClimbRevision, changeClimb({ name: "Renamed" }));

    expect(await execute(findClimb, "stored")).toMatchObject({ name: "Renamed", revision: 2 });
  });

  test("recalculates the summary", async () => {
    const { execute } = await openRepository();

    await execute(saveClimbRevision, changeClimb({ slopeDeg: 30 }));

    expect((await execute(findClimbOverview, "stored")).summary.ascentDistanceM).toBe(100);
  });

  test("rejects an edit of an earlier revision", async () => {
    const { execute } = await openRepository();
    await execute(saveClimbRevision, record);

    await expect(execute(saveClimbRevision, record)).rejects.toThrow(StaleRevisionError);
  });

  test("rejects an edit of a deleted climb", async () => {
    const { execute } = await openRepository([]);

    await expect(execute(saveClimbRevision, record)).rejects.toThrow(StaleRevisionError);
  });

  test("keeps the cloud fields of a sync that finished during the edit", async () => {
    const { execute } = await openRepository();
    const cloudFields = { cloudId: "cloud-1", cloudSyncedAt: "2027-01-10T08:00:00.000Z" };
    await execute(updateClimb, "stored", cloudFields);

    await execute(saveClimbRevision, record);

    expect(await execute(findClimb, "stored")).toMatchObject(cloudFields);
  });

  test("rolls back when its last statement fails", async () => {
    const { driver, execute } = await openRepository();
    failSummaryWrites(driver);
    const edited = { ...changeClimb({ name: "Renamed" }), segments: [] };

    await expect(execute(saveClimbRevision, edited)).rejects.toThrow("summaries");

    expect(await execute(findClimbRecord, "stored")).toEqual(record);
  });
});

describe("deleteClimb", () => {
  test("cascades to the summary, the segments and the samples", async () => {
    const { driver, execute } = await openRepository();

    await execute(deleteClimb, "stored");

    expect(await countRows(driver)).toEqual({ climbs: 0, summaries: 0, segments: 0, samples: 0 });
  });

  test("leaves other climbs unchanged", async () => {
    const { execute } = await openRepository([record, changeClimb({ id: "other" })]);

    await execute(deleteClimb, "other");

    expect(await execute(findClimbRecord, "stored")).toEqual(record);
  });
});
