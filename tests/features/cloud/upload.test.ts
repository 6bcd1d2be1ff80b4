import { randomUUID } from "node:crypto";

import { CloudError } from "@/services/cloud/cloudError";
import { failDatabaseWrites } from "@tests/support/testDatabase";

import {
  buildRecord,
  CLIMB_ID,
  createPhone,
  createSyncedPhone,
  dropResponse,
  interceptResponse,
  listCloudNotes,
  SECOND_CLIMB_ID,
} from "./testPhone";

test("a phone that has saved and shared nothing sends no request", async () => {
  const phone = await createPhone({ records: [buildRecord()] });
  await phone.syncClimbs();
  expect(phone.cloudClient.requestCount).toBe(0);
});

test("only the saved climb leaves the phone", async () => {
  const records = [buildRecord({ note: "saved" }), buildRecord({ id: SECOND_CLIMB_ID })];
  const phone = await createPhone({ records });

  await phone.saveAndSync();

  expect(await listCloudNotes(phone)).toEqual(["saved"]);
  expect(phone.getStatus(SECOND_CLIMB_ID)).toBe("localOnly");
});

test("a synced climb records its cloud id and the time", async () => {
  const phone = await createSyncedPhone();
  expect(await phone.listClimbs()).toMatchObject([
    { cloudId: CLIMB_ID, cloudSyncedAt: "2027-01-10T07:14:00.000Z" },
  ]);
});

test("a sync with no change sends only the registration and the listing", async () => {
  const phone = await createSyncedPhone([buildRecord(), buildRecord({ id: SECOND_CLIMB_ID })]);
  phone.cloudClient.requestCount = 0;
  await phone.syncClimbs();
  expect(phone.cloudClient.requestCount).toBe(2);
});

test("an edit that is saved just before a kill is uploaded after the relaunch", async () => {
  const phone = await createSyncedPhone();
  await phone.editClimb({ note: "edited" });

  await (await phone.relaunchApp()).syncClimbs();

  expect(await listCloudNotes(phone)).toEqual(["edited"]);
});

test("an edit during an upload is uploaded too", async () => {
  const phone = await createPhone({ records: [buildRecord()] });
  interceptResponse(phone, "uploadClimb", () => phone.editClimb({ note: "edited" }));

  await phone.saveAndSync();

  expect(await listCloudNotes(phone)).toEqual(["edited"]);
});

test("an upload whose response was lost isn't sent again", async () => {
  const phone = await createPhone({ records: [buildRecord()] });
  dropResponse(phone, "uploadClimb");
  await phone.saveAndSync();
  expect(phone.getStatus()).toBe("notSynced");
  jest.spyOn(phone.cloudClient, "uploadClimb");

  await phone.syncClimbs();

  expect(phone.getStatus()).toBe("synced");
  expect(phone.cloudClient.uploadClimb).not.toHaveBeenCalled();
});

test("an edit after a lost response is no conflict", async () => {
  const phone = await createSyncedPhone();
  await phone.editClimb({ note: "first" });
  dropResponse(phone, "uploadClimb");
  await phone.syncClimbs();

  await phone.editClimb({ note: "second" });
  await phone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual(["second"]);
  expect(phone.getState().notices).toEqual([]);
});

test.each(["timeout", "tooLarge", "quotaExceeded", "serverError"])(
  "a climb that fails with %s doesn't block the next one",
  async (code) => {
    const phone = await createPhone({
      records: [buildRecord(), buildRecord({ id: SECOND_CLIMB_ID })],
    });
    phone.cloudClient.uploadClimb = async (key, cloudId, ...parameters) => {
      if (cloudId === CLIMB_ID) throw new CloudError(code);
      return phone.server.uploadClimb(key, cloudId, ...parameters);
    };

    await phone.saveAndSync(CLIMB_ID);
    await phone.saveAndSync(SECOND_CLIMB_ID);

    expect(phone.getStatus(CLIMB_ID)).toBe("notSynced");
    expect(phone.getStatus(SECOND_CLIMB_ID)).toBe("synced");
  },
);

test("an upload stays pending while the phone's storage is full", async () => {
  const phone = await createSyncedPhone();
  await phone.editClimb({ note: "edited" });
  failDatabaseWrites(phone.databaseDriver);

  await phone.syncClimbs();

  expect(phone.getStatus()).toBe("notSynced");
});

describe("a queue of five uploads that time out", () => {
  let slowPhone;
  let climbIds;

  beforeEach(async () => {
    climbIds = Array.from({ length: 5 }, () => randomUUID());
    slowPhone = await createPhone({ records: climbIds.map((id) => buildRecord({ id })) });
    slowPhone.cloudClient.isOffline = true;
    await slowPhone.saveClimbs(climbIds);
    await slowPhone.syncClimbs();
    slowPhone.cloudClient.isOffline = false;
    jest.spyOn(slowPhone.cloudClient, "uploadClimb").mockRejectedValue(new CloudError("timeout"));
    await slowPhone.syncClimbs();
  });

  test("ends its sync after three", () => {
    expect(slowPhone.cloudClient.uploadClimb).toHaveBeenCalledTimes(3);
  });

  test("attempts the other two in the next sync", async () => {
    await slowPhone.syncClimbs();
    const attemptedIds = slowPhone.cloudClient.uploadClimb.mock.calls.map(([, id]) => id);
    expect(new Set(attemptedIds)).toEqual(new Set(climbIds));
  });
});
