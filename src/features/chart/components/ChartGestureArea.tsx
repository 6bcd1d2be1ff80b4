import { memo, type ReactNode } from "react";
import { View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";

import type { ChartZoom } from "../hooks/useChartZoom";
import { getTimeAtFraction } from "../visibleSpan";

const DRAG_THRESHOLD = 8;
const LONG_PRESS_DURATION_MS = 300;

interface ChartGestureAreaProps {
  width: number;
  zoom: ChartZoom;
  onSelectTime?: (t: number) => void;
}

/**
 * A tap or a drag selects a time, and a pinch zooms. Once zoomed, a drag pans, and a drag after a
 * long press selects. Each callback sets React state, so none of them runs on the UI thread.
 */
export const ChartGestureArea = memo(function ChartGestureArea({
  width,
  zoom: { visibleSpan, isZoomed, zoomBy, panBy },
  onSelectTime,
}: ChartGestureAreaProps): ReactNode {
  const selectTime = ({ x }: { x: number }): void => {
    onSelectTime?.(getTimeAtFraction(visibleSpan, x / width));
  };
  const panChart = ({ changeX }: { changeX: number }): void => panBy(-changeX / width);

  const pinch = usePinchGesture({
    runOnJS: true,
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX }) => zoomBy(scaleChange, focalX / width),
  });
  const twoFingerDrag = usePanGesture({
    runOnJS: true,
    disableReanimated: true,
    testID: "chart-two-finger-drag",
    minPointers: 2,
    averageTouches: true,
    onUpdate: panChart,
  });
  const drag = usePanGesture({
    runOnJS: true,
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    // Leaves a vertical drag to the surrounding scroll view.
    failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
    testID: "chart-drag",
    maxPointers: 1,
    onUpdate: isZoomed ? panChart : selectTime,
  });
  const longPressDrag = usePanGesture({
    runOnJS: true,
    disableReanimated: true,
    testID: "chart-long-press-drag",
    maxPointers: 1,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: selectTime,
    onUpdate: selectTime,
  });
  const tap = useTapGesture({
    runOnJS: true,
    disableReanimated: true,
    testID: "chart-tap",
    maxDistance: DRAG_THRESHOLD,
    onActivate: selectTime,
  });

  const twoFingerGesture = useSimultaneousGestures(pinch, twoFingerDrag);
  const gesture = useCompetingGestures(twoFingerGesture, drag, longPressDrag, tap);
  return (
    <GestureDetector gesture={gesture}>
      {/* Gesture Handler 3.3 resets the `touchAction` prop whenever it configures a gesture. */}
      <View className="flex-1 ![touch-action:pan-y]" />
    </GestureDetector>
  );
});
