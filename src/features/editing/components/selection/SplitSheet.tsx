import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Figure } from "@/components/common/Figure";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { formatTimer } from "@/lib/formatDuration";
import { formatHeightChange } from "@/lib/formatNumber";

import { formatTargetTitle } from "../../editLabels";
import { splitTarget } from "../../targetEdits";
import { mapSpan, shiftTime } from "../../timeRanges";
import type { SelectionSheetProps } from "../props";
import { SheetChart } from "../span/SheetChart";
import { TimeStepper } from "../span/TimeStepper";

interface SplitSheetProps extends SelectionSheetProps {
  /** The recorded times at which the target can be split. */
  recordedRange: TimeSpan;
}

export function SplitSheet({
  editor,
  selection,
  recordedRange,
  onClose,
}: SplitSheetProps): ReactNode {
  const { units } = useSettings();
  const { timeline } = editor;
  const { target } = selection;
  const span = mapSpan(target, timeline.toTimelineTime);
  const range = mapSpan(recordedRange, timeline.toTimelineTime);
  const snapTime = (t: number): number => shiftTime(span.startT, t - span.startT, range);
  const [splitT, setSplitT] = useState(snapTime((span.startT + span.endT) / 2));

  const formatPartHeight = (startT: number, endT: number): string =>
    formatHeightChange(timeline.getHeightAt(endT) - timeline.getHeightAt(startT), units);

  function submitSplit(): void {
    onClose();
    editor.applyEdit((record) => splitTarget(record, target, timeline.toRecordedTime(splitT)));
    editor.selectTime(target.startT);
    // The two parts of a rest stay one log entry, so only the segment level shows them.
    if (target.type === "rest") editor.selectLevel("segment");
  }

  return (
    <Sheet
      title={`Split ${formatTargetTitle(target)}`}
      description="Tap the chart where it should split."
      onClose={onClose}
      footer={<Button label="Split here" icon="scissors" onPress={submitSplit} />}
    >
      <SheetChart
        timeline={timeline}
        domain={span}
        cursorT={splitT}
        onSelectTime={(t) => setSplitT(snapTime(t))}
      />
      <TimeStepper
        label="Split at"
        t={splitT}
        valueText={formatTimer(splitT)}
        range={range}
        onChange={setSplitT}
      />
      <View className="flex-row gap-3">
        <Figure
          label="First part"
          value={formatPartHeight(span.startT, splitT)}
          className="flex-1"
        />
        <Figure
          label="Second part"
          value={formatPartHeight(splitT, span.endT)}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
