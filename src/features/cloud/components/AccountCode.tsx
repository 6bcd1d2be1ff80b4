import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

import { formatAccountKey, maskAccountKey } from "../accountKey";
import { spellCode } from "../codeText";

interface AccountCodeProps {
  accountKey: string;
  isRevealed: boolean;
}

export function AccountCode({ accountKey, isRevealed }: AccountCodeProps): ReactNode {
  const text = isRevealed ? accountKey : maskAccountKey(accountKey);
  const lines = [text.slice(0, text.length / 2), text.slice(text.length / 2)];
  const label = isRevealed
    ? `Account code ${spellCode(accountKey)}`
    : `Hidden account code ending in ${spellCode(accountKey.slice(-4))}`;
  return (
    <View accessible role="group" aria-label={label} className="gap-1 py-1">
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="figure"
          className="text-center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatAccountKey(line)}
        </Text>
      ))}
    </View>
  );
}
