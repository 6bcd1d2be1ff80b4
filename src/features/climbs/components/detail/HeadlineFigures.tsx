import type { ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "@/components/common/Figure";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { ClimbSummary } from "@/features/tracking/timeline/summarizeClimb";
import { formatDuration } from "@/lib/formatDuration";
import { formatLengthValue, formatNumber } from "@/lib/formatNumber";
import { LENGTH_UNITS } from "@/lib/units";

/** The figures wrap in pairs where one row is too narrow. */
export function HeadlineFigures({ summary }: { summary: ClimbSummary }): ReactNode {
  const { units } = useSettings();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      <View className="grow flex-row gap-3">
        <Figure
          label="Height"
          value={formatLengthValue(summary.heightM, units)}
          unit={LENGTH_UNITS[units].symbol}
          className="grow"
        />
        <Figure label="Duration" value={formatDuration(summary.durationMs)} className="grow" />
      </View>
      <View className="grow flex-row gap-3">
        <Figure label="Pitches" value={formatNumber(summary.pitchCount)} className="grow" />
        <Figure label="Rappels" value={formatNumber(summary.rappelCount)} className="grow" />
      </View>
    </View>
  );
}
