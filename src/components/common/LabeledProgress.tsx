import type { ReactNode } from "react";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";

interface LabeledProgressProps {
  label: string;
  fraction: number;
}

export function LabeledProgress({ label, fraction }: LabeledProgressProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3" aria-hidden>
        <Text variant="captionStrong" className="shrink">
          {label}
        </Text>
        <Text variant="detail">{Math.round(fraction * 100)}%</Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
