import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { useLayoutSize } from "@/features/chart/hooks/useLayoutSize";
import { formatTimer } from "@/lib/formatDuration";

import type { Playback } from "../playback";
import { ScrubberTrack } from "./ScrubberTrack";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** Share of the climb that one accessibility action moves by. */
const STEP_FRACTION = 0.05;

export function Scrubber({ playback, endT }: { playback: Playback; endT: number }): ReactNode {
  const { t, isScrubbing, seekTo, setScrubbing } = playback;
  const [size, handleLayout] = useLayoutSize();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isScrubbing) progress.set(endT > 0 ? t / endT : 0);
  }, [progress, isScrubbing, t, endT]);

  return (
    <View
      accessible
      role="slider"
      aria-label="Replay position"
      aria-valuemin={0}
      aria-valuemax={Math.floor(endT / 1000)}
      aria-valuenow={Math.floor(t / 1000)}
      aria-valuetext={`${formatTimer(t)} of ${formatTimer(endT)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === "increment" ? 1 : -1;
        seekTo(t + direction * STEP_FRACTION * endT);
      }}
      className="h-14 justify-end"
      onLayout={handleLayout}
    >
      <View className="flex-row justify-between">
        <Text variant="detail">{formatTimer(t)}</Text>
        <Text variant="detail">{formatTimer(endT)}</Text>
      </View>
      {size && (
        <View className="absolute inset-0">
          <ScrubberTrack
            width={size.width}
            progress={progress}
            endT={endT}
            onSeek={seekTo}
            onScrubbingChange={setScrubbing}
          />
        </View>
      )}
    </View>
  );
}
