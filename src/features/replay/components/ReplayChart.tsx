import type { ReactNode } from "react";
import { View } from "react-native";

import { Panel } from "@/components/ui/Panel";
import { ClimbChart } from "@/features/chart/components/ClimbChart";
import { StateLegend } from "@/features/chart/components/StateLegend";
import { ZoomButtons } from "@/features/chart/components/ZoomButtons";
import { useChartZoom } from "@/features/chart/hooks/useChartZoom";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import type { Playback } from "../playback";

const CHART_HEIGHT = 132;

interface ReplayChartProps {
  timeline: ClimbTimeline;
  playback: Playback;
}

export function ReplayChart({ timeline, playback }: ReplayChartProps): ReactNode {
  const zoom = useChartZoom(timeline.endT);
  return (
    <Panel className="pb-2 pt-0">
      <View className="-mb-1.5 -mr-3 flex-row items-center justify-between">
        <StateLegend />
        <ZoomButtons zoom={zoom} anchorT={playback.t} />
      </View>
      <ClimbChart
        timeline={timeline}
        zoom={zoom}
        height={CHART_HEIGHT}
        cursorT={playback.t}
        isFutureDimmed
        onSelectTime={playback.seekTo}
      />
    </Panel>
  );
}
