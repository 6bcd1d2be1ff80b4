import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { Notice } from "@/components/common/Notice";
import { Button } from "@/components/ui/Button";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";

import { CLOUD_FAILURES } from "../../cloudMessages";
import { useCloudController } from "../../hooks/useCloud";

export function RejectedKeyNotice(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const replacement = useMutation({
    mutationFn: useCloudController().startNewAccount,
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <Notice
      severity="error"
      title={CLOUD_FAILURES.unauthorized.title}
      message="The cloud doesn't know this code. Try again later, enter another one or get a new one."
    >
      <Button
        label="Get a new code"
        variant="destructive"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title="Replace your account code?"
          message="This phone forgets the old code. Your climbs stay here, and you can save them to the cloud again."
          confirmLabel="Replace"
          isDestructive
          isBusy={replacement.isPending}
          onConfirm={() => replacement.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}
