import type { ReactNode } from "react";

import { Notice } from "@/components/common/Notice";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";

import { useRecordingStop } from "../../hooks/useRecordingStop";

export function StopDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { mutate: stopRecording, isPending, isError } = useRecordingStop();
  return (
    <ConfirmationDialog
      title="Stop recording?"
      message="This saves the climb and ends rope warnings."
      confirmLabel={isError ? "Try again" : "Stop and save"}
      isBusy={isPending}
      onConfirm={() => stopRecording()}
      onCancel={onCancel}
    >
      {isError && (
        <Notice
          severity="error"
          title="The climb wasn't saved"
          message="It is paused and nothing is lost. Free some storage without closing Halfrope, then try again."
        />
      )}
    </ConfirmationDialog>
  );
}
