import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";

import { formatAccountKey } from "../accountKey";
import { AccountCode } from "./AccountCode";
import { useClipboardCopy } from "../hooks/useClipboardCopy";
import { useCloudController } from "../hooks/useCloud";

export function KeepCodeSheet({ accountKey }: { accountKey: string }): ReactNode {
  const copyText = useClipboardCopy();
  const acknowledgement = useMutation({ mutationFn: useCloudController().acknowledgeAccount });

  function copyCode(): void {
    copyText(formatAccountKey(accountKey), "Account code copied");
    acknowledgement.mutate();
  }

  // The sheet closes even if the write fails. It then opens again on the next visit.
  if (!acknowledgement.isIdle) return null;
  return (
    <Sheet
      title="Keep your account code"
      description="Your climb is in the cloud. If you lose or replace this phone, only this code gets it back."
      onClose={() => acknowledgement.mutate()}
      footer={<Button label="Copy code" icon="copy" onPress={copyCode} />}
    >
      <Panel>
        <AccountCode accountKey={accountKey} isRevealed />
      </Panel>
      <Text variant="caption">
        Put it in a password manager or write it down, and keep it private. You can see it again in
        Settings.
      </Text>
    </Sheet>
  );
}
