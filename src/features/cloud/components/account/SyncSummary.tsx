import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { formatCount } from "@/lib/formatNumber";
import { hasCloudErrorCode } from "@/services/cloud/cloudError";

import { RejectedKeyNotice } from "./RejectedKeyNotice";
import { selectSyncCounts } from "../../cloudState";
import { useCloudState } from "../../hooks/useCloud";
import { CloudFailureNotice } from "../CloudFailureNotice";
import { SyncNowButton } from "../SyncNowButton";
import { SYNC_STATUS_STYLES } from "../syncStatusStyles";

export function SyncSummary(): ReactNode {
  const { syncedCount, pendingCount } = useCloudState(useShallow(selectSyncCounts));
  const isSyncing = useCloudState((state) => state.isSyncing);
  const error = useCloudState(
    ({ syncError, itemErrors }) => [...itemErrors.values()][0] ?? syncError,
  );
  return (
    <>
      <RowGroup title="On this phone">
        <Row icon="cloud" label="Synced" value={formatCount(syncedCount, "climb")} />
        {pendingCount > 0 && (
          <Row
            {...SYNC_STATUS_STYLES[isSyncing ? "syncing" : "notSynced"]}
            value={formatCount(pendingCount, "change")}
          />
        )}
      </RowGroup>
      {hasCloudErrorCode(error, "unauthorized") ? (
        <RejectedKeyNotice />
      ) : (
        <CloudFailureNotice error={error} />
      )}
      <SyncNowButton />
    </>
  );
}
