import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "@/components/common/Figure";
import type { ClimbFigures } from "@/features/tracking/figures/climbFigures";
import { formatHoursAndMinutes, formatTimer } from "@/lib/formatDuration";
import { formatLengthValue, formatNumber, formatSpeedValue } from "@/lib/formatNumber";
import { LENGTH_UNITS, SPEED_UNITS, type UnitSystem } from "@/lib/units";

const HOUR_MS = 3_600_000;

const MemoizedFigure = memo(Figure);

interface FigureRowProps {
  figures: ClimbFigures;
  units: UnitSystem;
}

/** Elapsed time, the distance of the latest pitch or rappel, average speed and calories. */
export function FigureRow({ figures, units }: FigureRowProps): ReactNode {
  const { elapsedMs, pitchNo, rappelNo, latestRunKind, latestRunDistanceM } = figures;
  const hasRunEnded = latestRunKind !== null && pitchNo === null && rappelNo === null;
  return (
    <View className="flex-row flex-wrap gap-y-2 px-0.5">
      <MemoizedFigure
        label="Elapsed"
        value={elapsedMs < HOUR_MS ? formatTimer(elapsedMs) : formatHoursAndMinutes(elapsedMs)}
        className="min-w-[25%] pr-3"
      />
      <MemoizedFigure
        label={`${hasRunEnded ? "Last" : "This"} ${latestRunKind ?? "pitch"}`}
        value={formatLengthValue(latestRunDistanceM, units)}
        unit={LENGTH_UNITS[units].symbol}
        className="min-w-[32%] pr-2"
      />
      <MemoizedFigure
        label={SPEED_UNITS[units].symbol}
        value={formatSpeedValue(figures.averageSpeedMps, units)}
        className="min-w-[20%] pr-2"
      />
      <MemoizedFigure
        label="kcal"
        value={formatNumber(figures.caloriesKcal)}
        className="grow items-end"
      />
    </View>
  );
}
