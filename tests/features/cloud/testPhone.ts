import { decodeGzippedPackage } from "@/features/climbPackage/decodePackage";
import {
  deleteClimb,
  findClimbRecord,
  saveClimbRevision,
} from "@/features/climbs/repositories/climbRepository";
import { listClimbOverviews } from "@/features/climbs/repositories/overviewRepository";
import { createCloudController } from "@/features/cloud/cloudController";
import { selectCloudOnlyClimbs, selectSyncStatus } from "@/features/cloud/cloudState";
import { stopSyncingClimb } from "@/features/cloud/sync/syncQueue";
import { CloudError } from "@/services/cloud/cloudError";
import { createFakeCloudClient } from "@dev/fakes/fakeCloudClient";
import { createFakeCloudServer } from "@dev/fakes/fakeCloudServer";
import { calculateSha256 } from "@dev/fakes/nodeSha256";
import { buildFixtureRecord } from "@tests/features/climbPackage/packageFixture";
import { openTestDatabase } from "@tests/support/testDatabase";
import { createTestServices } from "@tests/support/testServices";

export const CLIMB_ID = "00000000-0000-4000-8000-000000000001";
export const SECOND_CLIMB_ID = "00000000-0000-4000-8000-000000000002";

export function buildRecord(climbOverrides = {}) {
  const climb = { id: CLIMB_ID, name: "Raven Slab", note: "", revision: 1, sharedFrom: false };
  return buildFixtureRecord({ ...climb, ...climbOverrides });
}

export function createTestServer() {
  return createFakeCloudServer({ getEpochMs: () => Date.parse("2027-01-10") }, calculateSha256);
}

/** The cloud feature of one phone, without React. */
export async function createPhone({
  server = createTestServer(),
  services = createTestServices({ cloudClient: createFakeCloudClient(server) }),
  records = [],
} = {}) {
  const database = await openTestDatabase({ driver: services.databaseDriver, records });
  const controller = createCloudController({
    ...services,
    database,
    onClimbsStored() {},
    onConflict() {},
  });
  const { getState } = controller.store;

  async function listClimbs() {
    return (await database.runTransaction(listClimbOverviews)).map(({ climb }) => climb);
  }

  return {
    ...services,
    ...controller,
    server,
    getState,
    listClimbs,
    getKey: () => getState().account.key,
    getStatus: (climbId = CLIMB_ID) => selectSyncStatus(getState(), climbId),
    listNotes: async () => (await listClimbs()).map(({ note }) => note).sort(),
    loadRecord: (climbId = CLIMB_ID) =>
      database.runTransaction((transaction) => findClimbRecord(transaction, climbId)),
    async saveAndSync(climbId = CLIMB_ID) {
      await controller.saveClimbs([climbId]);
      await waitUntilIdle(controller.store);
    },
    editClimb: (changes, climbId = CLIMB_ID) =>
      database.runTransaction(async (transaction) => {
        const record = await findClimbRecord(transaction, climbId);
        await saveClimbRevision(transaction, { ...record, climb: { ...record.climb, ...changes } });
      }),
    deleteClimb: (scope, climbId = CLIMB_ID) =>
      database.runTransaction(async (transaction) => {
        await stopSyncingClimb(transaction, climbId, scope);
        await deleteClimb(transaction, climbId);
      }),
    restoreAllClimbs: () => controller.restoreClimbs(selectCloudOnlyClimbs(getState())),
    relaunchApp() {
      services.databaseDriver.onStatement = () => undefined;
      services.databaseDriver.killConnections();
      return createPhone({ server, services });
    },
  };
}

function waitUntilIdle(store) {
  return new Promise((resolve) => {
    if (!store.getState().isSyncing) resolve();
    store.subscribe(({ isSyncing }) => isSyncing || resolve());
  });
}

/** Returns a phone that has saved each of `records` to the cloud. */
export async function createSyncedPhone(records = [buildRecord()]) {
  const phone = await createPhone({ records });
  for (const { climb } of records) await phone.saveAndSync(climb.id);
  return phone;
}

/** Returns another phone on the account of `phone`. It has downloaded nothing. */
export async function joinAccount(phone, records = []) {
  const otherPhone = await createPhone({ server: phone.server, records });
  await otherPhone.enterAccountKey(phone.getKey());
  return otherPhone;
}

/** Returns two phones that have synced the same climb. */
export async function createPhonePair() {
  const phone = await createSyncedPhone();
  const otherPhone = await joinAccount(phone);
  await otherPhone.restoreAllClimbs();
  return { phone, otherPhone };
}

export async function listCloudNotes({ server, getKey }, key = getKey()) {
  const records = await Promise.all(
    server
      .listClimbs(key)
      .map(({ cloudId }) => decodeGzippedPackage(server.downloadClimb(key, cloudId).gzipBytes)),
  );
  return records.map(({ climb }) => climb.note).sort();
}

/** Runs `action` after the server has handled the next `operation`, before the phone's response. */
export function interceptResponse({ cloudClient }, operation, action) {
  const sendRequest = cloudClient[operation];
  cloudClient[operation] = async (...parameters) => {
    cloudClient[operation] = sendRequest;
    const response = await sendRequest(...parameters);
    await action();
    return response;
  };
}

export function dropResponse(phone, operation) {
  interceptResponse(phone, operation, () => Promise.reject(new CloudError("timeout")));
}
