import type { ReactNode } from "react";
import { toast } from "sonner-native";

import { Notice } from "@/components/common/Notice";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { ClimbRecord } from "@/features/tracking/types";

import { useCopySave } from "../hooks/useCopySave";

interface SharedClimbNoticeProps {
  /** Undefined while it loads. */
  record: ClimbRecord | undefined;
  onCopySaved: (climbId: string) => void;
}

export function SharedClimbNotice({ record, onCopySaved }: SharedClimbNoticeProps): ReactNode {
  const copySave = useCopySave();

  function handleSuccess(climbId: string): void {
    toast.success("This copy is yours", { description: "Its calories use your body weight." });
    onCopySaved(climbId);
  }

  return (
    <Notice
      icon="users"
      title="Shared with you"
      message="It's read-only. Save a copy to edit it and count it in your logbook."
    >
      {copySave.isPending && (
        <ProgressBar label="Saving a copy" fraction={copySave.progressFraction} />
      )}
      <Button
        label="Save a copy"
        icon="copy"
        variant="secondary"
        size="medium"
        disabled={!record}
        isBusy={copySave.isPending}
        onPress={() => record && copySave.mutate(record, { onSuccess: handleSuccess })}
      />
    </Notice>
  );
}
