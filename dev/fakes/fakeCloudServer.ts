import { gunzipSync, strFromU8 } from "fflate";
import { z } from "zod";

import type { Clock } from "@/services/clock/clock";
import type { CloudClient, CloudClimb } from "@/services/cloud/cloudClient";
import { CloudError } from "@/services/cloud/cloudError";
import { formatEtag, type Sha256Function } from "@/services/cloud/etag";

const SHARE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

const packageSchema = z.object({
  formatVersion: z.literal(1),
  climb: z.object({ id: z.guid(), name: z.string(), createdAt: z.string(), revision: z.int() }),
});

interface StoredPackage {
  summary: CloudClimb;
  gzipBytes: Uint8Array;
}

interface StoredShare extends StoredPackage {
  key: string;
  expiryEpochMs: number;
}

/** The operations of `CloudClient`, which may also return or throw synchronously. */
export type FakeCloudServer = {
  [Name in keyof CloudClient]: (
    ...parameters: Parameters<CloudClient[Name]>
  ) => ReturnType<CloudClient[Name]> | Awaited<ReturnType<CloudClient[Name]>>;
};

/** The server's rules, in memory and without its quotas and rate limits. */
export function createFakeCloudServer(
  clock: Pick<Clock, "getEpochMs">,
  calculateSha256: Sha256Function,
): FakeCloudServer {
  const accounts = new Map<string, Map<string, StoredPackage>>();
  const shares = new Map<string, StoredShare>();
  let shareCount = 0;

  function getClimbs(key: string): Map<string, StoredPackage> {
    const climbs = accounts.get(key);
    if (!climbs) throw new CloudError("unauthorized");
    return climbs;
  }

  function getShare(code: string): StoredShare {
    const share = shares.get(code);
    if (!share || share.expiryEpochMs <= clock.getEpochMs()) throw new CloudError("notFound");
    return share;
  }

  function calculateEtag(jsonBytes: Uint8Array<ArrayBuffer>): Promise<string> {
    return calculateSha256(jsonBytes).then(formatEtag);
  }

  async function parsePackage(gzipBytes: Uint8Array): Promise<StoredPackage> {
    try {
      const jsonBytes = new Uint8Array(gunzipSync(gzipBytes));
      const { id, ...fields } = packageSchema.parse(JSON.parse(strFromU8(jsonBytes))).climb;
      const etag = await calculateEtag(jsonBytes);
      return { summary: { cloudId: id, ...fields, sizeBytes: gzipBytes.length, etag }, gzipBytes };
    } catch (cause) {
      throw new CloudError("invalidRequest", { cause });
    }
  }

  return {
    calculateEtag,
    registerAccount(key) {
      if (!accounts.has(key)) accounts.set(key, new Map());
    },
    listClimbs: (key) =>
      Array.from(getClimbs(key).values(), ({ summary }) => summary).sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    async uploadClimb(key, cloudId, gzipBytes, expectedEtag) {
      const climbs = getClimbs(key);
      const upload = await parsePackage(gzipBytes);
      if (upload.summary.cloudId !== cloudId) throw new CloudError("invalidRequest");
      const storedEtag = climbs.get(cloudId)?.summary.etag ?? null;
      if (storedEtag !== expectedEtag && storedEtag !== upload.summary.etag) {
        throw new CloudError("preconditionFailed");
      }
      climbs.set(cloudId, upload);
      return upload.summary.etag;
    },
    downloadClimb(key, cloudId) {
      const stored = getClimbs(key).get(cloudId);
      if (!stored) throw new CloudError("notFound");
      return { gzipBytes: stored.gzipBytes, etag: stored.summary.etag };
    },
    deleteClimb(key, cloudId, expectedEtag) {
      const climbs = getClimbs(key);
      const storedEtag = climbs.get(cloudId)?.summary.etag ?? expectedEtag;
      if (storedEtag !== expectedEtag) throw new CloudError("preconditionFailed");
      climbs.delete(cloudId);
      for (const [code, share] of shares) {
        if (share.key === key && share.summary.cloudId === cloudId) shares.delete(code);
      }
    },
    async createShare(key, gzipBytes) {
      if (!accounts.has(key)) throw new CloudError("unauthorized");
      const upload = await parsePackage(gzipBytes);
      const code = `FAKE${String(++shareCount).padStart(8, "0")}`;
      const expiryEpochMs = clock.getEpochMs() + SHARE_LIFETIME_MS;
      shares.set(code, { ...upload, key, expiryEpochMs });
      return { code, expiresAt: new Date(expiryEpochMs).toISOString() };
    },
    downloadShare: (code) => getShare(code).gzipBytes,
    deleteShare(key, code) {
      if (!accounts.has(key)) throw new CloudError("unauthorized");
      if (getShare(code).key !== key) throw new CloudError("notFound");
      shares.delete(code);
    },
    deleteAllShares(key) {
      if (!accounts.has(key)) throw new CloudError("unauthorized");
      for (const [code, share] of shares) {
        if (share.key === key) shares.delete(code);
      }
    },
  };
}
