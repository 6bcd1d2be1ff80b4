import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/lib/formatNumber";
import { convertLength, LENGTH_UNITS, type UnitSystem } from "@/lib/units";

interface RoundedHeightProps {
  displayValue: number;
  unit: string;
}

const RoundedHeight = memo(function RoundedHeight({
  displayValue,
  unit,
}: RoundedHeightProps): ReactNode {
  const label = displayValue < 0 ? "Below start" : "Above start";
  const digits = formatNumber(Math.abs(displayValue));
  return (
    <View accessible role="group" aria-label={`${label}: ${digits} ${unit}`}>
      <Text variant="label">{label}</Text>
      <View className="flex-row items-baseline gap-1.5">
        <Text variant="display">{digits}</Text>
        <Text variant="title" color="muted" className="font-sans-semibold">
          {unit}
        </Text>
      </View>
    </View>
  );
});

export function HeightFigure({
  heightM,
  units,
}: {
  heightM: number;
  units: UnitSystem;
}): ReactNode {
  // `|| 0` replaces -0, which `memo` would treat as a change from 0.
  const displayValue = Math.round(convertLength(heightM, units)) || 0;
  return <RoundedHeight displayValue={displayValue} unit={LENGTH_UNITS[units].symbol} />;
}
