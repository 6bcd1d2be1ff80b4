import { pairs, range, sum } from "d3-array";
import * as fc from "fast-check";

import { restoreTracker } from "@/features/tracking/restoreTracker";
import { DEFAULT_DETECTION_SETTINGS } from "@/features/tracking/stylePresets";
import { createTracker } from "@/features/tracking/tracker";
import { ROUTE_TYPES } from "@/features/tracking/types";
import { buildHeights } from "@dev/scenarios/buildTrace";
import { DEFAULT_TRACKER_CONFIG, sampleReadings } from "@dev/scenarios/createClimbRecord";
import { createRandom } from "@dev/scenarios/random";
import { simulateSensors } from "@dev/scenarios/simulateSensors";

const sampleIndexes = fc.uniqueArray(fc.nat(900), { maxLength: 5 });

const recordingArbitrary = fc.record({
  steps: fc.array(
    fc.oneof(
      fc.tuple(fc.integer({ min: 1, max: 400 }), fc.constant(0)),
      fc.tuple(fc.integer({ min: 1, max: 150 }), fc.integer({ min: -30, max: 30 })),
    ),
    { minLength: 4, maxLength: 14 },
  ),
  noiseM: fc.constantFrom(0, 0.2, 2.6),
  seed: fc.nat(),
  routeType: fc.constantFrom(...ROUTE_TYPES),
  countPitchAfterEveryRest: fc.boolean(),
  dropouts: fc.array(fc.tuple(fc.nat(900), fc.nat(200)), { maxLength: 3 }),
  markIndexes: sampleIndexes,
  undoIndexes: sampleIndexes,
  pauseIndexes: sampleIndexes,
});

function createSamples({ steps, noiseM, seed, dropouts }) {
  const random = createRandom(seed);
  const sensorOptions = { noiseM, windM: 0, driftMPerHour: 0, spikesPerHour: 20, origin: null };
  return sampleReadings(
    simulateSensors(random, buildHeights(steps), 90, sensorOptions)
      .filter(
        (_, second) =>
          !dropouts.some(([startS, lengthS]) => second > startS && second <= startS + lengthS),
      )
      .map((reading) => ({ ...reading, t: reading.t + random.getUniform(0, 1200) })),
  );
}

function playRecording(recording) {
  const { routeType, countPitchAfterEveryRest } = recording;
  const detectionSettings = { ...DEFAULT_DETECTION_SETTINGS, countPitchAfterEveryRest };
  const config = { ...DEFAULT_TRACKER_CONFIG, routeType, detectionSettings };
  const history = { samples: createSamples(recording), pitchMarkTimes: [], pauseTimes: [] };
  const tracker = createTracker(config);
  const states = history.samples.map((sample, index) => {
    tracker.addSample(sample);
    if (recording.markIndexes.includes(index)) history.pitchMarkTimes.push(tracker.markPitch());
    if (recording.pauseIndexes.includes(index)) history.pauseTimes.push(tracker.startGap());
    if (recording.undoIndexes.includes(index)) {
      tracker.undoPitchMark();
      history.pitchMarkTimes.pop();
    }
    return tracker.getState();
  });
  const { settledSegments, openSegments } = tracker.getState();
  return {
    config,
    history,
    states,
    segmentLists: [tracker.getFinalSegments(), [...settledSegments, ...openSegments]],
  };
}

function assertProperty(checkRecording, overrides = {}) {
  const property = fc.property(recordingArbitrary, (recording) =>
    checkRecording(playRecording({ ...recording, ...overrides })),
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
}

test("segments are ordered, have a positive duration and do not overlap", () => {
  assertProperty(({ segmentLists }) => {
    for (const segments of segmentLists) {
      expect(segments.filter(({ startT, endT }) => !(endT > startT))).toEqual([]);
      expect(pairs(segments).filter(([first, second]) => second.startT < first.endT)).toEqual([]);
    }
  });
});

test("segments cover all recorded time and no gap", () => {
  assertProperty(({ history: { samples, pauseTimes }, segmentLists }) => {
    const gaps = pairs(samples, (first, second) => ({ startT: first.t, endT: second.t })).filter(
      ({ startT, endT }) => endT - startT > 10_000 || pauseTimes.includes(startT),
    );
    for (const segments of segmentLists) {
      const intervals = [...segments, ...gaps].sort(
        (first, second) => first.startT - second.startT,
      );

      expect(pairs(intervals).filter(([first, second]) => second.startT !== first.endT)).toEqual(
        [],
      );
      expect(sum(intervals, ({ startT, endT }) => endT - startT)).toBe(
        samples.at(-1).t - samples[0].t,
      );
    }
  });
});

test("adjacent segments share their boundary height", () => {
  assertProperty(({ segmentLists }) => {
    const adjacentPairs = segmentLists
      .flatMap((segments) => pairs(segments))
      .filter(([first, second]) => first.endT === second.startT);

    expect(
      adjacentPairs.filter(([first, second]) => first.endHeightM !== second.startHeightM),
    ).toEqual([]);
  });
});

test.each(["id", "pitchNo", "rappelNo"])("%s counts up from 1 without omissions", (field) => {
  assertProperty(({ segmentLists }) => {
    for (const segments of segmentLists) {
      const numbers = [...new Set(segments.flatMap((segment) => segment[field] ?? []))];

      expect(numbers).toEqual(range(1, numbers.length + 1));
    }
  });
});

test("segments and states hold only finite numbers", () => {
  assertProperty(({ states, segmentLists }) => {
    const values = [...segmentLists.flat(), ...states, ...states.map(({ rope }) => rope)].flatMap(
      Object.values,
    );

    expect(values.filter((value) => typeof value === "number" && !Number.isFinite(value))).toEqual(
      [],
    );
  });
});

test("settled segments never change while no mark is undone", () => {
  assertProperty(
    ({ states, segmentLists: [finalSegments] }) => {
      for (const settledSegments of new Set(states.map((state) => state.settledSegments))) {
        expect(settledSegments).toEqual(finalSegments.slice(0, settledSegments.length));
      }
    },
    { undoIndexes: [] },
  );
});

test("a tracker restored from the stored history has the identical state", () => {
  assertProperty(
    ({ config, history, states }) => {
      expect(restoreTracker(config, history).getState()).toEqual(states.at(-1));
    },
    { undoIndexes: [] },
  );
});

test("an undone mark leaves the segments of a recording without that mark", () => {
  assertProperty(({ config, history, segmentLists: [finalSegments] }) => {
    expect(restoreTracker(config, history).getFinalSegments()).toEqual(finalSegments);
  });
});
