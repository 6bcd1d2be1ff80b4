import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

interface TabHeaderProps {
  title: string;
  /** A short label above the title. */
  overline?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, overline, trailing }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center justify-between gap-3 px-4 py-2">
      <View className="shrink">
        {overline !== undefined && <Text variant="label">{overline}</Text>}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
