import type { IconName } from "@/components/ui/Icon";
import type { ColorName } from "@/lib/theme";

import type { ClimbSyncStatus } from "../cloudState";

export const SYNC_STATUS_STYLES: Record<
  ClimbSyncStatus,
  { icon: IconName; label: string; color: ColorName }
> = {
  localOnly: { icon: "upload-cloud", label: "Save to cloud", color: "secondary" },
  syncing: { icon: "refresh-cw", label: "Syncing", color: "secondary" },
  notSynced: { icon: "cloud-off", label: "Not synced", color: "warning" },
  synced: { icon: "cloud", label: "Synced", color: "success" },
};
