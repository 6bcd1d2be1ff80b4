import { line } from "d3-shape";

import type { ProfilePoint, SegmentType } from "@/features/tracking/types";

import { splitIntoStateRuns, type StatePoint } from "./stateRuns";

export interface PixelPoint extends StatePoint {
  x: number;
  y: number;
}

/** SVG path data for each state. */
export type StatePaths = Record<SegmentType, string>;

/** A vertical deviation of fewer pixels than this is invisible. */
const MIN_VISIBLE_DEVIATION = 0.5;

const generateLine = line<PixelPoint>(
  (point) => point.x,
  (point) => point.y,
).digits(1);

/** Converts `profile` to pixels, omitting the inner points of each horizontal part of one state. */
export function projectProfile(
  profile: readonly ProfilePoint[],
  toX: (t: number) => number,
  toY: (heightM: number) => number,
): PixelPoint[] {
  const toleranceM = MIN_VISIBLE_DEVIATION / Math.abs(toY(1) - toY(0));
  const points: PixelPoint[] = [];
  let previous: ProfilePoint | undefined;
  profile.forEach((point, index) => {
    const next = profile[index + 1];
    const isRedundant =
      next &&
      previous?.type === point.type &&
      Math.abs(point.heightM - previous.heightM) < toleranceM &&
      Math.abs(next.heightM - previous.heightM) < toleranceM;
    if (isRedundant) return;
    points.push({ x: toX(point.t), y: toY(point.heightM), type: point.type });
    previous = point;
  });
  return points;
}

export function createStatePaths(points: readonly PixelPoint[]): StatePaths {
  const paths = { climb: "", rappel: "", rest: "" };
  for (const run of splitIntoStateRuns(points)) paths[run.type] += generateLine(run.points) ?? "";
  return paths;
}

/** Returns the area between the line and `baselineY`, interrupted at each gap. */
export function createAreaPath(points: readonly PixelPoint[], baselineY: number): string {
  let path = "";
  let startIndex = 0;
  points.forEach((point, index) => {
    if (point.type !== null && index < points.length - 1) return;
    const outline = points.slice(startIndex, index + 1);
    path += `${generateLine(outline)}V${baselineY}H${outline[0]?.x.toFixed(1)}Z`;
    startIndex = index + 1;
  });
  return path;
}
