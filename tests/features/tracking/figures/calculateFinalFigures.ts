import { calculateFigures } from "@/features/tracking/figures/climbFigures";
import type { ReferencePlan } from "@/features/tracking/figures/referencePlan";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { Climb } from "@/features/tracking/types";

import { buildSegmentedRecord, type Step } from "../buildSegmentedRecord";

export function calculateFinalFigures(
  steps: readonly Step[],
  climbOverrides: Partial<Climb> = {},
  referencePlan: ReferencePlan | null = null,
) {
  const timeline = createClimbTimeline(buildSegmentedRecord(steps, climbOverrides));
  return calculateFigures({
    totals: timeline.getTotalsAt(timeline.endT),
    heightM: timeline.getHeightAt(timeline.endT),
    isIdle: false,
    setup: timeline.climb,
    referencePlan,
  });
}
