import { millisecondsInHour } from "date-fns/constants";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "@/components/common/Figure";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { formatLengthValue, formatNumber } from "@/lib/formatNumber";
import { LENGTH_UNITS } from "@/lib/units";

import type { YearTotals } from "../yearTotals";

export function YearFigures({ totals }: { totals: YearTotals }): ReactNode {
  const { units } = useSettings();
  const unit = LENGTH_UNITS[units].symbol;
  const figures = [
    { label: "Climbed", value: formatLengthValue(totals.ascentHeightM, units), unit },
    { label: "Rappelled", value: formatLengthValue(totals.descentHeightM, units), unit },
    { label: "Time", value: formatNumber(totals.durationMs / millisecondsInHour, 1), unit: "h" },
    { label: "Pitches", value: formatNumber(totals.pitchCount) },
    { label: "Rappels", value: formatNumber(totals.rappelCount) },
    { label: "Climbs", value: formatNumber(totals.climbCount) },
  ];
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} className="w-[33%]" />
      ))}
    </View>
  );
}
