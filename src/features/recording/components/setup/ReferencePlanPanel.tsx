import type { ReactNode } from "react";

import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { IconButton } from "@/components/ui/IconButton";
import type { ReferencePlan } from "@/features/tracking/figures/referencePlan";
import { formatCount } from "@/lib/formatNumber";

interface ReferencePlanPanelProps {
  plan: ReferencePlan;
  onRemove: () => void;
}

export function ReferencePlanPanel({ plan, onRemove }: ReferencePlanPanelProps): ReactNode {
  const pitches = formatCount(plan.pitches.length, "pitch", "pitches");
  return (
    <RowGroup title="Plan from a past climb">
      <Row
        icon="repeat"
        label={plan.name}
        description={`Estimates follow its ${pitches} and ${formatCount(plan.rappels.length, "rappel")}.`}
        trailing={
          <IconButton
            icon="x"
            label="Remove this plan"
            color="muted"
            className="-mr-3"
            onPress={onRemove}
          />
        }
      />
    </RowGroup>
  );
}
