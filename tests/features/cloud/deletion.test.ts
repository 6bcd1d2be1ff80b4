import { selectCloudOnlyClimbs, selectNewCloudClimbs } from "@/features/cloud/cloudState";

import {
  buildRecord,
  CLIMB_ID,
  createPhone,
  createPhonePair,
  createSyncedPhone,
  dropResponse,
  interceptResponse,
  joinAccount,
  listCloudNotes,
} from "./testPhone";

test("a deletion made offline reaches the cloud after a relaunch", async () => {
  const phone = await createSyncedPhone();
  phone.cloudClient.isOffline = true;
  await phone.deleteClimb("cloud");
  await phone.syncClimbs();

  phone.cloudClient.isOffline = false;
  await (await phone.relaunchApp()).syncClimbs();

  expect(await listCloudNotes(phone)).toEqual([]);
});

test("a kept cloud copy can be downloaded, but isn't announced as new", async () => {
  const phone = await createSyncedPhone();

  await phone.deleteClimb("phone");
  await phone.syncClimbs();

  expect(selectCloudOnlyClimbs(phone.getState())).toMatchObject([{ cloudId: CLIMB_ID }]);
  expect(selectNewCloudClimbs(phone.getState())).toEqual([]);
});

test("a climb that was downloaded again can be deleted from the cloud", async () => {
  const phone = await createSyncedPhone();
  await phone.deleteClimb("phone");
  await phone.syncClimbs();
  await phone.restoreAllClimbs();

  await phone.deleteClimb("cloud");
  await phone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual([]);
});

test("a deletion during the first upload removes the uploaded copy", async () => {
  const phone = await createPhone({ records: [buildRecord()] });
  interceptResponse(phone, "uploadClimb", () => phone.deleteClimb("cloud"));

  await phone.saveAndSync();
  await phone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual([]);
});

test("a deletion removes an upload whose response was lost", async () => {
  const phone = await createPhone({ records: [buildRecord()] });
  dropResponse(phone, "uploadClimb");
  await phone.saveAndSync();

  await phone.deleteClimb("cloud");
  await phone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual([]);
});

test("a deletion spares another phone's edit and says so", async () => {
  const { phone, otherPhone } = await createPhonePair();
  await otherPhone.editClimb({ note: "theirs" });
  await otherPhone.syncClimbs();

  await phone.deleteClimb("cloud");
  await phone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual(["theirs"]);
  expect(phone.getState().notices).toMatchObject([{ kind: "deletionRefused" }]);
});

test("a climb that is deleted during a download stays deleted", async () => {
  const { phone, otherPhone } = await createPhonePair();
  await otherPhone.editClimb({ note: "theirs" });
  await otherPhone.syncClimbs();
  interceptResponse(phone, "downloadClimb", () => phone.deleteClimb("phone"));

  await phone.syncClimbs();

  expect(await phone.listClimbs()).toEqual([]);
});

test("a climb deleted in the cloud stays on the phone as local only, with its edit", async () => {
  const { phone, otherPhone } = await createPhonePair();
  await phone.editClimb({ note: "ours" });
  await otherPhone.deleteClimb("cloud");
  await otherPhone.syncClimbs();

  await phone.syncClimbs();

  expect(await phone.listClimbs()).toMatchObject([{ note: "ours", cloudId: null }]);
  expect(phone.getStatus()).toBe("localOnly");
});

test("deleting an imported read-only copy leaves the cloud climb with its id", async () => {
  const phone = await createSyncedPhone([buildRecord({ note: "original" })]);
  const otherPhone = await joinAccount(phone, [buildRecord({ sharedFrom: true })]);

  await otherPhone.deleteClimb("cloud");
  await otherPhone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual(["original"]);
});

test("removing the cloud copy keeps the climb on the phone", async () => {
  const phone = await createSyncedPhone([buildRecord({ note: "kept" })]);

  await phone.removeCloudCopy(CLIMB_ID);
  await phone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual([]);
  expect(await phone.listNotes()).toEqual(["kept"]);
});

test("saving again cancels a pending removal", async () => {
  const phone = await createSyncedPhone();
  phone.cloudClient.isOffline = true;
  await phone.removeCloudCopy(CLIMB_ID);
  await phone.editClimb({ note: "edited" });
  await phone.saveAndSync();

  phone.cloudClient.isOffline = false;
  await phone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual(["edited"]);
});

test("saving again during the removal's request uploads the climb anew", async () => {
  const phone = await createSyncedPhone([buildRecord({ note: "kept" })]);
  interceptResponse(phone, "deleteClimb", () => phone.saveClimbs([CLIMB_ID]));

  await phone.removeCloudCopy(CLIMB_ID);
  await phone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual(["kept"]);
});
