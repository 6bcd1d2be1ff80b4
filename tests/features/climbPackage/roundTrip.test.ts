import * as fc from "fast-check";

import { decodeGzippedPackage, decodePackage } from "@/features/climbPackage/decodePackage";
import { encodeGzippedPackage, encodePackage } from "@/features/climbPackage/encodePackage";
import { createShareRecord } from "@/features/climbPackage/shareRecord";
import { DEFAULT_SETTINGS } from "@/features/settings/defaults";
import {
  INPUT_RANGES,
  MAX_GRADE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from "@/features/tracking/limits";
import { PRESSURE_RANGE_HPA } from "@/features/tracking/pressure";
import { PITCH_ROLES, RAPPEL_RIGGINGS, ROUTE_TYPES } from "@/features/tracking/types";
import { buildScenario } from "@dev/scenarios/buildTrace";
import { createClimbRecord } from "@dev/scenarios/createClimbRecord";

import { editHistoryArbitrary } from "../editing/editCommands";

function createNumberArbitrary(range) {
  return fc.double({ ...range, noNaN: true });
}

function createTextArbitrary(maxLength) {
  return fc.string({ unit: "binary", maxLength });
}

const climbArbitrary = fc.record({
  id: fc.uuid(),
  name: createTextArbitrary(MAX_NAME_LENGTH),
  utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  routeType: fc.constantFrom(...ROUTE_TYPES),
  rappelRigging: fc.constantFrom(...RAPPEL_RIGGINGS),
  slopeDeg: createNumberArbitrary(INPUT_RANGES.slopeDeg),
  ropeLengthM: createNumberArbitrary(INPUT_RANGES.ropeLengthM),
  plannedHeightM: fc.option(createNumberArbitrary(INPUT_RANGES.plannedHeightM)),
  plannedPitches: fc.option(fc.integer(INPUT_RANGES.plannedPitches)),
  bodyKg: fc.option(createNumberArbitrary(INPUT_RANGES.bodyKg)),
  trimStartT: fc.option(fc.integer({ min: 1, max: 5000 })),
  trimEndT: fc.option(fc.integer({ min: 6000, max: 90_000 })),
  pitchMarkTimes: fc.subarray([3000, 40_000, 41_000, 200_000]),
  note: createTextArbitrary(MAX_NOTE_LENGTH),
  pitchAnnotations: fc.array(
    fc.record({
      t: fc.nat(),
      grade: createTextArbitrary(MAX_GRADE_LENGTH),
      role: fc.constantFrom(null, ...PITCH_ROLES),
      note: createTextArbitrary(MAX_NOTE_LENGTH),
    }),
  ),
});

/** Jumps across the sensors' whole ranges, with jitter, duplicate times and gaps. */
const readingsArbitrary = fc
  .array(
    fc.record({
      t: fc.nat(400_000),
      pressureHpa: createNumberArbitrary(PRESSURE_RANGE_HPA),
      position: fc.option(
        fc.record({
          lat: createNumberArbitrary({ min: -90, max: 90 }),
          lon: createNumberArbitrary({ min: -180, max: 180 }),
          accuracyM: fc.option(fc.nat(5000)),
        }),
      ),
    }),
    { maxLength: 300, size: "max" },
  )
  .map((readings) => readings.toSorted((first, second) => first.t - second.t));

test("any recording, with any setup and annotations, survives a round trip", async () => {
  await fc.assert(
    fc.asyncProperty(climbArbitrary, readingsArbitrary, async (climb, readings) => {
      const record = createClimbRecord({ ...buildScenario([]), readings }, climb);
      expect(await decodeGzippedPackage(await encodeGzippedPackage(record))).toEqual(record);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  ["cloud save", (record) => record],
  ["share", (record) => createShareRecord(record, DEFAULT_SETTINGS)],
])("the %s of a climb survives a round trip after any edits", async (_name, prepareRecord) => {
  await fc.assert(
    fc.asyncProperty(editHistoryArbitrary, async (history) => {
      const record = await prepareRecord(history.record);
      expect(await decodePackage(await encodePackage(record))).toEqual(record);
    }),
    { seed: 1, numRuns: 100 },
  );
});
