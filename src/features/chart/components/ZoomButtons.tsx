import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";

import type { ChartZoom } from "../hooks/useChartZoom";
import { stepZoom } from "../zoomSteps";

interface ZoomButtonsProps {
  zoom: ChartZoom;
  /** The time that keeps its position. Defaults to the centre of the chart. */
  anchorT?: number | null;
}

export function ZoomButtons({ zoom, anchorT = null }: ZoomButtonsProps): ReactNode {
  return (
    <View className="flex-row">
      {zoom.isZoomed && (
        <>
          <IconButton
            icon="maximize"
            label="Reset zoom"
            color="secondary"
            onPress={zoom.resetZoom}
          />
          <IconButton
            icon="zoom-out"
            label="Zoom out"
            color="secondary"
            onPress={() => stepZoom(zoom, "out", anchorT)}
          />
        </>
      )}
      <IconButton
        icon="zoom-in"
        label="Zoom in"
        color="secondary"
        disabled={!zoom.canZoomIn}
        onPress={() => stepZoom(zoom, "in", anchorT)}
      />
    </View>
  );
}
