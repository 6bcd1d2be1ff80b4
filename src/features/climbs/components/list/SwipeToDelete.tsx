import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

const SWIPE_THRESHOLD_PX = 72;

function renderDeleteHint(): ReactNode {
  return (
    <View aria-hidden className="w-28 items-center justify-center gap-1 bg-destructive">
      <Icon name="trash-2" color="inverse" />
      <Text variant="captionStrong" color="inverse">
        Delete
      </Text>
    </View>
  );
}

interface SwipeToDeleteProps {
  onSwipe: () => void;
  /** Renders an opaque row, which must ignore presses while `isSwiping` is true. */
  children: (isSwiping: boolean) => ReactNode;
}

/** The row closes again on release, so a recycled list cell is never left open. */
export function SwipeToDelete({ onSwipe, children }: SwipeToDeleteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={SWIPE_THRESHOLD_PX}
      overshootRight={false}
      renderRightActions={renderDeleteHint}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onSwipe();
      }}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}
