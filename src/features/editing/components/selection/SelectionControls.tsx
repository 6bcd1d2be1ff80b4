import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { SwitchRow } from "@/components/common/ChoiceRows";
import { RowGroup } from "@/components/common/RowGroup";
import { Button } from "@/components/ui/Button";
import { SegmentedControl, type Option } from "@/components/ui/SegmentedControl";
import type { SegmentType } from "@/features/tracking/types";

import { BoundarySheet } from "./BoundarySheet";
import { MergeSheet } from "./MergeSheet";
import type { SelectionProps } from "../props";
import { SplitSheet } from "./SplitSheet";
import { TargetPager } from "./TargetPager";
import { TargetSlopeRow } from "./TargetSlopeRow";
import { getBoundaryRanges, getInnerSpan } from "../../editTargets";
import { retypeTarget } from "../../targetEdits";

const TYPE_OPTIONS: Option<SegmentType>[] = [
  { value: "climb", label: "Climb" },
  { value: "rappel", label: "Rappel" },
  { value: "rest", label: "Rest" },
];

const ACTION_BUTTON_PROPS = {
  variant: "outline",
  size: "medium",
  className: "grow gap-1.5 px-1.5",
} as const;

export function SelectionControls({ editor, selection }: SelectionProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<"split" | "merge" | "boundary" | null>(null);
  const { target } = selection;
  const splitRange = getInnerSpan(target);
  const hasMovableBoundary = Object.values(getBoundaryRanges(selection)).some(
    ({ startT, endT }) => startT < endT,
  );
  const sheetProps = { editor, selection, onClose: () => setOpenSheet(null) };

  return (
    <>
      <TargetPager editor={editor} selection={selection} />
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={target.type}
        onChange={(type) => editor.applyEdit((record) => retypeTarget(record, target, type))}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...ACTION_BUTTON_PROPS}
          label="Split"
          icon="scissors"
          disabled={splitRange === null}
          onPress={() => setOpenSheet("split")}
        />
        <Button
          {...ACTION_BUTTON_PROPS}
          label="Merge"
          icon="git-merge"
          disabled={selection.mergeCandidates.length === 0}
          onPress={() => setOpenSheet("merge")}
        />
        <Button
          {...ACTION_BUTTON_PROPS}
          label="Adjust"
          icon="move"
          disabled={!hasMovableBoundary}
          onPress={() => setOpenSheet("boundary")}
        />
      </View>
      <RowGroup>
        {target.entry.kind !== "rest" && <TargetSlopeRow editor={editor} selection={selection} />}
        <SwitchRow
          label="Edit by segment"
          icon="list"
          isChecked={target.level === "segment"}
          onChange={(isChecked) => editor.selectLevel(isChecked ? "segment" : "entry")}
        />
      </RowGroup>
      {openSheet === "split" && splitRange && (
        <SplitSheet {...sheetProps} recordedRange={splitRange} />
      )}
      {openSheet === "merge" && <MergeSheet {...sheetProps} />}
      {openSheet === "boundary" && <BoundarySheet {...sheetProps} />}
    </>
  );
}
