import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/IconButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";

import { PLAYBACK_RATES, type Playback, type ReplayProps } from "../playback";
import { Scrubber } from "./Scrubber";

const RATE_OPTIONS = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

export function PlaybackControls({ timeline: { endT }, store }: ReplayProps): ReactNode {
  const playback = useStore(store);
  const { t, ...buttonProps } = playback;
  return (
    <View className="-mt-2 gap-2">
      <Scrubber playback={playback} endT={endT} />
      <PlaybackButtons {...buttonProps} isAtStart={t === 0} isAtEnd={t === endT} />
    </View>
  );
}

const PlaybackButtons = memo(function PlaybackButtons({
  isAtStart,
  isAtEnd,
  isPlaying,
  rate,
  play,
  pause,
  setRate,
  skipToPrevious,
  skipToNext,
}: Omit<Playback, "t"> & { isAtStart: boolean; isAtEnd: boolean }): ReactNode {
  return (
    <View className="-ml-4 -mr-0.5 flex-row items-center">
      <IconButton
        icon="skip-back"
        label="Previous pitch"
        disabled={isAtStart}
        onPress={skipToPrevious}
      />
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        label={isPlaying ? "Pause" : "Play"}
        color="inverse"
        className="size-14 bg-accent"
        disabled={isAtStart && isAtEnd}
        onPress={isPlaying ? pause : play}
      />
      <IconButton icon="skip-forward" label="Next pitch" disabled={isAtEnd} onPress={skipToNext} />
      <SegmentedControl
        label="Replay speed"
        options={RATE_OPTIONS}
        value={rate}
        onChange={setRate}
        className="flex-1"
      />
    </View>
  );
});
