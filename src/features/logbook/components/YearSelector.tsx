import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";

interface YearSelectorProps {
  /** In ascending order. */
  years: readonly number[];
  year: number;
  onChange: (year: number) => void;
}

export function YearSelector({ years, year, onChange }: YearSelectorProps): ReactNode {
  const previousYear = years.findLast((other) => other < year) ?? year;
  const nextYear = years.find((other) => other > year) ?? year;
  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" aria-live="polite" variant="title" className="flex-1">
        {year}
      </Text>
      <IconButton
        icon="chevron-left"
        label="Previous year"
        className="border border-border bg-panel"
        disabled={previousYear === year}
        onPress={() => onChange(previousYear)}
      />
      <IconButton
        icon="chevron-right"
        label="Next year"
        className="border border-border bg-panel"
        disabled={nextYear === year}
        onPress={() => onChange(nextYear)}
      />
    </View>
  );
}
