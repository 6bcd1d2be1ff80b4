import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "../chartLayout";

/** Returns the size of the view that receives the handler. It is null before the first layout. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A view on a hidden screen reports an empty layout.
    const isVisible = width > 0 && height > 0;
    if (isVisible && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
