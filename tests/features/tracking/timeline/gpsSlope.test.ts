import { estimateGpsSlope } from "@/features/tracking/timeline/gpsSlope";
import { createSampleView } from "@/features/tracking/timeline/sampleView";

import { buildSegmentedRecord } from "../buildSegmentedRecord";

const record = buildSegmentedRecord([["P1", 300, 30]]);
const PITCH_SPAN = { startT: 0, endT: 300_000 };

/** The track runs 30 m east at 60° north. */
function createViewWithTrack(gpsAccM: number) {
  const samples = record.samples.map((sample, index) => ({
    ...sample,
    lat: 60,
    lon: 8 + 0.00054 * (index / 300),
    gpsAccM,
  }));
  return createSampleView({ ...record, samples });
}

test("30 m up and 30 m across is 45°", () => {
  expect(estimateGpsSlope(createViewWithTrack(14), PITCH_SPAN)).toBe(45);
});

test("a displacement within twice the accuracy gives no estimate", () => {
  expect(estimateGpsSlope(createViewWithTrack(16), PITCH_SPAN)).toBeNull();
});

test("a pitch without fixes gives no estimate", () => {
  expect(estimateGpsSlope(createSampleView(record), PITCH_SPAN)).toBeNull();
});
