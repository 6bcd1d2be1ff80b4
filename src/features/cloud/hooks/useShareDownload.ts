import { useServices } from "@/services/ServicesContext";

import { requireCloudClient } from "../requireCloudClient";

/** The returned function resolves to a share's gzipped package, or rejects with a `CloudError`. */
export function useShareDownload(): (code: string) => Promise<Uint8Array> {
  const { cloudClient } = useServices();
  return async (code) => requireCloudClient(cloudClient).downloadShare(code);
}
