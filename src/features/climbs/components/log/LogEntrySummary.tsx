import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { LogEntry } from "@/features/tracking/timeline/timelineLog";
import { formatDuration } from "@/lib/formatDuration";
import { formatHeightChange, formatLength, formatLengthValue } from "@/lib/formatNumber";
import { PITCH_ROLE_LABELS } from "@/lib/labels";
import { LENGTH_UNITS } from "@/lib/units";

import { formatTimeOfDay } from "../../climbDates";
import { formatEntryTitle } from "../../logItems";
import { getStartHeight } from "../../pitchDiagram";

interface LogEntrySummaryProps {
  timeline: ClimbTimeline;
  entry: LogEntry;
  isExpanded: boolean;
}

export function LogEntrySummary({ timeline, entry, isExpanded }: LogEntrySummaryProps): ReactNode {
  const { units } = useSettings();
  const { grade, role, note } = entry.annotation ?? {};
  const gradeAndRole = [grade, role && PITCH_ROLE_LABELS[role]].filter(Boolean).join(" · ");
  // The height change of a rest is weather drift, so its row shows the height above the start.
  const height =
    entry.kind === "rest"
      ? `at ${formatLength(getStartHeight(entry), units)}`
      : formatHeightChange(entry.heightM, units);

  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-baseline gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="bodyStrong" color={entry.kind === "rest" ? "secondary" : "foreground"}>
            {formatEntryTitle(entry)}
          </Text>
          {gradeAndRole !== "" && (
            <Text variant="caption" numberOfLines={4} className="shrink">
              {gradeAndRole}
            </Text>
          )}
        </View>
        {entry.distanceM !== null && (
          <Text variant="cell">
            {formatLengthValue(entry.distanceM, units, 1)}
            <Text variant="caption"> {LENGTH_UNITS[units].symbol}</Text>
          </Text>
        )}
      </View>
      <Text variant="detail">
        {formatTimeOfDay(timeline, entry.startT)} · {formatDuration(entry.durationMs)} · {height}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" numberOfLines={isExpanded ? undefined : 1}>
          {note}
        </Text>
      )}
    </View>
  );
}
