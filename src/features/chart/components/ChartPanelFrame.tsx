import type { ReactNode } from "react";
import { View } from "react-native";

import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { ColorName } from "@/lib/theme";
import { LENGTH_UNITS } from "@/lib/units";

import { StateLegend } from "./StateLegend";

export const PANEL_CHART_HEIGHT = 180;

interface ChartPanelFrameProps {
  /** Defaults to the name and the unit of the height axis. */
  title?: string;
  titleColor?: ColorName;
  zoomButtons?: ReactNode;
  readout: ReactNode;
  toggles?: ReactNode;
  children: ReactNode;
}

/** The layout that the chart panel shares with its placeholder, so that loading shifts nothing. */
export function ChartPanelFrame({
  title,
  titleColor,
  zoomButtons,
  readout,
  toggles,
  children,
}: ChartPanelFrameProps): ReactNode {
  const { units } = useSettings();
  return (
    <Panel className="pb-1.5 pt-0">
      <View className="-mr-3 min-h-12 flex-row items-center">
        <Text variant="captionStrong" color={titleColor} className="flex-1">
          {title ?? `Height (${LENGTH_UNITS[units].symbol})`}
        </Text>
        {zoomButtons}
      </View>
      <View className="-mt-1.5 min-h-6 flex-row flex-wrap gap-x-3">{readout}</View>
      {children}
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="min-h-12 flex-row gap-1.5">{toggles}</View>
        <StateLegend />
      </View>
    </Panel>
  );
}
