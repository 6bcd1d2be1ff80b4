import { containsTime } from "../figures/annotations";
import type { Climb, PitchAnnotation } from "../types";
import type { ClimbTimeline } from "./climbTimeline";

/**
 * Returns the climb of the trimmed, drift-corrected range, with no trim and no correction. With
 * `timeline.segments` and `timeline.getSamples()` it forms a record that gives the same figures.
 */
export function materializeClimb(timeline: ClimbTimeline): Climb {
  const { climb } = timeline;
  const hasNewOrigin = timeline.toRecordedTime(0) > 0 && timeline.sampleCount > 0;
  return {
    ...climb,
    createdAt: new Date(timeline.startEpochMs).toISOString(),
    startPressureHpa: hasNewOrigin ? timeline.getSample(0).pressureHpa : climb.startPressureHpa,
    trimStartT: null,
    trimEndT: null,
    driftCorrectionM: 0,
    pitchMarkTimes: climb.pitchMarkTimes
      .map(timeline.toTimelineTime)
      .filter((t) => t >= 0 && t <= timeline.endT),
    pitchAnnotations: materializeAnnotations(timeline),
  };
}

/** Drops the annotations of hidden pitches, and moves the other anchors into the trimmed range. */
function materializeAnnotations(timeline: ClimbTimeline): PitchAnnotation[] {
  const pitches = timeline.logEntries.filter((entry) => entry.kind === "pitch");
  return timeline.climb.pitchAnnotations.flatMap((annotation) => {
    const pitch = pitches.find((entry) => containsTime(entry.recordedSpan, annotation.t));
    if (!pitch) return [];
    const t = timeline.toTimelineTime(annotation.t);
    return { ...annotation, t: containsTime(pitch, t) ? t : pitch.startT };
  });
}
