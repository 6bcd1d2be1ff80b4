import type { ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "@/components/common/Figure";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { ClimbSummary } from "@/features/tracking/timeline/summarizeClimb";
import { formatDuration } from "@/lib/formatDuration";
import { formatLengthValue, formatNumber } from "@/lib/formatNumber";
import { LENGTH_UNITS } from "@/lib/units";

export function HeadlineFigures({ summary }: { summary: ClimbSummary }): ReactNode {
  const { units } = useSettings();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      <Figure
        label="Height"
        value={formatLengthValue(summary.heightM, units)}
        unit={LENGTH_UNITS[units].symbol}
      />
      <Figure label="Duration" value={formatDuration(summary.durationMs)} />
      <Figure label="Pitches" value={formatNumber(summary.pitchCount)} />
      <Figure label="Rappels" value={formatNumber(summary.rappelCount)} />
    </View>
  );
}
