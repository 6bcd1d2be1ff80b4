import { millisecondsInHour } from "date-fns/constants";
import type { ReactNode } from "react";

import { Panel } from "@/components/ui/Panel";
import { ClimbChart } from "@/features/chart/components/ClimbChart";
import { useChartZoom } from "@/features/chart/hooks/useChartZoom";
import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

const CHART_HEIGHT = 120;

/** The time shown on each side of the span. Across a climb of days, a pitch is one pixel wide. */
const MARGIN_MS = 6 * millisecondsInHour;

interface LogEntryChartProps {
  timeline: ClimbTimeline;
  span: TimeSpan;
}

/** Shows where `span` lies in the climb. It takes no touches, and the row's text describes it. */
export function LogEntryChart({ timeline, span }: LogEntryChartProps): ReactNode {
  const zoom = useChartZoom(
    Math.min(timeline.endT, span.endT + MARGIN_MS),
    Math.max(0, span.startT - MARGIN_MS),
  );
  return (
    <Panel aria-hidden className="pointer-events-none p-2">
      <ClimbChart timeline={timeline} zoom={zoom} height={CHART_HEIGHT} highlightedSpan={span} />
    </Panel>
  );
}
