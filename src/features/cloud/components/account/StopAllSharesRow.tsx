import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { toast } from "sonner-native";

import { ButtonRow } from "@/components/common/Row";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";

import { useCloudController } from "../../hooks/useCloud";
import { CloudFailureNotice } from "../CloudFailureNotice";

export function StopAllSharesRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useMutation({
    mutationFn: useCloudController().revokeAllShares,
    meta: { showsOwnError: true },
    onSuccess() {
      setIsConfirming(false);
      toast.success("Your share codes no longer work");
    },
  });

  function openDialog(): void {
    revocation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ButtonRow
        icon="slash"
        label="Stop all share codes"
        description="Also those made on another phone"
        onPress={openDialog}
      />
      {isConfirming && (
        <ConfirmationDialog
          title="Stop all share codes?"
          message="Your codes and links stop working. Partners keep the climbs that they have already imported."
          confirmLabel="Stop sharing"
          isDestructive
          isBusy={revocation.isPending}
          onConfirm={() => revocation.mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          <CloudFailureNotice error={revocation.error} consequence="The codes may still work." />
        </ConfirmationDialog>
      )}
    </>
  );
}
