import type { SegmentType } from "@/features/tracking/types";

export interface StatePoint {
  /** State from this point to the next one. Null where a gap follows. */
  type: SegmentType | null;
}

export interface StateRun<Point> {
  type: SegmentType;
  points: Point[];
}

/** Splits a line wherever its state changes. Adjacent runs share their boundary point. */
export function splitIntoStateRuns<Point extends StatePoint>(
  points: readonly Point[],
): StateRun<Point>[] {
  const runs: StateRun<Point>[] = [];
  let openRun: StateRun<Point> | undefined;
  for (const point of points) {
    openRun?.points.push(point);
    if (point.type === null) {
      openRun = undefined;
    } else if (point.type !== openRun?.type) {
      openRun = { type: point.type, points: [point] };
      runs.push(openRun);
    }
  }
  return runs.filter((run) => run.points.length > 1);
}
