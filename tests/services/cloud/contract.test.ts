import { randomBytes, randomUUID } from "node:crypto";

import { encodeGzippedPackage, encodePackage } from "@/features/climbPackage/encodePackage";
import { createHttpCloudClient } from "@/services/cloud/httpCloudClient";
import { createFakeCloudClient } from "@dev/fakes/fakeCloudClient";
import { createFakeCloudServer } from "@dev/fakes/fakeCloudServer";
import { calculateSha256 } from "@dev/fakes/nodeSha256";
import { startTemporaryServer } from "@dev/server/startTemporaryServer";
import { buildFixtureRecord } from "@tests/features/climbPackage/packageFixture";

const CLIMB_ID = "7b0c5e1a-3f42-4d8b-9a67-2c1e8f5d4b90";
const DAY_MS = 24 * 60 * 60 * 1000;

const generateKey = () => randomBytes(16).toString("hex");
const buildPackage = (climb = {}) =>
  encodeGzippedPackage(buildFixtureRecord({ id: CLIMB_ID, ...climb }));

async function startFake() {
  const server = createFakeCloudServer({ getEpochMs: Date.now }, calculateSha256);
  return { client: createFakeCloudClient(server), stop: () => undefined };
}

async function startRealServer() {
  const { url, stop } = await startTemporaryServer();
  return { client: createHttpCloudClient(url, calculateSha256), stop };
}

describe.each([
  ["the fake", startFake],
  ["the real server", startRealServer],
])("%s", (_name, startBackend) => {
  let client;
  let stop;
  let key;
  let otherKey;

  const uploadClimb = async (climb = {}, expectedEtag = null) =>
    client.uploadClimb(key, climb.id ?? CLIMB_ID, await buildPackage(climb), expectedEtag);

  beforeAll(async () => {
    ({ client, stop } = await startBackend());
  });
  afterAll(() => stop?.());
  beforeEach(async () => {
    [key, otherKey] = [generateKey(), generateKey()];
    await client.registerAccount(key);
    await client.registerAccount(otherKey);
  });

  test("rejects a key that was never registered", async () => {
    await expect(client.listClimbs(generateKey())).rejects.toMatchObject({ code: "unauthorized" });
  });

  test("keeps the climbs of a key that is registered again", async () => {
    await uploadClimb();
    await client.registerAccount(key);
    expect(await client.listClimbs(key)).toHaveLength(1);
  });

  test("returns an uploaded package byte for byte, with its ETag", async () => {
    const etag = await uploadClimb();
    const gzipBytes = await buildPackage();
    expect(await client.downloadClimb(key, CLIMB_ID)).toEqual({ gzipBytes, etag });
  });

  test("assigns the ETag that the client calculates", async () => {
    const jsonBytes = await encodePackage(buildFixtureRecord({ id: CLIMB_ID }));
    expect(await uploadClimb()).toBe(await client.calculateEtag(jsonBytes));
  });

  test("lists a climb's summary", async () => {
    const climb = { name: "Été 🧗", revision: 7, createdAt: "2026-06-14T08:30:00.125Z" };
    const etag = await uploadClimb(climb);
    const sizeBytes = (await buildPackage(climb)).length;
    expect(await client.listClimbs(key)).toEqual([
      { cloudId: CLIMB_ID, ...climb, etag, sizeBytes },
    ]);
  });

  test("lists the newest climb first", async () => {
    await uploadClimb({ id: randomUUID(), name: "Older", createdAt: "2025-01-01T00:00:00.000Z" });
    await uploadClimb({ id: randomUUID(), name: "Newer", createdAt: "2026-01-01T00:00:00.000Z" });
    expect((await client.listClimbs(key)).map(({ name }) => name)).toEqual(["Newer", "Older"]);
  });

  test("hides a climb from another account", async () => {
    await uploadClimb();
    const download = client.downloadClimb(otherKey, CLIMB_ID);
    await expect(download).rejects.toMatchObject({ code: "notFound" });
  });

  test("replaces the version with the expected ETag", async () => {
    await uploadClimb({ name: "Renamed" }, await uploadClimb());
    expect(await client.listClimbs(key)).toMatchObject([{ name: "Renamed" }]);
  });

  test("refuses to create a climb over a different one", async () => {
    await uploadClimb();
    const upload = uploadClimb({ name: "Renamed" });
    await expect(upload).rejects.toMatchObject({ code: "preconditionFailed" });
  });

  test("refuses an upload with a stale ETag", async () => {
    const staleEtag = await uploadClimb();
    await uploadClimb({ name: "First" }, staleEtag);
    const upload = uploadClimb({ name: "Second" }, staleEtag);
    await expect(upload).rejects.toMatchObject({ code: "preconditionFailed" });
  });

  test("refuses to replace a deleted climb", async () => {
    const etag = await uploadClimb();
    await client.deleteClimb(key, CLIMB_ID, etag);
    await expect(uploadClimb({}, etag)).rejects.toMatchObject({ code: "preconditionFailed" });
  });

  test("accepts a repeated upload", async () => {
    expect(await uploadClimb()).toBe(await uploadClimb());
  });

  test("refuses bytes that are no package", async () => {
    const upload = client.uploadClimb(key, CLIMB_ID, new Uint8Array([1, 2, 3]), null);
    await expect(upload).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("refuses a package under another climb's id", async () => {
    const upload = client.uploadClimb(key, randomUUID(), await buildPackage(), null);
    await expect(upload).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("accepts a repeated deletion", async () => {
    const etag = await uploadClimb();
    await client.deleteClimb(key, CLIMB_ID, etag);
    await client.deleteClimb(key, CLIMB_ID, etag);
    expect(await client.listClimbs(key)).toEqual([]);
  });

  test("refuses a deletion with a stale ETag", async () => {
    const staleEtag = await uploadClimb();
    await uploadClimb({ name: "Renamed" }, staleEtag);
    const deletion = client.deleteClimb(key, CLIMB_ID, staleEtag);
    await expect(deletion).rejects.toMatchObject({ code: "preconditionFailed" });
  });

  describe("a share", () => {
    let share;
    beforeEach(async () => {
      share = await client.createShare(key, await buildPackage());
    });

    test("downloads byte for byte without a key", async () => {
      expect(await client.downloadShare(share.code)).toEqual(await buildPackage());
    });

    test("expires after 30 days", () => {
      expect((Date.parse(share.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(30);
    });

    test("is revoked by its owner", async () => {
      await client.deleteShare(key, share.code);
      await expect(client.downloadShare(share.code)).rejects.toMatchObject({ code: "notFound" });
    });

    test("can't be revoked by another account", async () => {
      const deletion = client.deleteShare(otherKey, share.code);
      await expect(deletion).rejects.toMatchObject({ code: "notFound" });
    });

    test("is revoked with all of its account's shares", async () => {
      await client.deleteAllShares(key);
      await expect(client.downloadShare(share.code)).rejects.toMatchObject({ code: "notFound" });
    });

    test("outlives the revocation of all of another account's shares", async () => {
      await client.deleteAllShares(otherKey);
      expect(await client.downloadShare(share.code)).toEqual(await buildPackage());
    });

    test("is revoked when its climb is deleted", async () => {
      await client.deleteClimb(key, CLIMB_ID, await uploadClimb());
      await expect(client.downloadShare(share.code)).rejects.toMatchObject({ code: "notFound" });
    });
  });
});
