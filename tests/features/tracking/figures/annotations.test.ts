import { setPitchAnnotation } from "@/features/tracking/figures/annotations";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import { buildSegmentedRecord, TWO_PITCH_DAY } from "../buildSegmentedRecord";

const FIRST = { t: 100_000, grade: "5.8", role: "led", note: "Wet" } as const;
const SECOND = { t: 1_060_000, grade: "5.9", role: null, note: "" };
const record = buildSegmentedRecord(TWO_PITCH_DAY, { pitchAnnotations: [FIRST, SECOND] });
const firstPitch = createClimbTimeline(record).logEntries[1];

test("a pitch shows the annotation anchored inside it", () => {
  expect(firstPitch.annotation).toEqual({ grade: "5.8", role: "led", note: "Wet" });
});

test("setting an annotation replaces that pitch's only", () => {
  const climb = setPitchAnnotation(record.climb, firstPitch, { grade: "6a", role: null, note: "" });
  expect(climb.pitchAnnotations).toEqual([
    { t: 60_000, grade: "6a", role: null, note: "" },
    SECOND,
  ]);
});

test("blank details remove the annotation", () => {
  const climb = setPitchAnnotation(record.climb, firstPitch, { grade: "", role: null, note: "" });
  expect(climb.pitchAnnotations).toEqual([SECOND]);
});
