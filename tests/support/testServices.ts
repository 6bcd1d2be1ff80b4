import { randomBytes, randomUUID } from "node:crypto";

import { createFakeClock } from "@dev/fakes/fakeClock";
import { createFakeCloudClient } from "@dev/fakes/fakeCloudClient";
import { createFakeCloudServer } from "@dev/fakes/fakeCloudServer";
import { createFakeDevice } from "@dev/fakes/fakeDevice";
import { createFakeFileTransfer } from "@dev/fakes/fakeFileTransfer";
import { createNodeDatabaseDriver } from "@dev/fakes/nodeDatabaseDriver";
import { calculateSha256 } from "@dev/fakes/nodeSha256";

/** Returns one phone's services. Its local time is Sunday 10 January 2027, 08:14, at UTC+1. */
export function createTestServices(overrides = {}) {
  const clock = createFakeClock(Date.parse("2027-01-10T07:14:00Z"), 60);
  return {
    ...createFakeDevice(clock),
    cloudClient: createFakeCloudClient(createFakeCloudServer(clock, calculateSha256)),
    databaseDriver: createNodeDatabaseDriver(),
    fileTransfer: createFakeFileTransfer(),
    randomSource: {
      createUuid: () => randomUUID(),
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    },
    ...overrides,
  };
}
