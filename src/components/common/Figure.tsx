import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/lib/classNames";
import { MISSING_VALUE } from "@/lib/formatNumber";

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  className?: string;
}

/** A labelled number. Its accessible name is `label: value unit`. */
export function Figure({ label, value, unit = "", className }: FigureProps): ReactNode {
  const visibleUnit = value === MISSING_VALUE ? "" : unit;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${visibleUnit}`.trim()}
      className={mergeClassNames("gap-1", className)}
    >
      <Text variant="label">{label}</Text>
      {/* A monospaced space is too wide at this size, so the words are spaced by the gap. */}
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        {value.split(" ").map((word, index) => (
          <Text key={index} variant="figure">
            {word}
          </Text>
        ))}
        {visibleUnit !== "" && (
          <Text variant="detail" color="muted">
            {visibleUnit}
          </Text>
        )}
      </View>
    </View>
  );
}
