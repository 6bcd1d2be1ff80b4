import { encodeGzippedPackage } from "@/features/climbPackage/encodePackage";

import {
  buildRecord,
  CLIMB_ID,
  createPhone,
  createPhonePair,
  interceptResponse,
  joinAccount,
  listCloudNotes,
} from "./testPhone";

async function shareClimb(phone) {
  const gzipBytes = await encodeGzippedPackage(buildRecord());
  await phone.createShare(CLIMB_ID, { gzipBytes, hasTrack: true, hasBodyWeight: true });
  return phone.getState().shares[0];
}

let phone;
beforeEach(async () => {
  phone = await createPhone({ records: [buildRecord()] });
});

const downloadShare = ({ code }) => phone.cloudClient.downloadShare(code);

test("a share doesn't save the climb to the cloud", async () => {
  await shareClimb(phone);
  await phone.syncClimbs();
  expect(await listCloudNotes(phone)).toEqual([]);
});

test("deleting a climb revokes its share at the next sync", async () => {
  const share = await shareClimb(phone);

  await phone.deleteClimb("phone");
  await phone.syncClimbs();

  await expect(downloadShare(share)).rejects.toMatchObject({ code: "notFound" });
});

test("deleting a climb while its share is created revokes that share", async () => {
  interceptResponse(phone, "createShare", () => phone.deleteClimb("phone"));
  const share = await shareClimb(phone);

  await phone.syncClimbs();

  await expect(downloadShare(share)).rejects.toMatchObject({ code: "notFound" });
});

test("a share can be revoked after the key has changed", async () => {
  const share = await shareClimb(phone);
  await phone.startNewAccount();

  await phone.revokeShare(share);

  await expect(downloadShare(share)).rejects.toMatchObject({ code: "notFound" });
});

test("revoking a share that the server no longer has succeeds", async () => {
  const share = await shareClimb(phone);
  phone.server.deleteShare(phone.getKey(), share.code);

  await phone.revokeShare(share);

  expect(phone.getState().shares).toEqual([]);
});

test("a share that another phone's deletion revoked is forgotten", async () => {
  const pair = await createPhonePair();
  await shareClimb(pair.phone);
  await pair.otherPhone.deleteClimb("cloud");
  await pair.otherPhone.syncClimbs();

  await pair.phone.syncClimbs();

  expect(pair.phone.getState().shares).toEqual([]);
});

test("revoking all shares includes another phone's share of a local-only climb", async () => {
  const share = await shareClimb(phone);
  const newPhone = await joinAccount(phone);

  await newPhone.revokeAllShares();

  await expect(downloadShare(share)).rejects.toMatchObject({ code: "notFound" });
});

test("revoking all shares includes a share of the previous key", async () => {
  const share = await shareClimb(phone);
  await phone.startNewAccount();

  await phone.revokeAllShares();

  await expect(downloadShare(share)).rejects.toMatchObject({ code: "notFound" });
});
