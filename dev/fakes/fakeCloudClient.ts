import { REQUEST_TIMEOUT_MS, type CloudClient } from "@/services/cloud/cloudClient";
import { CloudError, type CloudErrorCode } from "@/services/cloud/cloudError";

import type { FakeCloudServer } from "./fakeCloudServer";

export interface FakeCloudClient extends CloudClient {
  isOffline: boolean;
  /** Delays each request. From `REQUEST_TIMEOUT_MS` on, the request times out. */
  latencyMs: number;
  /** Fails each request with this code. */
  errorCode: CloudErrorCode | null;
  requestCount: number;
}

/** One phone's connection to `server`. */
export function createFakeCloudClient(server: FakeCloudServer): FakeCloudClient {
  function simulateNetwork<Parameters extends unknown[], Result>(
    handleRequest: (...parameters: Parameters) => Result | Promise<Result>,
  ): (...parameters: Parameters) => Promise<Result> {
    return async (...parameters) => {
      const { isOffline, latencyMs, errorCode } = client;
      client.requestCount++;
      if (isOffline) throw new CloudError("offline");
      const delayMs = Math.min(latencyMs, REQUEST_TIMEOUT_MS);
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (delayMs === REQUEST_TIMEOUT_MS) throw new CloudError("timeout");
      if (errorCode !== null) throw new CloudError(errorCode);
      return handleRequest(...parameters);
    };
  }

  const client: FakeCloudClient = {
    isOffline: false,
    latencyMs: 0,
    errorCode: null,
    requestCount: 0,
    calculateEtag: async (jsonBytes) => server.calculateEtag(jsonBytes),
    registerAccount: simulateNetwork(server.registerAccount),
    listClimbs: simulateNetwork(server.listClimbs),
    uploadClimb: simulateNetwork(server.uploadClimb),
    downloadClimb: simulateNetwork(server.downloadClimb),
    deleteClimb: simulateNetwork(server.deleteClimb),
    createShare: simulateNetwork(server.createShare),
    downloadShare: simulateNetwork(server.downloadShare),
    deleteShare: simulateNetwork(server.deleteShare),
    deleteAllShares: simulateNetwork(server.deleteAllShares),
  };
  return client;
}
