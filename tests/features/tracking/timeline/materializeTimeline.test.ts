import * as fc from "fast-check";

import {
  createClimbTimeline,
  type ClimbTimeline,
} from "@/features/tracking/timeline/climbTimeline";
import { materializeClimb } from "@/features/tracking/timeline/materializeTimeline";

import { buildSegmentedRecord, TWO_PITCH_DAY, type Step } from "../buildSegmentedRecord";

const SHORT_DAY: Step[] = [
  ["rest", 20, 0.3],
  ["P1", 70, 9.1],
  ["gap", 20, 1],
  ["P1", 30, 4.7],
  ["rest", 40, -0.4],
  ["gap", 60, 0],
  ["R1", 35, -13.3],
  ["rest", 25, 0.2],
];

function materializeRecord(timeline: ClimbTimeline) {
  return {
    climb: materializeClimb(timeline),
    segments: timeline.segments,
    samples: timeline.getSamples(),
  };
}

function materializeDay(climbOverrides) {
  return materializeRecord(
    createClimbTimeline(buildSegmentedRecord(TWO_PITCH_DAY, climbOverrides)),
  );
}

function listFiguresPerSecond(timeline: ClimbTimeline) {
  const length = Math.ceil(timeline.endT / 1000) + 1;
  return Array.from({ length }, (_, second) => timeline.getFiguresAt(second * 1000));
}

test("any trim and drift correction replays with equal figures at every second", () => {
  const boundArbitrary = fc.option(fc.integer({ min: 1, max: 299_999 }));
  fc.assert(
    fc.property(
      boundArbitrary,
      boundArbitrary,
      fc.integer({ min: -900, max: 900 }),
      (trimStartT, trimEndT, driftCm) => {
        const timeline = createClimbTimeline(
          buildSegmentedRecord(SHORT_DAY, {
            trimStartT,
            trimEndT,
            driftCorrectionM: driftCm / 100,
            slopeDeg: 70,
            plannedPitches: 2,
          }),
        );
        fc.pre(timeline.segments.length > 0);
        const received = createClimbTimeline(
          JSON.parse(JSON.stringify(materializeRecord(timeline))),
        );
        expect(listFiguresPerSecond(received)).toEqual(listFiguresPerSecond(timeline));
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test("the start time and the pitch marks move with the trimmed start", () => {
  const { climb } = materializeDay({
    createdAt: "2026-06-13T06:30:00.000Z",
    trimStartT: 600_000,
    pitchMarkTimes: [460_000, 1_260_000],
  });
  expect(climb).toMatchObject({
    createdAt: "2026-06-13T06:40:00.000Z",
    trimStartT: null,
    pitchMarkTimes: [660_000],
  });
});

test("a partly trimmed pitch keeps its annotation", () => {
  const { climb } = materializeDay({
    trimStartT: 300_000,
    pitchAnnotations: [{ t: 60_000, grade: "5.8", role: "led", note: "" }],
  });
  expect(climb.pitchAnnotations).toEqual([{ t: 0, grade: "5.8", role: "led", note: "" }]);
});

test("the annotation of a pitch outside the trim is omitted", () => {
  const { climb } = materializeDay({
    trimStartT: 600_000,
    pitchAnnotations: [{ t: 60_000, grade: "5.8", role: "led", note: "" }],
  });
  expect(climb.pitchAnnotations).toEqual([]);
});
