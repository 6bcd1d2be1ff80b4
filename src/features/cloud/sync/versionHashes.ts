import { encodePackage } from "@/features/climbPackage/encodePackage";
import type { ClimbRecord } from "@/features/tracking/types";
import type { CloudClient } from "@/services/cloud/cloudClient";

/** A phone that is more versions behind than this keeps its version as a copy. */
const MAX_HASH_COUNT = 100;

/** Hashes the part of a climb that an edit can change, so neither the revision nor the samples. */
export async function calculateVersionHash(
  cloudClient: CloudClient,
  { climb, segments }: Omit<ClimbRecord, "samples">,
): Promise<string> {
  const bytes = await encodePackage({ climb: { ...climb, revision: 0 }, segments, samples: [] });
  return (await cloudClient.calculateEtag(bytes)).replaceAll('"', "");
}

/** Idempotent, so that a retried upload has the same bytes. */
export function appendVersionHash(hashes: readonly string[], newHash: string): string[] {
  return [...hashes.filter((hash) => hash !== newHash), newHash].slice(-MAX_HASH_COUNT);
}
