import type { components } from "./apiTypes.gen";

/** Limits a whole request, both bodies included. */
export const REQUEST_TIMEOUT_MS = 10_000;

/** 12 characters of Crockford's base32. */
export const SHARE_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{12}$/;

export type CloudClimb = components["schemas"]["ClimbSummary"];
export type Share = components["schemas"]["Share"];

/** The API in `server/openapi.yaml`. A failed request rejects with a `CloudError`. */
export interface CloudClient {
  /** Returns the ETag that the server assigns to a package with this JSON. Sends no request. */
  calculateEtag: (jsonBytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  registerAccount: (key: string) => Promise<void>;
  /** Newest first. */
  listClimbs: (key: string) => Promise<CloudClimb[]>;
  /** Replaces the version with `expectedEtag`, or creates the climb if null. Returns the new ETag. */
  uploadClimb: (
    key: string,
    cloudId: string,
    gzipBytes: Uint8Array,
    expectedEtag: string | null,
  ) => Promise<string>;
  downloadClimb: (key: string, cloudId: string) => Promise<{ gzipBytes: Uint8Array; etag: string }>;
  /** Also revokes the climb's shares. Succeeds if the climb is absent. */
  deleteClimb: (key: string, cloudId: string, expectedEtag: string) => Promise<void>;
  createShare: (key: string, gzipBytes: Uint8Array) => Promise<Share>;
  downloadShare: (code: string) => Promise<Uint8Array>;
  deleteShare: (key: string, code: string) => Promise<void>;
  deleteAllShares: (key: string) => Promise<void>;
}
