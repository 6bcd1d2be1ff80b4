import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";

import { formatAccountKey } from "../accountKey";
import { AccountCode } from "./AccountCode";
import { useClipboardCopy } from "../hooks/useClipboardCopy";
import { useCloudController, useCloudState } from "../hooks/useCloud";

/** Renders nothing once the user has seen it. */
export function KeepCodeSheet(): ReactNode {
  const copyText = useClipboardCopy();
  const account = useCloudState((state) => state.account);
  const acknowledgement = useMutation({ mutationFn: useCloudController().acknowledgeAccount });

  // The sheet closes even if the write fails. It then opens again on the next visit.
  if (account === null || account.isAcknowledged || !acknowledgement.isIdle) return null;
  const accountKey = account.key;

  function copyCode(): void {
    copyText(formatAccountKey(accountKey), "Account code copied");
    acknowledgement.mutate();
  }

  return (
    <Sheet
      title="Keep your account code"
      description="If you lose or replace this phone, only this code gets your cloud climbs back."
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
