import type { ReactNode } from "react";

import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { formatStartDate } from "@/features/climbs/climbDates";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { DATE_PATTERNS } from "@/lib/formatDate";
import { formatLength, formatNumber } from "@/lib/formatNumber";
import type { UnitSystem } from "@/lib/units";

import type { PersonalBest, PersonalBestKind } from "../personalBests";

const KIND_LABELS: Record<PersonalBestKind, string> = {
  biggestDay: "Biggest day",
  longestPitch: "Longest pitch",
  longestRappel: "Longest rappel",
  mostPitches: "Most pitches",
};

function formatValue({ kind, value }: PersonalBest, units: UnitSystem): string {
  if (kind === "mostPitches") return formatNumber(value);
  return formatLength(value, units, kind === "biggestDay" ? 0 : 1);
}

function describeClimb({ overview, climbCount }: PersonalBest): string {
  const otherClimbs = climbCount > 1 ? ` and ${climbCount - 1} more` : "";
  const date = formatStartDate(overview, DATE_PATTERNS.fullDate);
  return `${date} · ${overview.climb.name}${otherClimbs}`;
}

interface PersonalBestListProps {
  bests: readonly PersonalBest[];
  onOpenClimb: (climbId: string) => void;
}

export function PersonalBestList({ bests, onOpenClimb }: PersonalBestListProps): ReactNode {
  const { units } = useSettings();
  return (
    <RowGroup title="All-time records">
      {bests.map((best) => (
        <ButtonRow
          key={best.kind}
          label={KIND_LABELS[best.kind]}
          value={formatValue(best, units)}
          description={describeClimb(best)}
          onPress={() => onOpenClimb(best.overview.climb.id)}
        />
      ))}
    </RowGroup>
  );
}
