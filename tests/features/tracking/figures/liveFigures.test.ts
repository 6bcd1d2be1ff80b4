import { createLiveFiguresCalculator } from "@/features/tracking/figures/liveFigures";
import { createReferencePlan } from "@/features/tracking/figures/referencePlan";
import { restoreTracker } from "@/features/tracking/restoreTracker";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { buildTrace } from "@dev/scenarios/buildTrace";
import { DEFAULT_TRACKER_CONFIG, sampleReadings } from "@dev/scenarios/createClimbRecord";

import { buildSegmentedRecord, TWO_PITCH_DAY } from "../buildSegmentedRecord";

const record = buildSegmentedRecord(TWO_PITCH_DAY, { plannedPitches: 2 });
const options = { setup: record.climb, isIdle: false, referencePlan: null };

function createState(settledCount: number, segmentCount: number, ropeKind: string | null = null) {
  return {
    heightM: record.segments[segmentCount - 1].endHeightM,
    settledSegments: record.segments.slice(0, settledCount),
    openSegments: record.segments.slice(settledCount, segmentCount),
    rope: { kind: ropeKind },
  };
}

test("successive calls end with the figures of the stored climb", () => {
  const calculateFigures = createLiveFiguresCalculator();
  calculateFigures(createState(0, 3), options);
  calculateFigures(createState(4, 6), options);
  const figures = calculateFigures(createState(10, 11), options);
  expect(createClimbTimeline(record).getFiguresAt(2_200_000)).toMatchObject(figures);
});

test("a slope change applies to the settled segments", () => {
  const calculateFigures = createLiveFiguresCalculator();
  calculateFigures(createState(4, 5), options);
  const setup = { ...record.climb, slopeDeg: 30 };
  expect(calculateFigures(createState(4, 5), { ...options, setup }).ascentDistanceM).toBe(60);
});

test("segments that reopen are counted once", () => {
  const calculateFigures = createLiveFiguresCalculator();
  calculateFigures(createState(4, 5), options);
  expect(calculateFigures(createState(0, 5), options).ascentDistanceM).toBe(30);
});

test("a stop stays inside the pitch while the rope gauge runs", () => {
  const figures = createLiveFiguresCalculator()(createState(0, 5, "pitch"), options);
  expect(figures).toMatchObject({
    state: "rest",
    pitchNo: 1,
    latestRunDistanceM: 30,
    restCount: 1,
  });
});

test.each([
  [120, 1],
  [400, null],
])("%i s into a stop that the tracker detects, pitchNo is %s", (stopS, expected) => {
  const samples = sampleReadings(
    buildTrace([
      [200, 20],
      [stopS, 0],
    ]),
  );
  const tracker = restoreTracker(DEFAULT_TRACKER_CONFIG, {
    samples,
    pitchMarkTimes: [],
    pauseTimes: [],
  });
  expect(createLiveFiguresCalculator()(tracker.getState(), options).pitchNo).toBe(expected);
});

test("a pause is idle", () => {
  const figures = createLiveFiguresCalculator()(createState(0, 2), { ...options, isIdle: true });
  expect(figures).toMatchObject({ state: "idle", stateDurationMs: 0 });
});

test("a reference plan is ignored when another pitch count is planned", () => {
  const figures = createLiveFiguresCalculator()(createState(0, 2), {
    ...options,
    setup: { ...record.climb, plannedPitches: 5 },
    referencePlan: createReferencePlan(createClimbTimeline(record)),
  });
  expect(figures).toMatchObject({ referencePitchDistanceM: null, toTop: { count: 4 } });
});
