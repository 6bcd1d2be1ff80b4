import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { colors } from "@/lib/theme";

export function LoadingIndicator({ label }: { label: string }): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 py-10">
      <ActivityIndicator size="large" color={colors.accent} aria-label={label} />
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
    </View>
  );
}
