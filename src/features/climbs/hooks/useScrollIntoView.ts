import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";

/**
 * Scrolls the shortest distance that shows the row at `index`, or its top if it is taller than the
 * list. An `index` of -1 does nothing.
 */
export function useScrollIntoView<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  index: number,
): void {
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (index === -1) return;
    // The list applies a row's new height after this render.
    const frameId = requestAnimationFrame(() => {
      const list = listRef.current;
      const layout = list?.getLayout(index);
      if (!list || !layout) return;
      const topAlignedOffset = list.getFirstItemOffset() + layout.y;
      const bottomAlignedOffset = topAlignedOffset + layout.height - list.getWindowSize().height;
      const offset = Math.min(
        topAlignedOffset,
        Math.max(bottomAlignedOffset, list.getAbsoluteLastScrollOffset()),
      );
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, index, isMotionReduced]);
}
