import type { ReactNode } from "react";

import { Notice } from "@/components/common/Notice";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";

import type { ClimbOverview } from "../../types";
import { HeadlineFigures } from "./HeadlineFigures";
import { SummaryPanels } from "./SummaryPanels";
import { TimeSplit } from "./TimeSplit";

interface OverviewSectionProps {
  overview: ClimbOverview;
  chart: ReactNode;
}

export function OverviewSection({ overview, chart }: OverviewSectionProps): ReactNode {
  const { climb, summary } = overview;
  return (
    <>
      <HeadlineFigures summary={summary} />
      {chart}
      <TimeSplit summary={summary} />
      {climb.note !== "" && (
        <Panel className="gap-1">
          <Text variant="label">Note</Text>
          <Text selectable>{climb.note}</Text>
        </Panel>
      )}
      <SummaryPanels overview={overview} />
      {summary.showDriftNote && (
        <Notice
          icon="wind"
          title="Drift may reduce accuracy"
          message="The weather changes the air pressure over a long day. You can correct for it in Edit."
        />
      )}
    </>
  );
}
