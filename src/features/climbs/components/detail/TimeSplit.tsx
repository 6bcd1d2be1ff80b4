import type { ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "@/components/common/Figure";
import type { ClimbSummary } from "@/features/tracking/timeline/summarizeClimb";
import { SEGMENT_TYPES } from "@/features/tracking/types";
import { formatDuration } from "@/lib/formatDuration";
import { STATE_LABELS } from "@/lib/labels";
import { colors } from "@/lib/theme";

/** The time spent in each state, as a stacked bar and as figures. */
export function TimeSplit({ summary }: { summary: ClimbSummary }): ReactNode {
  const timesMs = {
    climb: summary.climbTimeMs,
    rappel: summary.rappelTimeMs,
    rest: summary.restTimeMs,
  };
  return (
    <View className="gap-3">
      <View aria-hidden className="flex-row gap-[3px]">
        {SEGMENT_TYPES.filter((type) => timesMs[type] > 0).map((type) => (
          <View
            key={type}
            className="h-1.5 min-w-1.5 rounded-full"
            style={{ flex: timesMs[type], backgroundColor: colors[type] }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-3">
        {SEGMENT_TYPES.map((type) => (
          <Figure
            key={type}
            label={STATE_LABELS[type]}
            value={formatDuration(timesMs[type])}
            className="min-w-[30%] grow"
          />
        ))}
      </View>
    </View>
  );
}
