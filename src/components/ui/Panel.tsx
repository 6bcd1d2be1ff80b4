import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

export function Panel({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClassNames("rounded-panel border border-border bg-panel p-3.5", className)}
      {...props}
    />
  );
}
