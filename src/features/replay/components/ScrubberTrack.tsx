import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const THUMB_SIZE = 24;

interface ScrubberTrackProps {
  width: number;
  /** From 0 to 1. */
  progress: SharedValue<number>;
  endT: number;
  onSeek: (t: number) => void;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

/** The thumb follows the finger on the UI thread, however long the figures take to render. */
export const ScrubberTrack = memo(function ScrubberTrack({
  width,
  progress,
  endT,
  onSeek,
  onScrubbingChange,
}: ScrubberTrackProps): ReactNode {
  const travelWidth = width - THUMB_SIZE;

  const moveThumb = (x: number): void => {
    "worklet";
    const fraction = clamp((x - THUMB_SIZE / 2) / travelWidth, 0, 1);
    progress.set(fraction);
    scheduleOnRN(onSeek, fraction * endT);
  };

  const gesture = usePanGesture({
    testID: "scrubber-drag",
    minDistance: 0,
    onBegin: (event) => {
      scheduleOnRN(onScrubbingChange, true);
      moveThumb(event.x);
    },
    onUpdate: (event) => moveThumb(event.x),
    onFinalize: () => scheduleOnRN(onScrubbingChange, false),
  });

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * travelWidth - THUMB_SIZE / 2 }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * travelWidth }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View className="flex-1 pt-2.5">
        <View className="justify-center" style={{ height: THUMB_SIZE }}>
          <View className="h-1.5 overflow-hidden rounded-full bg-control">
            <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
              <View className="flex-1 bg-accent" />
            </Animated.View>
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]}>
            <View className="flex-1 rounded-full bg-foreground" />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  thumb: { position: "absolute", width: THUMB_SIZE, height: THUMB_SIZE },
});
