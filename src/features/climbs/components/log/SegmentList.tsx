import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { calculateDisplacement } from "@/features/tracking/figures/logEntries";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { Segment } from "@/features/tracking/types";
import { formatDuration } from "@/lib/formatDuration";
import { formatHeightChange, formatLength } from "@/lib/formatNumber";
import { STATE_LABELS } from "@/lib/labels";
import { colors } from "@/lib/theme";

import { formatTimeOfDay } from "../../climbDates";

/** Most segments last a minute or two, so whole minutes would hide their differences. */
function formatSegmentDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  const hasBothParts = minutes > 0 && minutes < 10 && seconds > 0;
  return hasBothParts ? `${minutes} min ${seconds} s` : formatDuration(durationMs);
}

interface SegmentListProps {
  timeline: ClimbTimeline;
  segments: readonly Segment[];
}

export function SegmentList({ timeline, segments }: SegmentListProps): ReactNode {
  const { units } = useSettings();
  return (
    <View role="list" aria-label="Segments" className="gap-2">
      {segments.map((segment, index) => {
        const { id, type, startT, endT } = segment;
        const { heightM, distanceM } = calculateDisplacement(
          segment,
          segments[index - 1],
          timeline.climb.slopeDeg,
        );
        return (
          <View key={id} accessible role="listitem" className="flex-row gap-2.5">
            <View className="w-[3px] rounded-full" style={{ backgroundColor: colors[type] }} />
            <View className="flex-1">
              <View className="flex-row items-baseline justify-between">
                <Text variant="captionStrong">{STATE_LABELS[type]}</Text>
                {type !== "rest" && (
                  <Text variant="detail">{formatLength(Math.abs(distanceM), units, 1)}</Text>
                )}
              </View>
              <Text variant="detail" color="muted">
                {formatTimeOfDay(timeline, startT)} · {formatSegmentDuration(endT - startT)} ·{" "}
                {formatHeightChange(heightM, units)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
