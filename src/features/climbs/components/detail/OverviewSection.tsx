import type { ReactNode } from "react";

import { Notice } from "@/components/common/Notice";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";

import { HeadlineFigures } from "./HeadlineFigures";
import { SummaryPanels } from "./SummaryPanels";
import { TimeSplit } from "./TimeSplit";
import type { ClimbOverview } from "../../types";

const DRIFT_MESSAGE = "Over a long day, weather can shift the heights by several metres.";

interface OverviewSectionProps {
  overview: ClimbOverview;
  notice: ReactNode;
  chart: ReactNode;
}

export function OverviewSection({ overview, notice, chart }: OverviewSectionProps): ReactNode {
  const { climb, summary } = overview;
  return (
    <>
      {notice}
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
          message={
            climb.sharedFrom ? DRIFT_MESSAGE : `${DRIFT_MESSAGE} You can correct that in Edit.`
          }
        />
      )}
    </>
  );
}
