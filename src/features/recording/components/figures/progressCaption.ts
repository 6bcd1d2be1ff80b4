import type { ClimbFigures } from "@/features/tracking/figures/climbFigures";
import { formatCount } from "@/lib/formatNumber";

/** Formats as `Pitch 3 of 6`, `Rappel 2` or `2 pitches done`. */
export function formatProgressCaption(
  { pitchNo, rappelNo, pitchCount, rappelCount }: ClimbFigures,
  plannedPitches: number | null,
): string {
  if (rappelNo !== null) return `Rappel ${rappelNo}`;
  if (pitchNo !== null) {
    const isWithinPlan = plannedPitches !== null && pitchNo <= plannedPitches;
    return isWithinPlan ? `Pitch ${pitchNo} of ${plannedPitches}` : `Pitch ${pitchNo}`;
  }
  if (pitchCount > 0 && rappelCount > 0) return `${pitchCount} up · ${rappelCount} down`;
  if (rappelCount > 0) return `${formatCount(rappelCount, "rappel")} done`;
  return pitchCount > 0 ? `${formatCount(pitchCount, "pitch", "pitches")} done` : "At the start";
}
