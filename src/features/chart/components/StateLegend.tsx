import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { SEGMENT_TYPES, type SegmentType } from "@/features/tracking/types";
import { colors } from "@/lib/theme";

const LEGEND_LABELS: Record<SegmentType, string> = { climb: "Up", rappel: "Down", rest: "Rest" };

export const StateLegend = memo(function StateLegend(): ReactNode {
  return (
    <View aria-hidden className="shrink flex-row flex-wrap gap-x-2.5 py-1">
      {SEGMENT_TYPES.map((type) => (
        <View key={type} className="flex-row items-center gap-1">
          <View className="size-2 rounded-full" style={{ backgroundColor: colors[type] }} />
          <Text variant="caption" color="secondary">
            {LEGEND_LABELS[type]}
          </Text>
        </View>
      ))}
    </View>
  );
});
