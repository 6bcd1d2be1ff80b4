import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ClimbChartPanel } from "@/features/chart/components/ClimbChartPanel";
import { ClimbChartPlaceholder } from "@/features/chart/components/ClimbChartPlaceholder";
import { ClimbMap } from "@/features/map/components/ClimbMap";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { LogEntry } from "@/features/tracking/timeline/timelineLog";

import { useClimbRecord } from "../../hooks/useClimbQueries";
import { useProfile } from "../../hooks/useProfile";
import { useScrollIntoView } from "../../hooks/useScrollIntoView";
import { createLogItems, type LogFilter, type LogItem } from "../../logItems";
import type { ClimbOverview } from "../../types";
import { ClimbQueryFallback } from "../ClimbQueryFallback";
import { ClimbTitle } from "./ClimbTitle";
import { OverviewSection } from "./OverviewSection";
import { LogFilters } from "../log/LogFilters";
import { LogRow } from "../log/LogRow";
import { PitchDetailsSheet } from "../log/PitchDetailsSheet";

const SECTION_OPTIONS = [
  { value: "overview", label: "Overview" },
  { value: "log", label: "Log" },
  { value: "map", label: "Map" },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]["value"];

interface ClimbSectionsProps {
  overview: ClimbOverview;
  /** Shown at the top of the overview. */
  notice: ReactNode;
}

/**
 * One list scrolls all three sections, so the title scrolls with the log and the section control
 * keeps its focus. The log's rows are the list's items; everything else is its header.
 */
export function ClimbSections({ overview, notice }: ClimbSectionsProps): ReactNode {
  const recordQuery = useClimbRecord(overview.climb.id);
  const record = recordQuery.data;
  const timeline = useMemo(() => record && createClimbTimeline(record), [record]);
  const profile = useProfile(overview);

  const [section, setSection] = useState<Section>("overview");
  const [filter, setFilter] = useState<LogFilter>("all");
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [pitchToAnnotate, setPitchToAnnotate] = useState<LogEntry | null>(null);
  const logItems = useMemo(
    () => (timeline && section === "log" ? createLogItems(timeline.logEntries, filter) : []),
    [timeline, section, filter],
  );

  const listRef = useRef<FlashListRef<LogItem>>(null);
  const expandedIndex = logItems.findIndex(({ entry }) => entry.key === expandedKey);
  useScrollIntoView(listRef, expandedIndex);

  function changeFilter(nextFilter: LogFilter): void {
    setFilter(nextFilter);
    setExpandedKey(null);
  }

  function renderChart(): ReactNode {
    if (timeline) return <ClimbChartPanel timeline={timeline} />;
    if (recordQuery.isPending) return <ClimbChartPlaceholder profile={profile} />;
    return <ClimbQueryFallback query={recordQuery} />;
  }

  function renderSection(): ReactNode {
    if (section === "overview")
      return <OverviewSection overview={overview} notice={notice} chart={renderChart()} />;
    if (!timeline) return <ClimbQueryFallback query={recordQuery} />;
    if (section === "map") return <ClimbMap timeline={timeline} className="aspect-[0.9]" />;
    return <LogFilters filter={filter} hasMatches={logItems.length > 0} onChange={changeFilter} />;
  }

  return (
    <>
      <FlashList
        ref={listRef}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            <ClimbTitle overview={overview} />
            <SegmentedControl
              label="Section"
              options={SECTION_OPTIONS}
              value={section}
              onChange={setSection}
            />
            {renderSection()}
          </View>
        }
        data={logItems}
        keyExtractor={({ entry }) => entry.key}
        renderItem={({ item }) =>
          timeline ? (
            <LogRow
              {...item}
              timeline={timeline}
              isExpanded={item.entry.key === expandedKey}
              onExpand={setExpandedKey}
              onAnnotate={setPitchToAnnotate}
            />
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {record && pitchToAnnotate && (
        <PitchDetailsSheet
          record={record}
          pitch={pitchToAnnotate}
          onClose={() => setPitchToAnnotate(null)}
        />
      )}
    </>
  );
}
