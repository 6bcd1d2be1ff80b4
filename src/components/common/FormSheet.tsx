import { useState, type ReactNode } from "react";

import { Sheet, type SheetProps } from "@/components/ui/Sheet";

import { UnsavedChangesDialog } from "./UnsavedChangesDialog";

interface FormSheetProps extends SheetProps {
  isDirty: boolean;
}

/** A sheet that asks before it closes with unsaved input. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose} />
      {isConfirming && (
        <UnsavedChangesDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}
