import type { ReactNode } from "react";
import { View } from "react-native";

import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { formatLocalDate } from "@/lib/formatDate";
import { formatLength } from "@/lib/formatNumber";

/** The longest bar leaves the rest of its row for the value. */
const MAX_BAR_WIDTH_PERCENT = 66;

function formatMonth(monthIndex: number, pattern: string): string {
  return formatLocalDate(Date.UTC(2000, monthIndex), 0, pattern);
}

interface MonthlyHeightChartProps {
  heightsM: readonly number[];
  /** Trailing empty months after this one are omitted. */
  lastMonthIndex: number;
}

/** The bars are horizontal, so that each month's exact height fits on a small phone. */
export function MonthlyHeightChart({
  heightsM,
  lastMonthIndex,
}: MonthlyHeightChartProps): ReactNode {
  const { units } = useSettings();
  const maxHeightM = Math.max(...heightsM);
  const lastClimbedIndex = heightsM.findLastIndex((heightM) => heightM > 0);
  const monthCount = Math.max(lastMonthIndex, lastClimbedIndex) + 1;
  return (
    <Panel className="gap-0.5">
      <Text role="heading" variant="label" className="mb-1.5">
        Height by month
      </Text>
      {heightsM.slice(0, monthCount).map((heightM, monthIndex) => (
        <View
          key={monthIndex}
          accessible
          role="group"
          aria-label={`${formatMonth(monthIndex, "MMMM")}: ${formatLength(heightM, units)}`}
          className="flex-row items-center gap-2"
        >
          <Text variant="detail" color={heightM > 0 ? "secondary" : "muted"}>
            {formatMonth(monthIndex, "MMM")}
          </Text>
          {heightM > 0 ? (
            <>
              <View
                className="h-3 min-w-1 shrink rounded-[3px] bg-climb"
                style={{ width: `${(heightM / maxHeightM) * MAX_BAR_WIDTH_PERCENT}%` }}
              />
              <Text variant="detail" color="foreground" className="shrink-0">
                {formatLength(heightM, units)}
              </Text>
            </>
          ) : (
            <View className="h-px flex-1 bg-border" />
          )}
        </View>
      ))}
    </Panel>
  );
}
