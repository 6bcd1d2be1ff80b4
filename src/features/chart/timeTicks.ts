import { range } from "d3-array";

import { formatHoursAndMinutes, formatTimer } from "@/lib/formatDuration";

import { AXIS_CHARACTER_WIDTH, type AxisTick, type ChartLayout } from "./chartLayout";
import { getDuration } from "./visibleSpan";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MIN_LABEL_GAP = 20;

const STEPS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((secondCount) => secondCount * 1000),
  ...[1, 2, 5, 10, 15, 30].map((minuteCount) => minuteCount * MINUTE_MS),
  ...[1, 2, 3, 6, 12, 24].map((hourCount) => hourCount * HOUR_MS),
];

/** Returns ticks at the smallest round interval whose labels don't collide. */
export function createTimeTicks({ plot, visibleSpan, toX }: ChartLayout): AxisTick[] {
  const durationMs = getDuration(visibleSpan);
  const stepMs =
    STEPS_MS.find((candidateMs) => {
      const labelWidth = formatTick(visibleSpan.endT, candidateMs).length * AXIS_CHARACTER_WIDTH;
      return (candidateMs / durationMs) * plot.width >= labelWidth + MIN_LABEL_GAP;
    }) ?? Math.ceil(durationMs / 4 / HOUR_MS) * HOUR_MS;
  const firstT = Math.ceil(visibleSpan.startT / stepMs) * stepMs;
  return range(firstT, visibleSpan.endT + 1, stepMs).map((t) => ({
    position: toX(t),
    label: formatTick(t, stepMs),
  }));
}

function formatTick(t: number, stepMs: number): string {
  if (stepMs >= HOUR_MS) return `${Math.round(t / HOUR_MS)}h`;
  return stepMs >= MINUTE_MS ? formatHoursAndMinutes(t) : formatTimer(t);
}
