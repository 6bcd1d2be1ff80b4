import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { DATE_PATTERNS, formatLocalDate } from "@/lib/formatDate";
import type { Share } from "@/services/cloud/cloudClient";
import { useServices } from "@/services/ServicesContext";

import { spellCode } from "../codeText";
import { useClipboardCopy } from "../hooks/useClipboardCopy";
import { formatShareCode, formatShareLink } from "../shareCode";

export function CopyableShareCode({ share }: { share: Share }): ReactNode {
  const { clock } = useServices();
  const copyText = useClipboardCopy();
  const expiryDate = formatLocalDate(
    Date.parse(share.expiresAt),
    clock.getUtcOffsetMin(),
    DATE_PATTERNS.fullDate,
  );

  return (
    <>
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
    </>
  );
}
