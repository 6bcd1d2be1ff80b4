import type { ReactNode } from "react";

import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";

interface UnsavedChangesDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function UnsavedChangesDialog({
  onDiscard,
  onCancel,
}: UnsavedChangesDialogProps): ReactNode {
  return (
    <ConfirmationDialog
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
