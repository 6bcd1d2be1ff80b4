import { useState, type ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import { SUBPLOT_HEIGHT } from "../chartGeometry";
import { describeMoment } from "../chartText";
import { useChartZoom } from "../hooks/useChartZoom";
import { SERIES_LABELS, SERIES_NAMES, type SeriesName } from "../secondarySeries";
import { ChartPanelFrame, PANEL_CHART_HEIGHT } from "./ChartPanelFrame";
import { ClimbChart } from "./ClimbChart";
import { ZoomButtons } from "./ZoomButtons";

const TITLE_COLORS = { climb: "climb", rappel: "rappel", rest: "secondary" } as const;

/** The chart with its readout, zoom buttons, series toggles and legend. */
export function ClimbChartPanel({ timeline }: { timeline: ClimbTimeline }): ReactNode {
  const { units } = useSettings();
  const zoom = useChartZoom(timeline.endT);
  const [selectedT, setSelectedT] = useState<number | null>(null);
  const [seriesNames, setSeriesNames] = useState<readonly SeriesName[]>([]);
  // A trim can end the climb before the selected time.
  const cursorT = selectedT !== null && selectedT <= timeline.endT ? selectedT : null;
  const moment = cursorT === null ? null : describeMoment(timeline, cursorT, units);

  function toggleSeries(toggledName: SeriesName): void {
    setSeriesNames(
      SERIES_NAMES.filter((name) => seriesNames.includes(name) !== (name === toggledName)),
    );
  }

  return (
    <ChartPanelFrame
      title={moment?.title}
      titleColor={TITLE_COLORS[moment?.type ?? "rest"]}
      zoomButtons={<ZoomButtons zoom={zoom} anchorT={cursorT} />}
      readout={
        moment?.values.map((value, index) => (
          <Text key={index} variant="detail" color="foreground">
            {value}
          </Text>
        )) ?? <Text variant="caption">Tap or drag for details, pinch to zoom</Text>
      }
      toggles={SERIES_NAMES.map((name) => (
        <Chip
          key={name}
          role="checkbox"
          label={SERIES_LABELS[name]}
          isSelected={seriesNames.includes(name)}
          onPress={() => toggleSeries(name)}
        />
      ))}
    >
      <ClimbChart
        timeline={timeline}
        zoom={zoom}
        height={PANEL_CHART_HEIGHT + seriesNames.length * SUBPLOT_HEIGHT}
        seriesNames={seriesNames}
        cursorT={cursorT}
        onSelectTime={setSelectedT}
      />
    </ChartPanelFrame>
  );
}
