import type { RopeWarning, TrackingEvent } from "@/features/tracking/trackerTypes";
import { convertLength, type UnitSystem } from "@/lib/units";

import { appendSpokenLengthUnit } from "./spokenQuantities";

export const NOTICE_SENTENCES = {
  started: "Recording",
  paused: "Paused",
  resumed: "Recording resumed",
  stillPaused: "Recording is paused",
  pitchMarked: "Pitch marked",
  pitchMarkUndone: "Pitch mark removed",
  sensorLost: "Pressure sensor lost. No rope warnings until it is back",
  sensorRestored: "Pressure sensor is back",
  saveFailed: "This climb isn't being saved. Check your phone's storage",
  limitReached: "Recording stopped after 72 hours. Your climb is saved",
} as const;

export type NoticeName = keyof typeof NOTICE_SENTENCES;

/** Rounds the remaining length down. `appendUnit` words it for speech or for the screen. */
export function describeRopeWarning(
  { limit, remainingM }: RopeWarning,
  units: UnitSystem,
  appendUnit = appendSpokenLengthUnit,
): string {
  const displayValue = Math.floor(convertLength(remainingM, units));
  const length = appendUnit(displayValue, units);
  if (limit === "ropeEnd") return displayValue > 0 ? `About ${length} of rope left` : "End of rope";
  if (displayValue > 0) return `${length} to half rope`;
  return remainingM > 0 ? "Half rope" : "Past half rope";
}

export function describeTrackingEvent(event: TrackingEvent, units: UnitSystem): string {
  switch (event.type) {
    case "ropeWarning":
      return describeRopeWarning(event, units);
    case "ropeCaution": {
      const warningText = describeRopeWarning({ ...event, limit: "ropeEnd" }, units);
      return `If you haven't re-rigged, ${warningText.toLowerCase()}`;
    }
    case "ropeGaugeOff":
      return "Past the rope's length. The rope gauge is off until your next stop";
    case "pitchConfirmed":
      return `Pitch ${event.pitchNo}`;
    case "rappelConfirmed":
      return `Rappel ${event.rappelNo}`;
    case "movedWhilePaused":
      return NOTICE_SENTENCES.stillPaused;
  }
}
