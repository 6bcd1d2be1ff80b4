import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { DATE_PATTERNS, formatLocalDate } from "@/lib/formatDate";
import { useServices } from "@/services/ServicesContext";

import { spellCode } from "../codeText";
import { useClipboardCopy } from "../hooks/useClipboardCopy";
import { useCloudController } from "../hooks/useCloud";
import { formatShareCode, formatShareLink } from "../shareCode";
import type { StoredShare } from "../types";
import { CloudFailureNotice } from "./CloudFailureNotice";

export function ShareCodePanel({ share }: { share: StoredShare }): ReactNode {
  const { clock } = useServices();
  const copyText = useClipboardCopy();
  const revocation = useMutation({
    mutationFn: useCloudController().revokeShare,
    meta: { showsOwnError: true },
  });
  const expiryDate = formatLocalDate(
    Date.parse(share.expiresAt),
    clock.getUtcOffsetMin(),
    DATE_PATTERNS.fullDate,
  );

  return (
    <Panel className="gap-2.5 pb-1">
      <View className="items-center">
        <View accessible role="group" aria-label={`Share code ${spellCode(share.code)}`}>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatShareCode(share.code)}
          </Text>
        </View>
        <Text variant="captionStrong">Works until {expiryDate}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Copy code"
          variant="secondary"
          size="medium"
          className="grow"
          onPress={() => copyText(formatShareCode(share.code), "Share code copied")}
        />
        <Button
          label="Copy link"
          variant="secondary"
          size="medium"
          className="grow"
          onPress={() => copyText(formatShareLink(share.code), "Link copied")}
        />
      </View>
      <Text variant="caption" className="text-center">
        It holds the climb as it was when you made the code. Later edits and the switches above
        don&apos;t change it.
      </Text>
      <CloudFailureNotice error={revocation.error} consequence="The code may still work." />
      <Button
        label="Stop sharing"
        variant="ghost"
        color="destructive"
        size="medium"
        className="-mt-1.5"
        isBusy={revocation.isPending}
        onPress={() => revocation.mutate(share)}
      />
    </Panel>
  );
}
