import { insertClimb } from "@/features/climbs/repositories/climbRepository";
import { listClimbOverviews } from "@/features/climbs/repositories/overviewRepository";
import { buildSegmentedRecord } from "@tests/features/tracking/buildSegmentedRecord";
import { openTestDatabase } from "@tests/support/testDatabase";

const buildRecord = (climbOverrides) => buildSegmentedRecord([["P1", 10, 10]], climbOverrides);

test("lists the newest climb first", async () => {
  const database = await openTestDatabase({
    records: [
      buildRecord({ id: "march", createdAt: "2026-03-01T09:00:00.000Z" }),
      buildRecord({ id: "may", createdAt: "2026-05-01T09:00:00.000Z" }),
      buildRecord({ id: "april", createdAt: "2026-04-01T09:00:00.000Z" }),
    ],
  });

  const overviews = await database.runTransaction(listClimbOverviews);

  expect(overviews.map(({ climb }) => climb.id)).toEqual(["may", "april", "march"]);
});

test("omits the climb that is being recorded", async () => {
  const database = await openTestDatabase();
  const { climb } = buildRecord({ status: "recording" });
  await database.runTransaction((transaction) => insertClimb(transaction, climb));

  expect(await database.runTransaction(listClimbOverviews)).toEqual([]);
});
