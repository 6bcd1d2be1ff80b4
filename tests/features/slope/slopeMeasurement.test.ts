import { createSlopeAverager } from "@/features/slope/slopeMeasurement";

import { buildTiltReadings } from "./tiltReadings";

function measureSlope(readings) {
  return readings.map(createSlopeAverager()).at(-1);
}

test.each([
  ["flat on its back", { x: 0, y: 0, z: 1 }, 0],
  ["upright on Android", { x: 0, y: 1, z: 0 }, 90],
  ["upright on iOS", { x: 0, y: -1, z: 0 }, 90],
  ["on its back on a slab", { x: 0, y: 0.866, z: 0.5 }, 60],
  ["on its edge on a slab", { x: -0.5, y: 0.866, z: 0 }, 60],
  ["upright with a sensor that reads 3% high", { x: 0, y: 1.03, z: 0 }, 90],
])("a phone %s has the expected slope", (_, acceleration, expectedDeg) => {
  expect(measureSlope([{ timestampMs: 0, ...acceleration }]).slopeDeg).toBe(expectedDeg);
});

test("a zero vector is ignored", () => {
  expect(measureSlope([{ timestampMs: 0, x: 0, y: 0, z: 0 }])).toBeNull();
});

test("the measurement is incomplete before 3 s", () => {
  expect(measureSlope(buildTiltReadings(0, 2900, 70)).isComplete).toBe(false);
});

test("the result is the average of 3 s with its largest deviation", () => {
  expect(measureSlope(buildTiltReadings(0, 3000, 68.5, 71.5))).toEqual({
    slopeDeg: 70,
    deviationDeg: 2,
    progress: 1,
    isComplete: true,
  });
});

test("moving the phone restarts the average", () => {
  const readings = [...buildTiltReadings(0, 1900, 30), ...buildTiltReadings(2000, 3500, 70)];

  expect(measureSlope(readings)).toMatchObject({ slopeDeg: 70, progress: 0.5 });
});
