import type { ReactNode } from "react";

import { NumberSheet } from "@/components/common/NumberSheet";
import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { INPUT_RANGES } from "@/features/tracking/limits";
import { formatHeightChange } from "@/lib/formatNumber";
import { LENGTH_UNITS } from "@/lib/units";

import type { ClimbEdit } from "../editHistory";
import type { EditorSheetProps } from "./props";
import { correctDrift, getMeasuredEndHeight, removeDriftCorrection } from "../edits/climbEdits";

const MAX_HEIGHT_M = INPUT_RANGES.plannedHeightM.max;

export function DriftSheet({ editor, onClose }: EditorSheetProps): ReactNode {
  const { units } = useSettings();
  const { timeline } = editor;
  const measuredHeight = formatHeightChange(getMeasuredEndHeight(editor.record), units);

  function submitEdit(edit: ClimbEdit): void {
    onClose();
    editor.applyEdit(edit);
  }

  return (
    <NumberSheet
      title="Correct weather drift"
      description={`The barometer put your finish at ${measuredHeight}. Say where you really finished, and the difference is spread evenly over the climb.`}
      label="Finish height above start"
      rule={{ min: -MAX_HEIGHT_M, max: MAX_HEIGHT_M, unit: LENGTH_UNITS[units] }}
      value={timeline.getHeightAt(timeline.endT)}
      onSubmit={(endHeightM) => editor.applyEdit((record) => correctDrift(record, endHeightM))}
      onClose={onClose}
    >
      <RowGroup>
        <ButtonRow
          icon="repeat"
          label="I finished at the height where I started"
          onPress={() => submitEdit((record) => correctDrift(record, 0))}
        />
        {timeline.climb.driftCorrectionM !== 0 && (
          <ButtonRow
            icon="x-circle"
            label="Remove the correction"
            onPress={() => submitEdit(removeDriftCorrection)}
          />
        )}
      </RowGroup>
    </NumberSheet>
  );
}
