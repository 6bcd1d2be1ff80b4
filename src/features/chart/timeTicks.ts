import { range } from "d3-array";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { formatHoursAndMinutes, formatTimer } from "@/lib/formatDuration";

import { AXIS_CHARACTER_WIDTH, type AxisTick, type ChartLayout } from "./chartLayout";
import { getDuration } from "./visibleSpan";

const MIN_LABEL_GAP = 20;

const STEPS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((secondCount) => secondCount * 1000),
  ...[1, 2, 5, 10, 15, 30].map((minuteCount) => minuteCount * millisecondsInMinute),
  ...[1, 2, 3, 6, 12, 24].map((hourCount) => hourCount * millisecondsInHour),
];

/** Returns ticks that count from `originT`, at the smallest round interval whose labels don't collide. */
export function createTimeTicks(
  { plot, visibleSpan, toX }: ChartLayout,
  originT: number,
): AxisTick[] {
  const durationMs = getDuration(visibleSpan);
  const stepMs =
    STEPS_MS.find((candidateMs) => {
      const labelWidth = formatTick(visibleSpan.endT, candidateMs).length * AXIS_CHARACTER_WIDTH;
      return (candidateMs / durationMs) * plot.width >= labelWidth + MIN_LABEL_GAP;
    }) ?? Math.ceil(durationMs / 4 / millisecondsInHour) * millisecondsInHour;
  const firstT = originT + Math.ceil((visibleSpan.startT - originT) / stepMs) * stepMs;
  return range(firstT, visibleSpan.endT + 1, stepMs).map((t) => ({
    position: toX(t),
    label: formatTick(t - originT, stepMs),
  }));
}

function formatTick(t: number, stepMs: number): string {
  if (t < 0) return `−${formatTick(-t, stepMs)}`;
  if (stepMs >= millisecondsInHour) return `${Math.round(t / millisecondsInHour)}h`;
  return stepMs >= millisecondsInMinute ? formatHoursAndMinutes(t) : formatTimer(t);
}
