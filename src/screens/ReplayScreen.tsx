import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { StateBadge } from "@/components/common/StateBadge";
import { Text } from "@/components/ui/Text";
import { ClimbRecordGate } from "@/features/climbs/components/ClimbRecordGate";
import { FigureRow } from "@/features/recording/components/figures/FigureRow";
import { HeightFigure } from "@/features/recording/components/figures/HeightFigure";
import { formatProgressCaption } from "@/features/recording/components/figures/progressCaption";
import { TotalsTable } from "@/features/recording/components/figures/TotalsTable";
import { PlaybackControls } from "@/features/replay/components/PlaybackControls";
import { ReplayChart } from "@/features/replay/components/ReplayChart";
import { ReplayMap } from "@/features/replay/components/ReplayMap";
import { usePlaybackStore } from "@/features/replay/hooks/usePlaybackStore";
import type { ReplayProps } from "@/features/replay/playback";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { ClimbRecord } from "@/features/tracking/types";
import type { StackScreenProps } from "@/navigation/types";

export function ReplayScreen({ route }: StackScreenProps<"Replay">): ReactNode {
  return (
    <ClimbRecordGate climbId={route.params.climbId} header={<StackHeader title="Replay" />}>
      {(record) => <ClimbReplay record={record} />}
    </ClimbRecordGate>
  );
}

function ClimbReplay({ record }: { record: ClimbRecord }): ReactNode {
  const timeline = useMemo(() => createClimbTimeline(record), [record]);
  const replayProps = { timeline, store: usePlaybackStore(timeline) };
  return (
    <Screen
      header={<StackHeader title={record.climb.name} />}
      footer={<PlaybackControls {...replayProps} />}
    >
      <ReplayFigures {...replayProps}>
        <ReplayChart {...replayProps} />
        <ReplayMap {...replayProps} />
      </ReplayFigures>
    </Screen>
  );
}

/** Live's figures at the playback time, with `children` above the table of totals. */
function ReplayFigures({ timeline, store, children }: PropsWithChildren<ReplayProps>): ReactNode {
  const { units } = useSettings();
  const figures = timeline.getFiguresAt(useStore(store, (playback) => playback.t));
  const totalPitchCount = timeline.getTotalsAt(timeline.endT).pitch.count;
  return (
    <>
      <View>
        {/* The badge reaches down beside the height's label, and stays clear of its digits. */}
        <View className="-mb-3 flex-row justify-between gap-2">
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
            {formatProgressCaption(figures, totalPitchCount)}
          </Text>
          <StateBadge
            state={figures.state}
            durationMs={figures.state === "idle" ? undefined : figures.stateDurationMs}
          />
        </View>
        <HeightFigure heightM={figures.heightM} units={units} />
      </View>
      <FigureRow figures={figures} units={units} />
      {children}
      <TotalsTable figures={figures} units={units} />
    </>
  );
}
