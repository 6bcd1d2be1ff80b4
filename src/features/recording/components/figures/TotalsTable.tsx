import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import type { ClimbFigures } from "@/features/tracking/figures/climbFigures";
import type { RemainingEstimate } from "@/features/tracking/figures/estimates";
import type { SegmentType } from "@/features/tracking/types";
import { formatHoursAndMinutes } from "@/lib/formatDuration";
import { formatCount, formatLengthValue, formatNumber, MISSING_VALUE } from "@/lib/formatNumber";
import { colors } from "@/lib/theme";
import { LENGTH_UNITS, type UnitSystem } from "@/lib/units";

const COUNT_NOUNS: Record<SegmentType, [singular: string, plural: string]> = {
  climb: ["pitch", "pitches"],
  rappel: ["rappel", "rappels"],
  rest: ["rest", "rests"],
};

const COLUMN_CLASSES = {
  label: "flex-[6]",
  count: "flex-[3.6] text-right",
  distance: "flex-[7.4] text-right",
  time: "flex-[4.6] text-right",
};

const SINGLE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

const HEADER_ROW = (
  <View aria-hidden className="flex-row">
    <View className={COLUMN_CLASSES.label} />
    {(["count", "distance", "time"] as const).map((column) => (
      <Text key={column} variant="label" className={COLUMN_CLASSES[column]} {...SINGLE_LINE}>
        {column}
      </Text>
    ))}
  </View>
);

interface TableRowProps {
  label: string;
  type: SegmentType;
  isEstimate?: boolean;
  count: number | null;
  distance: string;
  units: UnitSystem;
  time: string;
}

const TableRow = memo(function TableRow(props: TableRowProps): ReactNode {
  const { label, type, isEstimate = false, count, distance, units, time } = props;
  const unit = distance === MISSING_VALUE ? "" : ` ${LENGTH_UNITS[units].symbol}`;
  const countText = count === null ? MISSING_VALUE : formatCount(count, ...COUNT_NOUNS[type]);
  const knownValues = [countText, distance + unit, time].filter((text) => text !== MISSING_VALUE);
  const color = isEstimate ? "secondary" : "foreground";
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${knownValues.join(", ") || "unknown"}`}
      className="flex-row items-center"
    >
      <View className={`${COLUMN_CLASSES.label} flex-row items-center gap-2`}>
        <View
          className="size-2 rounded-full border-[1.5px]"
          style={{
            borderColor: colors[type],
            backgroundColor: isEstimate ? undefined : colors[type],
          }}
        />
        <Text variant="bodyStrong" color={color} className="shrink" {...SINGLE_LINE}>
          {label}
        </Text>
      </View>
      <Text variant="cell" color={color} className={COLUMN_CLASSES.count} {...SINGLE_LINE}>
        {formatNumber(count)}
      </Text>
      <Text variant="cell" color={color} className={COLUMN_CLASSES.distance} {...SINGLE_LINE}>
        {distance}
        <Text variant="caption">{unit}</Text>
      </Text>
      <Text variant="cell" color={color} className={COLUMN_CLASSES.time} {...SINGLE_LINE}>
        {time}
      </Text>
    </View>
  );
});

interface TotalsTableProps {
  figures: ClimbFigures;
  units: UnitSystem;
}

/** Each row takes formatted text, so it renders again only when a visible digit changes. */
export function TotalsTable({ figures, units }: TotalsTableProps): ReactNode {
  function formatEstimate({
    count,
    distanceM,
    timeMs,
  }: RemainingEstimate): Omit<TableRowProps, "label" | "type"> {
    const distance = formatLengthValue(distanceM, units);
    return { isEstimate: true, count, distance, units, time: formatHoursAndMinutes(timeMs) };
  }

  return (
    <Panel className="gap-1 py-2.5">
      {HEADER_ROW}
      <TableRow
        label="Up"
        type="climb"
        count={figures.pitchCount}
        distance={formatLengthValue(figures.ascentDistanceM, units, 1)}
        units={units}
        time={formatHoursAndMinutes(figures.climbTimeMs)}
      />
      <TableRow
        label="Down"
        type="rappel"
        count={figures.rappelCount}
        distance={formatLengthValue(figures.descentDistanceM, units, 1)}
        units={units}
        time={formatHoursAndMinutes(figures.rappelTimeMs)}
      />
      <TableRow
        label="Rest"
        type="rest"
        count={figures.restCount}
        distance={MISSING_VALUE}
        units={units}
        time={formatHoursAndMinutes(figures.restTimeMs)}
      />
      <View className="my-1 border-t border-border" />
      <TableRow label="To top" type="climb" {...formatEstimate(figures.toTop)} />
      <TableRow label="To base" type="rappel" {...formatEstimate(figures.toBase)} />
    </Panel>
  );
}
