import type { ReactNode } from "react";

import { ClimbBadge } from "@/features/climbs/components/ClimbBadge";

import { SYNC_STATUS_STYLES } from "./syncStatusStyles";
import { useSyncStatus } from "../hooks/useCloud";

export function CloudBadge({ climbId }: { climbId: string }): ReactNode {
  const status = useSyncStatus(climbId);
  if (status === "localOnly") return null;
  return <ClimbBadge {...SYNC_STATUS_STYLES[status]} isLabelHidden={status === "synced"} />;
}
