import type { ReactNode } from "react";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import type { Transaction } from "@/db/database";
import type { Climb } from "@/features/tracking/types";

import { useClimbDeletion } from "../hooks/useClimbDeletion";

export interface DeleteClimbDialogProps {
  climb: Climb;
  onDeleted: () => void;
  onCancel: () => void;
  /** Runs in the transaction of the deletion. */
  beforeDelete?: (transaction: Transaction) => Promise<void>;
  /** Further choices, shown above the buttons. */
  children?: ReactNode;
}

export function DeleteClimbDialog({
  climb,
  onDeleted,
  beforeDelete,
  ...dialogProps
}: DeleteClimbDialogProps): ReactNode {
  const deletion = useClimbDeletion(beforeDelete);
  return (
    <ConfirmationDialog
      title="Delete this climb?"
      message={`“${climb.name.replace(/\s+/g, " ")}” will be removed from this phone. You can't undo this.`}
      confirmLabel="Delete"
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(climb.id, { onSuccess: onDeleted })}
      {...dialogProps}
    />
  );
}
