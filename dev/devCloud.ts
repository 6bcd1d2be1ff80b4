import Constants from "expo-constants";

import type { CloudClient } from "@/services/cloud/cloudClient";
import { calculateSha256 } from "@/services/cloud/expoSha256";
import { createHttpCloudClient } from "@/services/cloud/httpCloudClient";

import { createFakeCloudClient } from "./fakes/fakeCloudClient";
import { createFakeCloudServer } from "./fakes/fakeCloudServer";

/** A phone reaches the development machine at the address that served its bundle. */
const devHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`).hostname;

export const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${devHostname}:8080`;

export const fakeCloudClient = createFakeCloudClient(
  createFakeCloudServer({ getEpochMs: Date.now }, calculateSha256),
);

export const cloudSelection = { isFake: false };

/** Forwards each call to the real server or to the fake, as `cloudSelection` says. */
export const devCloudClient = new Proxy(createHttpCloudClient(apiUrl, calculateSha256), {
  get: (httpClient, name: keyof CloudClient) =>
    (cloudSelection.isFake ? fakeCloudClient : httpClient)[name],
});
