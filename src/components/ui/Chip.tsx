import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

import { Text } from "./Text";

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** `checkbox` for an independent toggle, `radio` for one choice of a group. */
  role: "checkbox" | "radio";
  onPress: () => void;
}

export function Chip({ label, isSelected, role, onPress }: ChipProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 min-w-12 justify-center active:opacity-70"
    >
      <View
        className={mergeClassNames(
          "min-h-9 items-center justify-center rounded-full border px-3.5",
          isSelected ? "border-accent/60 bg-accent/15" : "border-border bg-panel",
        )}
      >
        <Text variant="captionStrong" color={isSelected ? "accent" : "secondary"} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
