import type { Transaction } from "@/db/database";
import { MAX_NAME_LENGTH } from "@/features/tracking/limits";
import type { ClimbRecord } from "@/features/tracking/types";

import { insertClimbRecord } from "./climbRepository";

const NAME_SUFFIX = " (second version)";

/** Inserts one side of a conflict as a local-only climb with a new `id`, and returns it. */
export async function insertSecondVersion(
  transaction: Transaction,
  record: ClimbRecord,
  id: string,
): Promise<ClimbRecord> {
  const name = appendNameSuffix(record.climb.name);
  const climb = { ...record.climb, id, name, cloudId: null, cloudSyncedAt: null };
  await insertClimbRecord(transaction, { ...record, climb });
  return { ...record, climb };
}

function appendNameSuffix(name: string): string {
  const prefix = name.slice(0, MAX_NAME_LENGTH - NAME_SUFFIX.length);
  // `slice` can split a surrogate pair.
  return prefix.replace(/[\uD800-\uDBFF]$/, "").trimEnd() + NAME_SUFFIX;
}
