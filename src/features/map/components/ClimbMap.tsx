import { useMemo, type ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { mergeClassNames } from "@/lib/classNames";
import { useServices } from "@/services/ServicesContext";

import { createTrack, locateMarker } from "../track";

interface ClimbMapProps {
  timeline: ClimbTimeline;
  /** Marks the position at this time. */
  markerT?: number;
  /** Sets the height of the panel. */
  className: string;
}

export function ClimbMap({ timeline, markerT, className }: ClimbMapProps): ReactNode {
  const { TrackMap } = useServices();
  const track = useMemo(() => createTrack(timeline), [timeline]);

  if (!track) {
    return (
      <Panel className={mergeClassNames("items-center justify-center gap-1", className)}>
        <Icon name="map" size={24} />
        <Text variant="bodyStrong">No track</Text>
        <Text variant="caption" className="text-center">
          This climb has no GPS positions.
        </Text>
      </Panel>
    );
  }
  const marker = markerT === undefined ? null : locateMarker(track, timeline, markerT);
  return (
    <Panel className={mergeClassNames("overflow-hidden p-0", className)}>
      <TrackMap track={track} marker={marker} />
    </Panel>
  );
}
