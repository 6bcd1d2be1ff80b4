import type { TrackingState } from "../trackerTypes";
import type { Segment } from "../types";
import { calculateFigures, type ClimbFigures } from "./climbFigures";
import type { FiguresContext, FiguresSetup } from "./figuresContext";
import { getEntryKind } from "./logEntries";
import type { ReferencePlan } from "./referencePlan";
import { addSegment, EMPTY_TOTALS } from "./totals";

export type LiveFiguresCalculator = (
  state: TrackingState,
  options: Pick<FiguresContext, "setup" | "isIdle" | "referencePlan">,
) => ClimbFigures;

/**
 * Returns a calculator that sums each settled segment once. It starts over when `setup.slopeDeg`
 * changes or when `settledSegments` no longer extends the list of the previous call.
 */
export function createLiveFiguresCalculator(): LiveFiguresCalculator {
  let cache = { totals: EMPTY_TOTALS, segmentCount: 0, slopeDeg: NaN };

  return (state, { setup, isIdle, referencePlan }) => {
    const { settledSegments, heightM } = state;
    const { slopeDeg } = setup;
    const isCacheValid =
      cache.slopeDeg === slopeDeg &&
      settledSegments[cache.segmentCount - 1] === cache.totals.lastSegment;
    let totals = isCacheValid ? cache.totals : EMPTY_TOTALS;
    for (const segment of settledSegments.slice(isCacheValid ? cache.segmentCount : 0)) {
      totals = addSegment(totals, segment, slopeDeg);
    }
    cache = { totals, segmentCount: settledSegments.length, slopeDeg };

    for (const segment of includeOpenStop(state)) totals = addSegment(totals, segment, slopeDeg);
    return calculateFigures({
      totals,
      heightM,
      isIdle,
      setup,
      referencePlan: selectApplicablePlan(referencePlan, setup),
    });
  };
}

/** While the rope gauge runs, a trailing rest is a stop inside the open pitch or rappel. */
function includeOpenStop({ openSegments, rope }: TrackingState): readonly Segment[] {
  const lastIndex = openSegments.findLastIndex((segment) => getEntryKind(segment) !== "rest");
  const last = openSegments[lastIndex];
  if (!last || getEntryKind(last) !== rope.kind) return openSegments;
  const { pitchNo, rappelNo } = last;
  return openSegments.map((segment, index) =>
    index > lastIndex ? { ...segment, pitchNo, rappelNo } : segment,
  );
}

/** A reference plan no longer describes the route once `plannedPitches` differs from it. */
function selectApplicablePlan(
  plan: ReferencePlan | null,
  { plannedPitches }: FiguresSetup,
): ReferencePlan | null {
  return plannedPitches === null || plannedPitches === plan?.pitches.length ? plan : null;
}
