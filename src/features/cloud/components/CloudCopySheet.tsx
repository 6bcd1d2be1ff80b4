import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { ButtonRow, Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { Sheet } from "@/components/ui/Sheet";
import { DATE_PATTERNS, formatLocalDate } from "@/lib/formatDate";
import { useServices } from "@/services/ServicesContext";

import { UploadFailureNotice } from "./ClimbSyncNotices";
import { SyncNowButton } from "./SyncNowButton";
import { SYNC_STATUS_STYLES } from "./syncStatusStyles";
import { useCloudController, useCloudState, useSyncStatus } from "../hooks/useCloud";

const SYNC_TIME_PATTERN = `'Last synced' ${DATE_PATTERNS.fullDate}, ${DATE_PATTERNS.time}`;

interface CloudCopySheetProps {
  climbId: string;
  onClose: () => void;
}

export function CloudCopySheet({ climbId, onClose }: CloudCopySheetProps): ReactNode {
  const { clock } = useServices();
  const status = useSyncStatus(climbId);
  const syncedAt = useCloudState(({ syncStates }) => syncStates.get(climbId)?.syncedAt);
  const removal = useMutation({ mutationFn: useCloudController().removeCloudCopy });
  const [isConfirming, setIsConfirming] = useState(false);
  const removalLabel = syncedAt ? "Remove from the cloud" : "Stop saving to the cloud";

  if (isConfirming) {
    return (
      <ConfirmationDialog
        title={`${removalLabel}?`}
        message="The climb stays on this phone. Any share code for it stops working."
        confirmLabel={syncedAt ? "Remove" : "Stop saving"}
        isDestructive
        isBusy={removal.isPending}
        onConfirm={() => removal.mutate(climbId, { onSuccess: onClose })}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }

  const description = syncedAt
    ? formatLocalDate(Date.parse(syncedAt), clock.getUtcOffsetMin(), SYNC_TIME_PATTERN)
    : "Only on this phone";
  return (
    <Sheet
      title="Cloud copy"
      description="Halfrope syncs this climb after each edit, and each time you open the app."
      onClose={onClose}
      footer={<SyncNowButton />}
    >
      <UploadFailureNotice climbId={climbId} />
      <RowGroup>
        <Row
          {...SYNC_STATUS_STYLES[status === "localOnly" ? "notSynced" : status]}
          description={description}
        />
        <ButtonRow
          icon="trash-2"
          label={removalLabel}
          color="destructive"
          disabled={status === "localOnly"}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
