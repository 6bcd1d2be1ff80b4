import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { formatCount } from "@/lib/formatNumber";
import { hasCloudErrorCode } from "@/services/cloud/cloudError";

import { RejectedKeyNotice } from "./RejectedKeyNotice";
import { SaveAllButton } from "./SaveAllButton";
import { selectSyncCounts } from "../../cloudState";
import { useCloudState } from "../../hooks/useCloud";
import { useLocalOnlyClimbIds } from "../../hooks/useLocalOnlyClimbIds";
import { CloudFailureNotice } from "../CloudFailureNotice";
import { SyncNowButton } from "../SyncNowButton";
import { SYNC_STATUS_STYLES } from "../syncStatusStyles";

export function SyncSummary(): ReactNode {
  const { syncedCount, pendingCount } = useCloudState(useShallow(selectSyncCounts));
  const localOnlyCount = useLocalOnlyClimbIds().length;
  const isSyncing = useCloudState((state) => state.isSyncing);
  const error = useCloudState(
    ({ syncError, itemErrors }) => [...itemErrors.values()][0] ?? syncError,
  );
  return (
    <>
      <RowGroup
        title="Your climbs"
        caption="A new phone gets only the synced climbs, not your settings. To take a partner's climb along, save a copy of it first."
      >
        <Row icon="cloud" label="Synced" value={formatCount(syncedCount, "climb")} />
        {pendingCount > 0 && (
          <Row
            {...SYNC_STATUS_STYLES[isSyncing ? "syncing" : "notSynced"]}
            value={formatCount(pendingCount, "change")}
          />
        )}
        {localOnlyCount > 0 && (
          <Row
            icon="smartphone"
            label="Only on this phone"
            value={formatCount(localOnlyCount, "climb")}
          />
        )}
      </RowGroup>
      {hasCloudErrorCode(error, "unauthorized") ? (
        <RejectedKeyNotice />
      ) : (
        <CloudFailureNotice error={error} />
      )}
      <SaveAllButton />
      <SyncNowButton />
    </>
  );
}
