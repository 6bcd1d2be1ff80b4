import { line } from "d3-shape";

import type { SegmentType } from "@/features/tracking/types";

import { splitIntoStateRuns, type StatePoint } from "./stateRuns";

export interface PixelPoint extends StatePoint {
  x: number;
  y: number;
}

/** SVG path data for each state. */
export type StatePaths = Record<SegmentType, string>;

const generateLine = line<PixelPoint>(
  (point) => point.x,
  (point) => point.y,
).digits(1);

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
