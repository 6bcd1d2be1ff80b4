import { useState, type ReactNode } from "react";

import { CheckboxRow } from "@/components/common/ChoiceRows";
import { Text } from "@/components/ui/Text";
import {
  DeleteClimbDialog,
  type DeleteClimbDialogProps,
} from "@/features/climbs/components/DeleteClimbDialog";

import { useActiveShares, useCloudController, useCloudState } from "../hooks/useCloud";
import { stopSyncingClimb } from "../sync/syncQueue";
import type { SyncState } from "../types";

function describeCloudCopy({ syncedEtag, isUploadPending }: SyncState): string {
  if (syncedEtag === null) return "It isn't synced yet, so there may be no copy to keep.";
  if (isUploadPending) return "The cloud copy doesn't have your latest edits yet.";
  return "If you keep it, you can download it again in Settings.";
}

/** Adds the question about the cloud copy, and revokes the climb's share codes. */
export function CloudDeleteClimbDialog({
  climb,
  onDeleted,
  onCancel,
}: Pick<DeleteClimbDialogProps, "climb" | "onDeleted" | "onCancel">): ReactNode {
  const controller = useCloudController();
  const syncState = useCloudState(({ syncStates }) => syncStates.get(climb.id));
  const shares = useActiveShares(climb.id);
  const [deletesCloudCopy, setDeletesCloudCopy] = useState(false);

  function handleDeleted(): void {
    void controller.syncClimbs();
    onDeleted();
  }

  return (
    <DeleteClimbDialog
      climb={climb}
      beforeDelete={(transaction) =>
        stopSyncingClimb(transaction, climb.id, deletesCloudCopy ? "cloud" : "phone")
      }
      onDeleted={handleDeleted}
      onCancel={onCancel}
    >
      {shares.length > 0 && (
        <Text variant="caption">Its share code stops working at the next sync.</Text>
      )}
      {syncState && (
        <CheckboxRow
          label="Also delete the cloud copy"
          description={describeCloudCopy(syncState)}
          isChecked={deletesCloudCopy}
          onChange={setDeletesCloudCopy}
        />
      )}
    </DeleteClimbDialog>
  );
}
