import { memo, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Size } from "@/features/chart/chartLayout";
import { PositionMarker } from "@/features/chart/components/PositionMarker";
import { useLayoutSize } from "@/features/chart/hooks/useLayoutSize";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { calculateHorizontalDistance } from "@/features/tracking/geography";
import { formatLength } from "@/lib/formatNumber";
import type { UnitSystem } from "@/lib/units";
import type { TrackMapProps } from "@/services/map/trackMap";

import { createScaleBar, createTrackProjection, type ScaleBar } from "../trackProjection";
import { EndpointMarks, Grid, PassedTrack, WholeTrack } from "./TrackLayers";

/** Draws a track on a plain grid, with a scale bar and a north mark. It needs no map provider. */
export function TrackPlot({ track, marker }: TrackMapProps): ReactNode {
  const { units } = useSettings();
  const [size, handleLayout] = useLayoutSize();
  const distance = formatLength(calculateHorizontalDistance(track.start, track.end), units);
  return (
    <View
      accessible
      role="img"
      aria-label={`GPS track, ending ${distance} from its start`}
      className="absolute inset-0"
      onLayout={handleLayout}
    >
      {size && <TrackDrawing track={track} marker={marker} size={size} units={units} />}
    </View>
  );
}

function TrackDrawing({
  track,
  marker,
  size,
  units,
}: TrackMapProps & { size: Size; units: UnitSystem }): ReactNode {
  const projection = useMemo(() => createTrackProjection(track, size), [track, size]);
  const scaleBar = useMemo(
    () => createScaleBar(projection.pixelsPerMetre, units),
    [projection, units],
  );
  return (
    <>
      <Svg width={size.width} height={size.height}>
        <Grid size={size} spacing={scaleBar.width / 2} />
        <WholeTrack track={track} projection={projection} isDimmed={marker !== null} />
        {marker && <PassedTrack track={track} projection={projection} marker={marker} />}
        <EndpointMarks track={track} projection={projection} />
      </Svg>
      {marker && <PositionMarker point={projection.projectPoint(marker)} />}
      <NorthMark />
      <PlotLegend scaleBar={scaleBar} />
    </>
  );
}

const NorthMark = memo(function NorthMark(): ReactNode {
  return (
    <View className="absolute left-3.5 top-2.5 flex-row items-center gap-0.5">
      <Text variant="label">N</Text>
      <Icon name="arrow-up" size={12} />
    </View>
  );
});

const PlotLegend = memo(function PlotLegend({ scaleBar }: { scaleBar: ScaleBar }): ReactNode {
  return (
    <View className="absolute inset-x-3.5 bottom-2.5 flex-row items-end justify-between">
      <View className="flex-row items-center gap-1.5">
        <View className="size-2 rounded-full bg-foreground" />
        <Text variant="label">Start</Text>
        <View className="ml-1.5 size-2.5 rounded-sm border-2 border-foreground" />
        <Text variant="label">End</Text>
      </View>
      <View className="items-center">
        <Text variant="detail">{scaleBar.label}</Text>
        <View className="h-1 border-x border-b border-muted" style={{ width: scaleBar.width }} />
      </View>
    </View>
  );
});
