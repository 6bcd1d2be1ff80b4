import { MAX_SAMPLE_COUNT } from "@/features/tracking/limits";
import type { Climb } from "@/features/tracking/types";
import { formatLocalDate } from "@/lib/formatDate";

import type { InterruptedRecording } from "./types";

const SAMPLE_INTERVAL_MS = 1000;

/** Includes pauses, so that a forgotten pause also ends. */
export const MAX_RECORDING_MS = MAX_SAMPLE_COUNT * SAMPLE_INTERVAL_MS;

/** Tells whether a multiple of `intervalMs` lies after `previousT` and at or before `t`. */
export function hasCrossedInterval(previousT: number, t: number, intervalMs: number): boolean {
  return Math.floor(t / intervalMs) > Math.floor(previousT / intervalMs);
}

/** The monotonic clock restarts with the phone, so only the wall clock measures an interruption. */
export function calculateResumeTime(
  { header, lastSample }: InterruptedRecording,
  nowEpochMs: number,
): number {
  const earliestT = (lastSample?.t ?? 0) + SAMPLE_INTERVAL_MS;
  return Math.max(nowEpochMs - Date.parse(header.climb.createdAt), earliestT);
}

/** Formats the recording time `t` in the local time of the route. */
export function formatRecordingDate(climb: Climb, t: number, pattern: string): string {
  return formatLocalDate(Date.parse(climb.createdAt) + t, climb.utcOffsetMin, pattern);
}
