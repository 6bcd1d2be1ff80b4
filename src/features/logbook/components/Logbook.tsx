import { useMemo, useState, type ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { useCurrentDate } from "@/features/climbs/hooks/useCurrentDate";
import type { ClimbOverview } from "@/features/climbs/types";

import { selectOwnClimbs } from "../ownClimbs";
import { findPersonalBests } from "../personalBests";
import { calculateYearTotals, listLogbookYears } from "../yearTotals";
import { MonthlyHeightChart } from "./MonthlyHeightChart";
import { PersonalBestList } from "./PersonalBestList";
import { YearFigures } from "./YearFigures";
import { YearSelector } from "./YearSelector";

interface LogbookProps {
  overviews: readonly ClimbOverview[];
  onOpenClimb: (climbId: string) => void;
}

export function Logbook({ overviews, onOpenClimb }: LogbookProps): ReactNode {
  const { year: currentYear, monthIndex } = useCurrentDate();
  const [year, setYear] = useState(currentYear);
  const years = useMemo(() => listLogbookYears(overviews, currentYear), [overviews, currentYear]);
  const bests = useMemo(() => findPersonalBests(overviews), [overviews]);
  const totals = useMemo(() => calculateYearTotals(overviews, year), [overviews, year]);

  if (selectOwnClimbs(overviews).length === 0) {
    return (
      <EmptyState
        title="Your logbook is empty"
        message="Record a climb from Live to start it. Climbs that partners share with you don't count."
      />
    );
  }
  return (
    <>
      <YearSelector years={years} year={year} onChange={setYear} />
      <YearFigures totals={totals} />
      <MonthlyHeightChart
        heightsM={totals.monthlyHeightsM}
        lastMonthIndex={year === currentYear ? monthIndex : 11}
      />
      {bests.length > 0 && <PersonalBestList bests={bests} onOpenClimb={onOpenClimb} />}
    </>
  );
}
