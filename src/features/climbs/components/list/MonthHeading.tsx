import type { ReactNode } from "react";

import { Text } from "@/components/ui/Text";

import { formatStartDate, getStartDate } from "../../climbDates";
import { useCurrentDate } from "../../hooks/useCurrentDate";
import type { ClimbOverview } from "../../types";

/** Names the month of `overview`, with its year unless that is the current one. */
export function MonthHeading({ overview }: { overview: ClimbOverview }): ReactNode {
  const isCurrentYear = useCurrentDate().year === getStartDate(overview).year;
  return (
    <Text role="heading" variant="label" className="px-4 pt-4">
      {formatStartDate(overview, isCurrentYear ? "MMMM" : "MMMM yyyy")}
    </Text>
  );
}
