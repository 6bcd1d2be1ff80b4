import { randomUUID } from "node:crypto";

import { selectCloudOnlyClimbs } from "@/features/cloud/cloudState";
import { CloudError } from "@/services/cloud/cloudError";

import {
  buildRecord,
  CLIMB_ID,
  createPhone,
  createSyncedPhone,
  interceptResponse,
  joinAccount,
  listCloudNotes,
  SECOND_CLIMB_ID,
} from "./testPhone";

const OTHER_KEY = "f".repeat(32);
const TWO_RECORDS = [
  buildRecord({ note: "first" }),
  buildRecord({ id: SECOND_CLIMB_ID, note: "second" }),
];

test("the first save generates a key from 16 random bytes", async () => {
  const phone = await createPhone({ records: [buildRecord()] });
  phone.randomSource.getRandomBytes = (length) => Uint8Array.from({ length }, (_, index) => index);

  await phone.saveAndSync();

  expect(phone.getKey()).toBe("000102030405060708090a0b0c0d0e0f");
});

test("an unknown key is rejected and replaces nothing", async () => {
  const phone = await createSyncedPhone();
  const key = phone.getKey();

  await expect(phone.enterAccountKey(OTHER_KEY)).rejects.toMatchObject({ code: "unauthorized" });
  await phone.syncClimbs();

  expect([phone.getKey(), phone.getStatus()]).toEqual([key, "synced"]);
});

test("a typed key is never registered", async () => {
  const phone = await createSyncedPhone();
  const newPhone = await createPhone({ server: phone.server });
  jest.spyOn(newPhone.cloudClient, "registerAccount");

  await newPhone.enterAccountKey(phone.getKey());

  expect(newPhone.cloudClient.registerAccount).not.toHaveBeenCalled();
});

describe("changing the key", () => {
  let phone;
  let firstKey;

  beforeEach(async () => {
    phone = await createSyncedPhone([buildRecord({ note: "kept" })]);
    firstKey = phone.getKey();
    phone.server.registerAccount(OTHER_KEY);
  });

  test("makes the climbs local only, and deletes and uploads nothing", async () => {
    await phone.enterAccountKey(OTHER_KEY);

    expect(await phone.listClimbs()).toMatchObject([{ note: "kept", cloudId: null }]);
    expect(await listCloudNotes(phone, firstKey)).toEqual(["kept"]);
    expect(await listCloudNotes(phone, OTHER_KEY)).toEqual([]);
  });

  test("and changing it back syncs the climbs again without a copy", async () => {
    await phone.enterAccountKey(OTHER_KEY);
    await phone.enterAccountKey(firstKey);

    expect(await phone.listNotes()).toEqual(["kept"]);
    expect(phone.getStatus()).toBe("synced");
  });

  test("during an upload leaves no state of the previous key", async () => {
    let keyChange;
    interceptResponse(phone, "uploadClimb", () => {
      keyChange = phone.enterAccountKey(OTHER_KEY);
    });
    await phone.editClimb({ note: "edited" });

    await phone.syncClimbs();
    await keyChange;

    expect(phone.getStatus()).toBe("localOnly");
    expect(await listCloudNotes(phone, OTHER_KEY)).toEqual([]);
  });

  test("to the same key keeps a pending deletion", async () => {
    await phone.deleteClimb("cloud");
    await phone.enterAccountKey(firstKey);
    expect(await listCloudNotes(phone)).toEqual([]);
  });
});

describe("a restore", () => {
  test("brings back every sample and the trim bounds", async () => {
    const phone = await createSyncedPhone([buildRecord({ trimStartT: 10_000, trimEndT: 60_000 })]);
    const newPhone = await joinAccount(phone);

    await newPhone.restoreAllClimbs();

    expect(await newPhone.loadRecord()).toEqual(await phone.loadRecord());
  });

  test("that loses the connection keeps the finished climbs and offers the rest", async () => {
    const newPhone = await joinAccount(await createSyncedPhone(TWO_RECORDS));
    interceptResponse(newPhone, "downloadClimb", () => (newPhone.cloudClient.isOffline = true));

    await newPhone.restoreAllClimbs();

    expect(await newPhone.listNotes()).toEqual(["first"]);
    expect(selectCloudOnlyClimbs(newPhone.getState())).toMatchObject([
      { cloudId: SECOND_CLIMB_ID },
    ]);
  });

  test("continues after a damaged package", async () => {
    const newPhone = await joinAccount(await createSyncedPhone(TWO_RECORDS));
    const damagedResponse = { gzipBytes: new Uint8Array(64), etag: "" };
    jest.spyOn(newPhone.cloudClient, "downloadClimb").mockResolvedValueOnce(damagedResponse);

    await newPhone.restoreAllClimbs();

    expect(await newPhone.listNotes()).toEqual(["second"]);
    expect(newPhone.getState().restoreError).toMatchObject({ code: "invalidGzip" });
  });

  test("that the user stops keeps the current climb and downloads no other", async () => {
    const newPhone = await joinAccount(await createSyncedPhone(TWO_RECORDS));
    interceptResponse(newPhone, "downloadClimb", newPhone.stopRestore);

    await newPhone.restoreAllClimbs();

    expect(await newPhone.listNotes()).toEqual(["first"]);
  });

  test("stops after two consecutive timeouts", async () => {
    const records = [...TWO_RECORDS, buildRecord({ id: randomUUID() })];
    const newPhone = await joinAccount(await createSyncedPhone(records));
    jest.spyOn(newPhone.cloudClient, "downloadClimb").mockRejectedValue(new CloudError("timeout"));

    await newPhone.restoreAllClimbs();

    expect(newPhone.cloudClient.downloadClimb).toHaveBeenCalledTimes(2);
  });

  test("stops when the key changes", async () => {
    const newPhone = await joinAccount(await createSyncedPhone(TWO_RECORDS));
    newPhone.server.registerAccount(OTHER_KEY);
    let keyChange;
    interceptResponse(newPhone, "downloadClimb", () => {
      keyChange = newPhone.enterAccountKey(OTHER_KEY);
    });

    await newPhone.restoreAllClimbs();
    await keyChange;

    expect(await newPhone.listClimbs()).toMatchObject([{ note: "first", cloudId: null }]);
  });

  test("replaces a read-only import of the same climb", async () => {
    const importedRecord = buildRecord({ sharedFrom: true });
    const newPhone = await joinAccount(await createSyncedPhone(), [importedRecord]);

    await newPhone.restoreAllClimbs();

    expect(await newPhone.listClimbs()).toMatchObject([{ id: CLIMB_ID, sharedFrom: false }]);
  });

  test("keeps a read-only import that is newer than the cloud copy", async () => {
    const phone = await createSyncedPhone([buildRecord({ note: "older" })]);
    const importedRecord = buildRecord({ sharedFrom: true, revision: 2, note: "newer" });
    const newPhone = await joinAccount(phone, [importedRecord]);

    await newPhone.restoreAllClimbs();

    expect(await newPhone.listNotes()).toEqual(["newer", "older"]);
  });
});
