import type { ReactNode } from "react";

import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { formatTimer } from "@/lib/formatDuration";

import { formatTargetTitle, getTargetNoun } from "../../editLabels";
import { moveBoundaries } from "../../edits/boundaryEdits";
import { getBoundaryRanges } from "../../editTargets";
import { mapSpan } from "../../timeRanges";
import type { SelectionSheetProps } from "../props";
import { SpanSheet } from "../span/SpanSheet";

export function BoundarySheet({ editor, selection, onClose }: SelectionSheetProps): ReactNode {
  const { timeline } = editor;
  const { target } = selection;
  const ranges = getBoundaryRanges(selection);
  const toTimelineSpan = (span: TimeSpan): TimeSpan => mapSpan(span, timeline.toTimelineTime);

  function submitSpan(span: TimeSpan): void {
    const recordedSpan = mapSpan(span, timeline.toRecordedTime);
    editor.applyEdit((record) => moveBoundaries(record, target, recordedSpan));
    editor.selectTime(recordedSpan.startT);
  }

  return (
    <SpanSheet
      title={`Adjust ${formatTargetTitle(target)}`}
      description={`Set when this ${getTargetNoun(target)} starts and ends.`}
      timeline={timeline}
      span={toTimelineSpan(target)}
      ranges={{ startT: toTimelineSpan(ranges.startT), endT: toTimelineSpan(ranges.endT) }}
      formatEdge={(span, edge) => formatTimer(span[edge])}
      onSubmit={submitSpan}
      onClose={onClose}
    />
  );
}
