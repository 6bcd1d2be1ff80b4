import { extent } from "d3-array";
import * as fc from "fast-check";

import { decimateHeights } from "@/features/chart/decimateHeights";
import { findHeightExtremes } from "@/features/chart/heightIndex";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";

function decimateRecord(record, bucketCount) {
  const timeline = createClimbTimeline(record);
  return decimateHeights(timeline, { startT: 0, endT: timeline.endT }, bucketCount);
}

describe("decimateHeights", () => {
  it("keeps two points for each bucket, and the start", () => {
    expect(decimateRecord(buildSegmentedRecord([["P1", 10_000, 500]]), 100)).toHaveLength(201);
  });

  it("keeps a peak and a dip of one sample each", () => {
    const record = buildSegmentedRecord([["rest", 10_000, 0]]);
    record.samples[4321].heightM = 7;
    record.samples[8765].heightM = -3;

    expect(decimateRecord(record, 10).filter(({ heightM }) => heightM !== 0)).toEqual([
      { t: 4_321_000, heightM: 7, type: "rest" },
      { t: 8_765_000, heightM: -3, type: "rest" },
    ]);
  });

  it("gives the drop of a rappel that is shorter than a bucket the rappel's state", () => {
    const record = buildSegmentedRecord([
      ["rest", 800, 0],
      ["R1", 50, -25],
      ["rest", 150, 0],
    ]);

    expect(decimateRecord(record, 1)).toEqual([
      { t: 0, heightM: 0, type: "rest" },
      { t: 1000, heightM: 0, type: "rappel" },
      { t: 850_000, heightM: -25, type: "rest" },
      { t: 1_000_000, heightM: -25, type: null },
    ]);
  });

  it("interrupts the line at both edges of a gap", () => {
    const record = buildSegmentedRecord([
      ["P1", 100, 10],
      ["gap", 300, 5],
      ["P2", 100, 10],
    ]);

    expect(decimateRecord(record, 5).filter(({ t }) => t >= 100_000 && t <= 400_000)).toEqual([
      { t: 100_000, heightM: 10, type: null },
      { t: 400_000, heightM: 15, type: "climb" },
    ]);
  });

  it("returns each sample, between interpolated edges, when zoomed in far", () => {
    const timeline = createClimbTimeline(buildSegmentedRecord([["P1", 100, 10]]));

    expect(decimateHeights(timeline, { startT: 10_500, endT: 12_500 }, 100)).toEqual([
      { t: 10_500, heightM: 1.05, type: "climb" },
      { t: 11_000, heightM: 1.1, type: "climb" },
      { t: 12_000, heightM: 1.2, type: "climb" },
      { t: 12_500, heightM: 1.25, type: null },
    ]);
  });

  it("applies the trim and the drift correction", () => {
    const edits = { trimStartT: 20_000, trimEndT: 70_000, driftCorrectionM: -1 };

    expect(decimateRecord(buildSegmentedRecord([["P1", 100, 10]], edits), 1)).toEqual([
      { t: 0, heightM: 0, type: "climb" },
      { t: 1000, heightM: 0.08, type: "climb" },
      { t: 50_000, heightM: 4, type: null },
    ]);
  });

  it("returns no point for a climb without samples", () => {
    expect(decimateRecord(buildSegmentedRecord([]), 100)).toEqual([]);
  });

  it("reads a fraction of the samples after an edit", () => {
    const record = buildSegmentedRecord(TWO_PITCH_DAY);
    const readProperty = jest.fn(Reflect.get);
    const samples = new Proxy(record.samples, { get: readProperty });
    decimateRecord({ ...record, samples }, 2);
    readProperty.mockClear();

    decimateRecord({ ...record, samples, climb: { ...record.climb, trimStartT: 30_000 } }, 2);

    expect(readProperty.mock.calls.length).toBeLessThan(300);
  });
});

describe("findHeightExtremes", () => {
  it("agrees with a scan of every sample in any range", () => {
    const heightsArbitrary = fc.array(fc.integer(), { minLength: 300, maxLength: 300 });
    const property = fc.property(
      heightsArbitrary,
      fc.nat(149),
      fc.nat(150),
      (heightsM, startIndex, extraCount) => {
        const endIndex = startIndex + extraCount + 1;
        const samples = heightsM.map((heightM) => ({ heightM }));

        const { lowest, highest } = findHeightExtremes(samples, startIndex, endIndex);

        expect([lowest.heightM, highest.heightM]).toEqual(
          extent(heightsM.slice(startIndex, endIndex)),
        );
      },
    );
    fc.assert(property, { seed: 4 });
  });
});
