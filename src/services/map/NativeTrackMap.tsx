import Constants from "expo-constants";
import { memo, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline, type LatLng, type Region } from "react-native-maps";

import { wrapLongitude, type Coordinates } from "@/features/tracking/geography";
import { clampValue } from "@/lib/clampValue";
import { colors } from "@/lib/theme";

import type { Track, TrackMapProps } from "./trackMap";

/** About 110 m of latitude. Satellite imagery has no more detail below that. */
const MIN_REGION_SPAN_DEG = 0.001;
const MAX_REGION_SPAN_DEG = 90;
const REGION_PADDING_FACTOR = 1.4;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

/** On Android, react-native-maps crashes in a build that has no Google Maps key. */
export function isNativeMapAvailable(): boolean {
  return Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

export function NativeTrackMap({ track, marker }: TrackMapProps): ReactNode {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={calculateRegion(track)}
      mapType="hybrid"
      userInterfaceStyle="dark"
      showsScale
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      <TrackOverlays track={track} />
      {marker && (
        <Marker title="Climber" coordinate={toLatLng(marker)} anchor={CENTRE_ANCHOR} zIndex={3}>
          <View className="size-5 rounded-full border-2 border-foreground bg-accent" />
        </Marker>
      )}
    </MapView>
  );
}

const TrackOverlays = memo(function TrackOverlays({ track }: { track: Track }): ReactNode {
  return (
    <>
      {track.runs.map(({ type, points }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(toLatLng)}
          strokeColor={colors[type]}
          strokeWidth={4}
          // A geodesic takes the short way across the antimeridian.
          geodesic
        />
      ))}
      <Marker title="End" coordinate={toLatLng(track.end)} anchor={CENTRE_ANCHOR} zIndex={1}>
        <View className="size-4 rounded-sm border-2 border-foreground bg-panel" />
      </Marker>
      <Marker title="Start" coordinate={toLatLng(track.start)} anchor={CENTRE_ANCHOR} zIndex={2}>
        <View className="size-3.5 rounded-full border-2 border-panel bg-foreground" />
      </Marker>
    </>
  );
});

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

function calculateRegion({ centre, latSpanDeg, lonSpanDeg }: Track): Region {
  const padSpan = (spanDeg: number): number =>
    clampValue(spanDeg * REGION_PADDING_FACTOR, MIN_REGION_SPAN_DEG, MAX_REGION_SPAN_DEG);
  return {
    ...toLatLng(centre),
    latitudeDelta: padSpan(latSpanDeg),
    longitudeDelta: padSpan(lonSpanDeg),
  };
}
