import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Panel } from "@/components/ui/Panel";
import { ClimbChart } from "@/features/chart/components/ClimbChart";
import { StateLegend } from "@/features/chart/components/StateLegend";
import { ZoomButtons } from "@/features/chart/components/ZoomButtons";
import { useChartZoom } from "@/features/chart/hooks/useChartZoom";

import type { ReplayProps } from "../playback";

const CHART_HEIGHT = 132;

export function ReplayChart({ timeline, store }: ReplayProps): ReactNode {
  const { t, seekTo } = useStore(store);
  const zoom = useChartZoom(timeline.endT);
  return (
    <Panel className="pb-2 pt-0">
      <View className="-mb-1.5 -mr-3 flex-row items-center justify-between">
        <StateLegend />
        <ZoomButtons zoom={zoom} anchorT={t} />
      </View>
      <ClimbChart
        timeline={timeline}
        zoom={zoom}
        height={CHART_HEIGHT}
        cursorT={t}
        isFutureDimmed
        onSelectTime={seekTo}
      />
    </Panel>
  );
}
