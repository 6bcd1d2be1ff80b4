import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import type { ChartLayout } from "@/features/chart/chartLayout";
import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { clampValue } from "@/lib/clampValue";
import { mergeClassNames } from "@/lib/classNames";

import { EDGE_LABELS } from "../../editLabels";
import { getEdgeRange, shiftTime, type AdjustableSpan, type SpanEdge } from "../../timeRanges";

const TOUCH_WIDTH = 48;
const TOUCH_HEIGHT = 64;
const DRAG_THRESHOLD = 2;
/** An accessibility action moves the edge by this fraction of the visible time. */
const ACTION_STEP_FRACTION = 0.02;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface EdgeHandleProps extends AdjustableSpan {
  edge: SpanEdge;
  layout: ChartLayout;
  onCommit: (span: TimeSpan) => void;
}

export function EdgeHandle({
  edge,
  span,
  ranges,
  layout,
  formatEdge,
  onChange,
  onCommit,
}: EdgeHandleProps): ReactNode {
  const { plot, toX, toTime, visibleSpan } = layout;
  const [isPressed, setIsPressed] = useState(false);
  const dragOrigin = useRef({ t: 0, absoluteX: 0 });
  const range = getEdgeRange({ span, ranges }, edge);

  function moveEdge(fromT: number, offsetX: number): TimeSpan {
    const t = shiftTime(fromT, toTime(offsetX) - toTime(0), range);
    return {
      ...span,
      [edge]: clampValue(t, Math.ceil(visibleSpan.startT), Math.floor(visibleSpan.endT)),
    };
  }

  // The gesture's `translationX` omits the movement before activation, so it would lag the finger.
  function dragEdge(absoluteX: number): TimeSpan {
    return moveEdge(dragOrigin.current.t, absoluteX - dragOrigin.current.absoluteX);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: ({ absoluteX }) => {
      dragOrigin.current = { t: span[edge], absoluteX };
      setIsPressed(true);
    },
    onUpdate: ({ absoluteX }) => onChange(dragEdge(absoluteX)),
    onDeactivate: ({ absoluteX }) => onCommit(dragEdge(absoluteX)),
    onFinalize: () => setIsPressed(false),
  });

  // In a narrow span each touch area moves outward, so that the two never cover each other.
  const overlap = Math.max(0, TOUCH_WIDTH - (toX(span.endT) - toX(span.startT))) / 2;
  const shiftX = edge === "startT" ? -overlap : overlap;
  const touchArea = {
    left: toX(span[edge]) - TOUCH_WIDTH / 2 + shiftX,
    top: plot.top + (plot.height - TOUCH_HEIGHT) / 2,
    width: TOUCH_WIDTH,
    height: TOUCH_HEIGHT,
  };

  return (
    <View className="absolute" style={touchArea}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={`${EDGE_LABELS[edge]} handle`}
          aria-valuemin={range.startT}
          aria-valuemax={range.endT}
          aria-valuenow={span[edge]}
          aria-valuetext={formatEdge(span, edge)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === "increment" ? 1 : -1;
            onCommit(moveEdge(span[edge], direction * ACTION_STEP_FRACTION * plot.width));
          }}
          className="size-full items-center justify-center"
        >
          <View
            className={mergeClassNames(
              "h-11 w-3 items-center justify-center rounded-full",
              isPressed ? "bg-accent" : "bg-foreground",
            )}
            style={{ left: -shiftX }}
          >
            <View className="h-4 w-0.5 rounded-full bg-background" />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
