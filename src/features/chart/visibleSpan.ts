import type { TimeSpan } from "@/features/tracking/figures/logEntries";
import { clampValue } from "@/lib/clampValue";

export const MIN_VISIBLE_DURATION_MS = 30_000;

export function getDuration({ startT, endT }: TimeSpan): number {
  return endT - startT;
}

export function getTimeAtFraction(span: TimeSpan, fraction: number): number {
  return Math.round(span.startT + clampValue(fraction, 0, 1) * getDuration(span));
}

export function isTimeVisible({ startT, endT }: TimeSpan, t: number): boolean {
  return t >= startT && t <= endT;
}

/** Returns the span of `durationMs` nearest to `startT` that lies inside `domain`. */
export function fitSpan(startT: number, durationMs: number, domain: TimeSpan): TimeSpan {
  const fittedDurationMs = Math.min(Math.round(durationMs), getDuration(domain));
  const fittedStartT = clampValue(
    Math.round(startT),
    domain.startT,
    domain.endT - fittedDurationMs,
  );
  return { startT: fittedStartT, endT: fittedStartT + fittedDurationMs };
}

/** Magnifies `span` by `factor`. The time at `anchorFraction` of its width keeps its position. */
export function zoomSpan(
  span: TimeSpan,
  factor: number,
  anchorFraction: number,
  domain: TimeSpan,
): TimeSpan {
  const durationMs = Math.max(MIN_VISIBLE_DURATION_MS, getDuration(span) / factor);
  const startT = span.startT + anchorFraction * (getDuration(span) - durationMs);
  return fitSpan(startT, durationMs, domain);
}

/** Shifts `span` by `fraction` of its width. A positive `fraction` shows later times. */
export function panSpan(span: TimeSpan, fraction: number, domain: TimeSpan): TimeSpan {
  return fitSpan(span.startT + fraction * getDuration(span), getDuration(span), domain);
}
