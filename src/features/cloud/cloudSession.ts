import { requireCloudClient } from "./requireCloudClient";
import type { CloudAccount, CloudDependencies, CloudSession } from "./types";

/** Registration is idempotent, so repeating it replaces a stored flag that could be wrong. */
export async function openSession(
  dependencies: CloudDependencies,
  { key, isGenerated }: CloudAccount,
): Promise<CloudSession> {
  const cloudClient = requireCloudClient(dependencies.cloudClient);
  if (isGenerated) await cloudClient.registerAccount(key);
  return { ...dependencies, cloudClient, key };
}
