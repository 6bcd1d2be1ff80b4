import type { CloudClient } from "@/services/cloud/cloudClient";
import { CloudError } from "@/services/cloud/cloudError";

export function requireCloudClient(cloudClient: CloudClient | null): CloudClient {
  if (cloudClient === null) throw new CloudError("notConfigured");
  return cloudClient;
}
