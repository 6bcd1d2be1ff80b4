import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { LogEntry } from "@/features/tracking/timeline/timelineLog";
import { mergeClassNames } from "@/lib/classNames";

import { LogEntryChart } from "./LogEntryChart";
import { LogEntrySummary } from "./LogEntrySummary";
import { PitchLineGraphic } from "./PitchLineGraphic";
import { SegmentList } from "./SegmentList";
import type { LogItem } from "../../logItems";

const MIN_ROW_HEIGHT = 54;
/** In the diagram, the row of the longest pitch is taller by this much. */
const MAX_EXTRA_HEIGHT = 28;

const KIND_STYLES = {
  pitch: { icon: "arrow-up", color: "climb", className: "bg-climb/15" },
  rappel: { icon: "arrow-down", color: "rappel", className: "bg-rappel/15" },
  rest: { icon: "minus", color: "muted", className: "bg-rest/15" },
} as const;

function KindIcon({ kind }: Pick<LogEntry, "kind">): ReactNode {
  const { icon, color, className } = KIND_STYLES[kind];
  return (
    <View
      className={mergeClassNames(
        "mt-3.5 size-8 items-center justify-center rounded-full",
        className,
      )}
    >
      <Icon name={icon} size={16} color={color} />
    </View>
  );
}

interface LogRowProps extends LogItem {
  timeline: ClimbTimeline;
  isExpanded: boolean;
  /** Receives the key of the entry to expand, or null to collapse it. */
  onExpand: (entryKey: string | null) => void;
  onAnnotate: (entry: LogEntry) => void;
}

export const LogRow = memo(function LogRow({
  timeline,
  entry,
  line,
  isExpanded,
  onExpand,
  onAnnotate,
}: LogRowProps): ReactNode {
  return (
    <View className="flex-row gap-3 px-4">
      {line ? (
        <PitchLineGraphic line={line} isDashed={entry.annotation?.role === "followed"} />
      ) : (
        <KindIcon kind={entry.kind} />
      )}
      <View className="flex-1 border-b border-border">
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : entry.key)}
          className="flex-row items-center gap-2 py-2.5 active:opacity-60"
          style={{
            minHeight: MIN_ROW_HEIGHT + Math.round(MAX_EXTRA_HEIGHT * (line?.lengthRatio ?? 0)),
          }}
        >
          <LogEntrySummary timeline={timeline} entry={entry} isExpanded={isExpanded} />
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
        </Pressable>
        {isExpanded && (
          <View className="gap-3 pb-3">
            <LogEntryChart timeline={timeline} span={entry} />
            {entry.kind === "pitch" && !timeline.climb.sharedFrom && (
              <Button
                label={entry.annotation ? "Edit grade and note" : "Add grade and note"}
                icon="edit-3"
                variant="outline"
                size="medium"
                onPress={() => onAnnotate(entry)}
              />
            )}
            <SegmentList timeline={timeline} segments={entry.segments} />
          </View>
        )}
      </View>
    </View>
  );
});
