import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { ProfilePoint } from "@/features/tracking/types";

import { ChartPanelFrame, PANEL_CHART_HEIGHT } from "./ChartPanelFrame";
import { HeightProfile } from "./HeightProfile";

/** Shows the stored profile where the chart will appear, while the samples load. */
export function ClimbChartPlaceholder({
  profile,
}: {
  profile: readonly ProfilePoint[];
}): ReactNode {
  return (
    <ChartPanelFrame readout={<Text variant="caption">Loading the chart…</Text>}>
      <View className="pb-5 pl-6 pr-1.5 pt-1.5" style={{ height: PANEL_CHART_HEIGHT }}>
        <HeightProfile points={profile} hasFill className="flex-1" />
      </View>
    </ChartPanelFrame>
  );
}
