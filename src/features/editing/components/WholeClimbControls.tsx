import { useState, type ReactNode } from "react";

import { ButtonRow } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { formatHeightChange } from "@/lib/formatNumber";

import { DriftSheet } from "./DriftSheet";
import type { EditorProps } from "./props";
import { RouteDetailsSheet } from "./RouteDetailsSheet";
import { SlopeRow } from "./SlopeRow";
import { updateClimb } from "../edits/climbEdits";

export function WholeClimbControls({ editor }: EditorProps): ReactNode {
  const { units } = useSettings();
  const [openSheet, setOpenSheet] = useState<"drift" | "details" | null>(null);
  const { climb, segments } = editor.timeline;
  const { name, driftCorrectionM } = climb;
  const overrideNote = segments.some(({ slopeDeg }) => slopeDeg !== null)
    ? " Parts with a slope of their own keep it."
    : "";
  const sheetProps = { editor, onClose: () => setOpenSheet(null) };

  return (
    <>
      <RowGroup>
        <SlopeRow
          label="Slope of whole climb"
          icon="triangle"
          description={`Changes distances, not heights. 90° is vertical.${overrideNote}`}
          slopeDeg={climb.slopeDeg}
          onChange={(slopeDeg) => editor.applyEdit((record) => updateClimb(record, { slopeDeg }))}
        />
        {editor.selection && (
          <ButtonRow
            icon="wind"
            label="Correct weather drift"
            value={driftCorrectionM === 0 ? "Off" : formatHeightChange(driftCorrectionM, units)}
            onPress={() => setOpenSheet("drift")}
          />
        )}
        <ButtonRow
          icon="edit-2"
          label="Name and route"
          description={name}
          onPress={() => setOpenSheet("details")}
        />
      </RowGroup>
      {openSheet === "drift" && <DriftSheet {...sheetProps} />}
      {openSheet === "details" && <RouteDetailsSheet {...sheetProps} />}
    </>
  );
}
