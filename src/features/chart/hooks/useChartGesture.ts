import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from "react-native-gesture-handler";

import { getTimeAtFraction } from "../visibleSpan";
import type { ChartZoom } from "./useChartZoom";

const DRAG_THRESHOLD = 8;
const LONG_PRESS_DURATION_MS = 300;

/**
 * A tap or a drag selects a time, and a pinch zooms. Once zoomed, a drag pans, and a drag after a
 * long press selects. `width` is the width of the view that detects the gesture. Each callback
 * sets React state, so none of them runs on the UI thread.
 */
export function useChartGesture(
  width: number,
  { visibleSpan, isZoomed, zoomBy, panBy }: ChartZoom,
  onSelectTime?: (t: number) => void,
): ComposedGesture {
  const selectTime = ({ x }: { x: number }): void => {
    onSelectTime?.(getTimeAtFraction(visibleSpan, x / width));
  };
  const panChart = ({ changeX }: { changeX: number }): void => panBy(-changeX / width);

  const pinch = usePinchGesture({
    runOnJS: true,
    disableReanimated: true,
    testID: "chart-pinch",
    onUpdate: ({ scaleChange, focalX }) => zoomBy(scaleChange, focalX / width),
  });
  const twoFingerDrag = usePanGesture({
    runOnJS: true,
    disableReanimated: true,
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
  return useCompetingGestures(twoFingerGesture, drag, longPressDrag, tap);
}
