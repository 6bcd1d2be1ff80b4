import { buildSegmentedRecord } from "@tests/features/tracking/buildSegmentedRecord";

/** Builds a record whose samples have the position that `getPosition(second)` returns, if any. */
export function buildTrackedRecord(steps, getPosition, climbOverrides = {}) {
  const record = buildSegmentedRecord(steps, climbOverrides);
  const samples = record.samples.map((sample) => {
    const position = getPosition(sample.t / 1000);
    return position ? { ...sample, gpsAccM: 5, ...position } : sample;
  });
  return { ...record, samples };
}

/** Moves north at 2.2 m/s. */
export function getNorthboundPosition(second) {
  return { lat: 46 + second * 0.00002, lon: 11 };
}
