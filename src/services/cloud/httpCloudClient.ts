import createClient, { type Client } from "openapi-fetch";

import type { paths } from "./apiTypes.gen";
import type { CloudClient } from "./cloudClient";
import { formatEtag, type Sha256Function } from "./etag";
import {
  climbResponseSchema,
  emptyResponseSchema,
  listResponseSchema,
  packageResponseSchema,
  shareResponseSchema,
  uploadResponseSchema,
} from "./responseSchemas";
import { sendRequest } from "./sendRequest";

interface PackageBodyOptions {
  body: string;
  bodySerializer: () => Uint8Array;
  headers: Record<string, string>;
}

/**
 * The generated type of a binary body is `string`, so the serializer supplies the bytes. They stay
 * a typed array because React Native's `Blob` can't be constructed from one.
 */
function createPackageBody(gzipBytes: Uint8Array): PackageBodyOptions {
  return {
    body: "",
    bodySerializer: () => gzipBytes,
    headers: { "Content-Type": "application/gzip" },
  };
}

export function createHttpCloudClient(
  baseUrl: string,
  calculateSha256: Sha256Function,
): CloudClient {
  function createApi(key?: string): Client<paths> {
    return createClient<paths>({ baseUrl, headers: key ? { Authorization: `Bearer ${key}` } : {} });
  }

  return {
    calculateEtag: (jsonBytes) => calculateSha256(jsonBytes).then(formatEtag),
    async registerAccount(key) {
      await sendRequest(emptyResponseSchema, (signal) =>
        createApi(key).PUT("/account", { signal }),
      );
    },
    async listClimbs(key) {
      const { body } = await sendRequest(listResponseSchema, (signal) =>
        createApi(key).GET("/climbs", { signal }),
      );
      return body.climbs;
    },
    async uploadClimb(key, cloudId, gzipBytes, expectedEtag) {
      const { etag } = await sendRequest(uploadResponseSchema, (signal) =>
        createApi(key).PUT("/climbs/{cloudId}", {
          ...createPackageBody(gzipBytes),
          params: { path: { cloudId }, header: { "If-Match": expectedEtag ?? undefined } },
          signal,
        }),
      );
      return etag;
    },
    async downloadClimb(key, cloudId) {
      const { body, etag } = await sendRequest(climbResponseSchema, (signal) =>
        createApi(key).GET("/climbs/{cloudId}", {
          params: { path: { cloudId } },
          parseAs: "arrayBuffer",
          signal,
        }),
      );
      return { gzipBytes: body, etag };
    },
    async deleteClimb(key, cloudId, expectedEtag) {
      await sendRequest(emptyResponseSchema, (signal) =>
        createApi(key).DELETE("/climbs/{cloudId}", {
          params: { path: { cloudId }, header: { "If-Match": expectedEtag } },
          signal,
        }),
      );
    },
    async createShare(key, gzipBytes) {
      const { body } = await sendRequest(shareResponseSchema, (signal) =>
        createApi(key).POST("/shares", { ...createPackageBody(gzipBytes), signal }),
      );
      return body;
    },
    async downloadShare(code) {
      const { body } = await sendRequest(packageResponseSchema, (signal) =>
        createApi().GET("/shares/{code}", {
          params: { path: { code } },
          parseAs: "arrayBuffer",
          signal,
        }),
      );
      return body;
    },
    async deleteShare(key, code) {
      await sendRequest(emptyResponseSchema, (signal) =>
        createApi(key).DELETE("/shares/{code}", { params: { path: { code } }, signal }),
      );
    },
    async deleteAllShares(key) {
      await sendRequest(emptyResponseSchema, (signal) =>
        createApi(key).DELETE("/shares", { signal }),
      );
    },
  };
}
