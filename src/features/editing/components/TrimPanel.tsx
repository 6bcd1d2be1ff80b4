import { useMemo, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { ClimbChart } from "@/features/chart/components/ClimbChart";
import { ZoomButtons } from "@/features/chart/components/ZoomButtons";
import { useChartZoom } from "@/features/chart/hooks/useChartZoom";
import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { formatTimer } from "@/lib/formatDuration";

import { getTrimSpan, removeTrim, trimClimb } from "../edits/climbEdits";
import { useChartHeight } from "../hooks/useChartHeight";
import type { SpanEdge } from "../timeRanges";
import type { SelectionProps } from "./props";
import { SpanHandles } from "./span/SpanHandles";
import { SpanSheet } from "./span/SpanSheet";

/** Charts the whole recording, in recorded time. Only the axes count from the trimmed start. */
export function TrimPanel({ editor, selection }: SelectionProps): ReactNode {
  const { record } = editor;
  const timeline = useMemo(() => createClimbTimeline(removeTrim(record)), [record]);
  const zoom = useChartZoom(timeline.endT);
  const chartHeight = useChartHeight();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A drag moves only the handles. It becomes one edit, and one Undo step, when it ends.
  const [draggedSpan, setDraggedSpan] = useState<TimeSpan | null>(null);

  const span = draggedSpan ?? getTrimSpan(record);
  const formatEdge = ({ startT, endT }: TimeSpan, edge: SpanEdge): string =>
    edge === "startT" ? `+${formatTimer(startT)}` : `−${formatTimer(timeline.endT - endT)}`;
  const spanProps = { span, formatEdge, ranges: { startT: zoom.domain, endT: zoom.domain } };
  const offsets = `Start ${formatEdge(span, "startT")} · End ${formatEdge(span, "endT")}`;

  function commitTrim(trimSpan: TimeSpan): void {
    setDraggedSpan(null);
    editor.applyEdit((current) => trimClimb(current, trimSpan));
  }

  return (
    <Panel className="pb-2 pt-1">
      <View className="-mr-2.5 flex-row items-center">
        <Pressable
          role="button"
          aria-label={`Trim, ${offsets}`}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-12 flex-1 justify-center gap-0.5 active:opacity-60"
        >
          <View className="flex-row items-center gap-0.5">
            <Text variant="label">Trim</Text>
            <Icon name="chevron-right" size={14} />
          </View>
          <Text variant="detail" color="foreground">
            {offsets}
          </Text>
        </Pressable>
        <ZoomButtons zoom={zoom} anchorT={selection.target.startT} />
      </View>
      <ClimbChart
        timeline={timeline}
        zoom={zoom}
        height={chartHeight}
        originT={editor.timeline.toRecordedTime(0)}
        highlightedSpan={selection.target}
        onSelectTime={editor.selectTime}
        renderOverlay={(layout) => (
          <SpanHandles
            {...spanProps}
            layout={layout}
            onChange={setDraggedSpan}
            onCommit={commitTrim}
          />
        )}
      />
      {isSheetOpen && (
        <SpanSheet
          {...spanProps}
          title="Trim"
          description="Trimmed time is hidden, not deleted."
          timeline={timeline}
          onSubmit={commitTrim}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}
