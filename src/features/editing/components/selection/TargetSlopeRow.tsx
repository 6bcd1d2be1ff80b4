import type { ReactNode } from "react";

import { estimateGpsSlope } from "@/features/tracking/timeline/gpsSlope";

import { formatTargetTitle, getTargetNoun } from "../../editLabels";
import { setTargetSlope } from "../../targetEdits";
import { mapSpan } from "../../timeRanges";
import type { SelectionProps } from "../props";
import { SlopeRow } from "../SlopeRow";

export function TargetSlopeRow({ editor, selection: { target } }: SelectionProps): ReactNode {
  const { timeline } = editor;
  const [firstSlopeDeg = null, ...otherSlopes] = new Set(
    target.segments.map(({ slopeDeg }) => slopeDeg ?? timeline.climb.slopeDeg),
  );
  const hasOverride = target.segments.some(({ slopeDeg }) => slopeDeg !== null);

  function setSlope(slopeDeg: number | null): void {
    editor.applyEdit((record) => setTargetSlope(record, target, slopeDeg));
  }

  return (
    <SlopeRow
      label={`Slope of this ${getTargetNoun(target)}`}
      icon="trending-up"
      description={`Changes the distance of ${formatTargetTitle(target)}, not its height. 90° is vertical.`}
      slopeDeg={otherSlopes.length === 0 ? firstSlopeDeg : null}
      gpsSlopeDeg={estimateGpsSlope(timeline, mapSpan(target, timeline.toTimelineTime))}
      onChange={setSlope}
      onReset={hasOverride ? () => setSlope(null) : undefined}
    />
  );
}
