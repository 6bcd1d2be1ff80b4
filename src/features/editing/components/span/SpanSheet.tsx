import { useState, type ReactNode } from "react";

import { FormSheet } from "@/components/common/FormSheet";
import { Button } from "@/components/ui/Button";
import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import { SheetChart } from "./SheetChart";
import { SpanHandles } from "./SpanHandles";
import { TimeStepper } from "./TimeStepper";
import { EDGE_LABELS } from "../../editLabels";
import { getEdgeRange, SPAN_EDGES, type AdjustableSpan } from "../../timeRanges";

/** All times are those of `timeline`. */
interface SpanSheetProps extends Omit<AdjustableSpan, "onChange"> {
  title: string;
  description: string;
  timeline: ClimbTimeline;
  onSubmit: (span: TimeSpan) => void;
  onClose: () => void;
}

/** Edits both edges of a span, with handles on a chart and with steppers for exact values. */
export function SpanSheet({
  timeline,
  span: initialSpan,
  ranges,
  formatEdge,
  onSubmit,
  ...sheetProps
}: SpanSheetProps): ReactNode {
  const [span, setSpan] = useState(initialSpan);

  function submitSpan(): void {
    sheetProps.onClose();
    onSubmit(span);
  }

  return (
    <FormSheet
      {...sheetProps}
      isDirty={SPAN_EDGES.some((edge) => span[edge] !== initialSpan[edge])}
      footer={<Button label="Done" onPress={submitSpan} />}
    >
      <SheetChart
        timeline={timeline}
        domain={{ startT: ranges.startT.startT, endT: ranges.endT.endT }}
        renderOverlay={(layout) => (
          <SpanHandles
            span={span}
            ranges={ranges}
            layout={layout}
            formatEdge={formatEdge}
            onChange={setSpan}
            onCommit={setSpan}
          />
        )}
      />
      {SPAN_EDGES.map((edge) => (
        <TimeStepper
          key={edge}
          label={EDGE_LABELS[edge]}
          t={span[edge]}
          valueText={formatEdge(span, edge)}
          range={getEdgeRange({ span, ranges }, edge)}
          onChange={(t) => setSpan({ ...span, [edge]: t })}
        />
      ))}
    </FormSheet>
  );
}
