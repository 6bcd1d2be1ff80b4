import type { ReactNode } from "react";

import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useSettings } from "@/features/settings/hooks/useSettings";

import { formatTargetDetails, formatTargetTitle } from "../../editLabels";
import type { EditTarget } from "../../editTargets";
import { mergeTargets } from "../../targetEdits";
import type { SelectionSheetProps } from "../props";

function describeMerge({ level, type, entry }: EditTarget): string {
  if (level === "segment") return `The two segments become one ${type} segment.`;
  if (entry.kind === "rest") return "This rest becomes a stop in the pitch or rappel you choose.";
  return `The two become one ${entry.kind}. A rest between them becomes a stop in it.`;
}

export function MergeSheet({ editor, selection, onClose }: SelectionSheetProps): ReactNode {
  const { units } = useSettings();
  const { target, mergeCandidates } = selection;
  return (
    <Sheet
      title={`Merge ${formatTargetTitle(target)}`}
      description={describeMerge(target)}
      onClose={onClose}
    >
      <RowGroup>
        {mergeCandidates.map((neighbor) => (
          <ButtonRow
            key={neighbor.startT}
            icon={neighbor.startT < target.startT ? "arrow-left" : "arrow-right"}
            label={`With ${formatTargetTitle(neighbor)}`}
            description={formatTargetDetails(neighbor, editor.timeline, units)}
            onPress={() => {
              onClose();
              editor.applyEdit((record) => mergeTargets(record, target, neighbor));
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
