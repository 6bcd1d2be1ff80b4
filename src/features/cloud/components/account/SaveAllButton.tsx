import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { formatCount } from "@/lib/formatNumber";

import { useCloudController } from "../../hooks/useCloud";
import { useLocalOnlyClimbIds } from "../../hooks/useLocalOnlyClimbIds";

/** Renders nothing unless a climb is local only. */
export function SaveAllButton(): ReactNode {
  const climbIds = useLocalOnlyClimbIds();
  const [isConfirming, setIsConfirming] = useState(false);
  const save = useMutation({
    mutationFn: useCloudController().saveClimbs,
    onSuccess: () => setIsConfirming(false),
  });
  if (climbIds.length === 0) return null;
  return (
    <>
      <Button
        label="Save all to cloud"
        icon="upload-cloud"
        variant="secondary"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={`Save ${formatCount(climbIds.length, "climb")} to the cloud?`}
          message="A cloud copy holds the whole climb, with its GPS track, your notes and your body weight."
          confirmLabel="Save"
          isBusy={save.isPending}
          onConfirm={() => save.mutate(climbIds)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
