import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { DATE_PATTERNS } from "@/lib/formatDate";
import { ROUTE_TYPE_LABELS } from "@/lib/labels";

import { formatStartDate, getStartDate } from "../../climbDates";
import { useCurrentDate } from "../../hooks/useCurrentDate";
import type { ClimbOverview } from "../../types";

/** At the title size, a longer name would take more than two lines of a small phone. */
const MAX_TITLE_LENGTH = 32;

export function ClimbTitle({ overview }: { overview: ClimbOverview }): ReactNode {
  const { name, routeType } = overview.climb;
  const isCurrentYear = useCurrentDate().year === getStartDate(overview).year;
  const details = [
    formatStartDate(overview, isCurrentYear ? DATE_PATTERNS.shortDay : DATE_PATTERNS.fullDate),
    formatStartDate(overview, DATE_PATTERNS.time),
    ROUTE_TYPE_LABELS[routeType],
  ];
  return (
    <View>
      <Text variant="label">{details.join(" · ")}</Text>
      <Text
        role="heading"
        variant={name.length > MAX_TITLE_LENGTH ? "heading" : "title"}
        numberOfLines={4}
      >
        {name}
      </Text>
    </View>
  );
}
