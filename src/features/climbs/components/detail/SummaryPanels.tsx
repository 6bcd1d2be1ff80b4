import type { ComponentProps, ReactNode } from "react";

import { Figure } from "@/components/common/Figure";
import { Panel } from "@/components/ui/Panel";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { formatLengthValue, formatNumber, formatSpeedValue } from "@/lib/formatNumber";
import { LENGTH_UNITS, SPEED_UNITS } from "@/lib/units";

import type { ClimbOverview } from "../../types";

type FigureProps = ComponentProps<typeof Figure>;

function FigureGrid({ figures }: { figures: FigureProps[] }): ReactNode {
  return (
    <Panel className="flex-row flex-wrap gap-y-3.5 pr-1.5">
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} className="w-1/2 justify-between pr-2" />
      ))}
    </Panel>
  );
}

export function SummaryPanels({ overview }: { overview: ClimbOverview }): ReactNode {
  const { units } = useSettings();
  const { climb, summary } = overview;

  function describeLength(label: string, lengthM: number | null, decimalCount = 1): FigureProps {
    const value = formatLengthValue(lengthM, units, decimalCount);
    return { label, value, unit: LENGTH_UNITS[units].symbol };
  }

  return (
    <>
      <FigureGrid
        figures={[
          describeLength("Distance climbed", summary.ascentDistanceM),
          describeLength("Distance rappelled", summary.descentDistanceM),
          describeLength("Height climbed", summary.ascentHeightM),
          describeLength("Height rappelled", summary.descentHeightM),
          describeLength("Longest pitch", summary.longestPitchM),
          describeLength("Longest rappel", summary.longestRappelM),
        ]}
      />
      <FigureGrid
        figures={[
          {
            label: "Average speed",
            value: formatSpeedValue(summary.averageSpeedMps, units),
            unit: SPEED_UNITS[units].symbol,
          },
          { label: "Calories", value: formatNumber(summary.caloriesKcal), unit: "kcal" },
          { label: "Route slope", value: `${formatNumber(climb.slopeDeg)}°` },
          describeLength("Rope length", climb.ropeLengthM, 0),
        ]}
      />
    </>
  );
}
