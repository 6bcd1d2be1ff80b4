import type { ComponentProps, ReactNode } from "react";

import { Panel } from "@/components/ui/Panel";
import { ClimbChart } from "@/features/chart/components/ClimbChart";
import { useChartZoom } from "@/features/chart/hooks/useChartZoom";
import type { TimeSpan } from "@/features/tracking/figures/logEntries";

import { useChartHeight } from "../../hooks/useChartHeight";

interface SheetChartProps extends Omit<ComponentProps<typeof ClimbChart>, "zoom" | "height"> {
  /** The part of the timeline to show. */
  domain: TimeSpan;
}

export function SheetChart({ domain, ...chartProps }: SheetChartProps): ReactNode {
  const zoom = useChartZoom(domain.endT, domain.startT);
  const height = useChartHeight();
  return (
    <Panel className="pb-2 pt-2.5">
      <ClimbChart {...chartProps} zoom={zoom} height={height} />
    </Panel>
  );
}
