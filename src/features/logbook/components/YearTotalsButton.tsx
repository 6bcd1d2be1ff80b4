import { useMemo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Figure } from "@/components/common/Figure";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { useCurrentDate } from "@/features/climbs/hooks/useCurrentDate";
import type { ClimbOverview } from "@/features/climbs/types";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { formatLengthValue, formatNumber } from "@/lib/formatNumber";
import { LENGTH_UNITS } from "@/lib/units";

import { calculateYearTotals } from "../yearTotals";

interface YearTotalsButtonProps {
  overviews: readonly ClimbOverview[];
  onPress: () => void;
}

export function YearTotalsButton({ overviews, onPress }: YearTotalsButtonProps): ReactNode {
  const { units } = useSettings();
  const { year } = useCurrentDate();
  const { ascentHeightM, pitchCount, rappelCount } = useMemo(
    () => calculateYearTotals(overviews, year),
    [overviews, year],
  );

  return (
    <Pressable
      role="button"
      accessibilityHint="Opens your logbook"
      onPress={onPress}
      className="active:opacity-70"
    >
      <Panel className="flex-row items-center gap-4 py-3 pr-2.5">
        <View className="flex-1 flex-row flex-wrap justify-between gap-2">
          <Figure
            label="This year"
            value={formatLengthValue(ascentHeightM, units)}
            unit={LENGTH_UNITS[units].symbol}
          />
          <Figure label="Pitches" value={formatNumber(pitchCount)} />
          <Figure label="Rappels" value={formatNumber(rappelCount)} />
        </View>
        <Icon name="chevron-right" size={18} />
      </Panel>
    </Pressable>
  );
}
