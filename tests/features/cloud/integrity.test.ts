import { gunzipSync, gzipSync } from "node:zlib";

import {
  buildRecord,
  CLIMB_ID,
  createPhonePair,
  createSyncedPhone,
  dropResponse,
  joinAccount,
  listCloudNotes,
} from "./testPhone";

test("a cloud version that doesn't descend from the phone's keeps both", async () => {
  const { phone, otherPhone } = await createPhonePair();
  await phone.editClimb({ note: "ours" });
  await phone.syncClimbs();
  const [{ etag }] = phone.server.listClimbs(phone.getKey());
  phone.server.deleteClimb(phone.getKey(), CLIMB_ID, etag);
  await otherPhone.syncClimbs();
  await otherPhone.editClimb({ note: "draft" });
  await otherPhone.editClimb({ note: "theirs" });
  await otherPhone.saveAndSync();

  await phone.syncClimbs();

  expect(await phone.listNotes()).toEqual(["ours", "theirs"]);
});

test("the successor of an upload whose response was lost makes no copy", async () => {
  const { phone, otherPhone } = await createPhonePair();
  await otherPhone.editClimb({ note: "first" });
  dropResponse(otherPhone, "uploadClimb");
  await otherPhone.syncClimbs();
  await phone.syncClimbs();
  await otherPhone.editClimb({ note: "second" });
  await otherPhone.syncClimbs();

  await phone.syncClimbs();

  expect(await phone.listNotes()).toEqual(["second"]);
});

test("a download that doesn't match its ETag replaces nothing", async () => {
  const { phone, otherPhone } = await createPhonePair();
  const expected = await phone.loadRecord();
  await otherPhone.editClimb({ note: "theirs" });
  await otherPhone.syncClimbs();
  const { gzipBytes, etag } = phone.server.downloadClimb(phone.getKey(), CLIMB_ID);
  const corruptText = String(gunzipSync(gzipBytes)).replace('"heightM":10', '"heightM":90');
  jest
    .spyOn(phone.cloudClient, "downloadClimb")
    .mockResolvedValue({ gzipBytes: gzipSync(corruptText), etag });

  await phone.syncClimbs();

  expect(await phone.loadRecord()).toEqual(expected);
});

test("an import with the highest revision doesn't stop the restored climb's sync", async () => {
  const importedRecord = buildRecord({ sharedFrom: true, revision: 2_147_483_647 });
  const newPhone = await joinAccount(await createSyncedPhone(), [importedRecord]);
  await newPhone.restoreAllClimbs();

  await newPhone.editClimb({ note: "edited" });
  await newPhone.syncClimbs();

  expect(await listCloudNotes(newPhone)).toEqual(["edited"]);
});

// Android stops timers in the background, so such a transaction would block a recording's autosave.
test("no transaction of a restore, a conflict or an upload waits for a timer", async () => {
  const phone = await createSyncedPhone();
  const newPhone = await joinAccount(phone);
  const statementsBeforeTimers = new Set();
  let lastStatement = "commit";
  newPhone.databaseDriver.onStatement = (sql) => (lastStatement = sql);
  const timerSpy = jest.spyOn(globalThis, "setTimeout").mockImplementation((callback) =>
    // A transaction that doesn't depend on the timer commits in microtasks, before this runs.
    setImmediate(() => {
      statementsBeforeTimers.add(lastStatement);
      callback();
    }),
  );

  await newPhone.restoreAllClimbs();
  await phone.editClimb({ note: "theirs" });
  await phone.syncClimbs();
  await newPhone.editClimb({ note: "ours" });
  await newPhone.syncClimbs();
  timerSpy.mockRestore();

  expect([...statementsBeforeTimers]).toEqual(["commit"]);
});
