import { encodeGzippedPackage } from "@/features/climbPackage/encodePackage";

import {
  buildRecord,
  CLIMB_ID,
  createPhonePair,
  interceptResponse,
  listCloudNotes,
} from "./testPhone";

let phone;
let otherPhone;

beforeEach(async () => {
  ({ phone, otherPhone } = await createPhonePair());
});

async function editOnOtherPhone(note) {
  await otherPhone.editClimb({ note });
  await otherPhone.syncClimbs();
}

test("a climb that changed only in the cloud is updated without a notice", async () => {
  await editOnOtherPhone("theirs");

  await phone.syncClimbs();

  expect(await phone.listNotes()).toEqual(["theirs"]);
  expect(phone.getState().notices).toEqual([]);
});

describe("edits on both phones", () => {
  beforeEach(async () => {
    await phone.editClimb({ note: "ours" });
    await editOnOtherPhone("theirs");
    await phone.syncClimbs();
  });

  test("keep both versions on the phone and in the cloud", async () => {
    expect(await phone.listNotes()).toEqual(["ours", "theirs"]);
    expect(await listCloudNotes(phone)).toEqual(["ours", "theirs"]);
  });

  test("give the copy every sample and segment", async () => {
    const copy = (await phone.listClimbs()).find(({ id }) => id !== CLIMB_ID);
    const { samples, segments } = buildRecord();
    expect(await phone.loadRecord(copy.id)).toMatchObject({ samples, segments });
  });

  test("leave a notice that outlives a relaunch", async () => {
    const relaunchedPhone = await phone.relaunchApp();
    await relaunchedPhone.syncClimbs();
    expect(relaunchedPhone.getState().notices).toEqual([
      { climbId: CLIMB_ID, kind: "conflict", climbName: "Raven Slab (second version)" },
    ]);
  });

  test("raise the revision past both, so that an open editor's draft is stale", async () => {
    expect((await phone.loadRecord()).climb.revision).toBe(3);
  });

  test("don't turn the other phone's next edit into a conflict", async () => {
    await editOnOtherPhone("theirs again");
    await phone.syncClimbs();
    expect(await phone.listNotes()).toEqual(["ours", "theirs again"]);
  });
});

test("the same edit on both phones is no conflict", async () => {
  await phone.editClimb({ note: "draft" });
  await phone.editClimb({ note: "same" });
  await editOnOtherPhone("same");

  await phone.syncClimbs();

  expect(await phone.listNotes()).toEqual(["same"]);
  expect(phone.getStatus()).toBe("synced");
});

test("an edit during the download of another version is kept", async () => {
  await editOnOtherPhone("theirs");
  interceptResponse(phone, "downloadClimb", () => phone.editClimb({ note: "ours" }));

  await phone.syncClimbs();

  expect(await phone.listNotes()).toEqual(["ours", "theirs"]);
});

test("another phone's upload between the listing and the upload is kept", async () => {
  await phone.editClimb({ note: "ours" });
  interceptResponse(phone, "listClimbs", () => editOnOtherPhone("theirs"));

  await phone.syncClimbs();

  expect(await listCloudNotes(phone)).toEqual(["ours", "theirs"]);
});

test("a server that restored an older version doesn't undo a synced edit", async () => {
  await phone.editClimb({ note: "newer" });
  await phone.syncClimbs();
  const [{ etag }] = phone.server.listClimbs(phone.getKey());
  const olderPackage = await encodeGzippedPackage(buildRecord({ note: "older" }));
  await phone.server.uploadClimb(phone.getKey(), CLIMB_ID, olderPackage, etag);

  await phone.syncClimbs();

  expect(await phone.listNotes()).toEqual(["newer", "older"]);
});

test("a copy's name stays within 60 characters and splits no emoji", async () => {
  await phone.editClimb({ name: "🧗".repeat(30) });
  await editOnOtherPhone("theirs");

  await phone.syncClimbs();

  expect(phone.getState().notices[0].climbName).toBe(`${"🧗".repeat(21)} (second version)`);
});
