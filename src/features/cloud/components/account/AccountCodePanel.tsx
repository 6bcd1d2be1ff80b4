import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { RowGroup } from "@/components/common/RowGroup";
import { Button } from "@/components/ui/Button";

import { formatAccountKey } from "../../accountKey";
import { useClipboardCopy } from "../../hooks/useClipboardCopy";
import { AccountCode } from "../AccountCode";

export function AccountCodePanel({ accountKey }: { accountKey: string }): ReactNode {
  const copyText = useClipboardCopy();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <RowGroup
      title="Your account code"
      caption="Enter it on a new phone to get your cloud climbs back. Anyone who has it can open and delete them, and a lost code can't be recovered."
    >
      <View className="gap-3 py-3.5">
        <AccountCode accountKey={accountKey} isRevealed={isRevealed} />
        <View className="flex-row gap-2">
          <Button
            label={isRevealed ? "Hide" : "Reveal"}
            icon={isRevealed ? "eye-off" : "eye"}
            variant="secondary"
            size="medium"
            className="flex-1"
            onPress={() => setIsRevealed(!isRevealed)}
          />
          <Button
            label="Copy"
            icon="copy"
            size="medium"
            className="flex-1"
            onPress={() => copyText(formatAccountKey(accountKey), "Account code copied")}
          />
        </View>
      </View>
    </RowGroup>
  );
}
