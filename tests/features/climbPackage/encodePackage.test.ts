import { gunzipSync } from "node:zlib";

import { decodeGzippedPackage } from "@/features/climbPackage/decodePackage";
import { encodeGzippedPackage, encodePackage } from "@/features/climbPackage/encodePackage";
import { createClimbRecord } from "@dev/scenarios/createClimbRecord";
import { generateScenario } from "@dev/scenarios/generateScenario";

import { buildFixtureRecord, FIXTURE_TEXT } from "./packageFixture";

async function encodeAsText(record) {
  return Buffer.from(await encodePackage(record)).toString();
}

test("a record encodes to the bytes of the version 1 fixture", async () => {
  expect(await encodeAsText(buildFixtureRecord())).toBe(FIXTURE_TEXT);
});

test("the order of a record's keys doesn't change the bytes", async () => {
  const reverseKeys = (value) => Object.fromEntries(Object.entries(value).reverse());
  const { climb, segments, samples } = buildFixtureRecord();
  const record = {
    climb: reverseKeys({ ...climb, detectionSettings: reverseKeys(climb.detectionSettings) }),
    segments: segments.map(reverseKeys),
    samples: samples.map(reverseKeys),
  };
  expect(await encodeAsText(record)).toBe(FIXTURE_TEXT);
});

test("the cloud fields are omitted", async () => {
  const record = buildFixtureRecord({ cloudId: "any", cloudSyncedAt: "2026-06-14T10:00:00.000Z" });
  expect(await encodeAsText(record)).toBe(FIXTURE_TEXT);
});

test("the gzip header holds no modification time", async () => {
  const gzipBytes = await encodeGzippedPackage(buildFixtureRecord());
  expect([...gzipBytes.subarray(4, 8)]).toEqual([0, 0, 0, 0]);
});

test("zlib decompresses a package of many slices to its JSON", async () => {
  const record = createClimbRecord(generateScenario("multiPitch", { durationS: 7200 }));
  const actual = gunzipSync(await encodeGzippedPackage(record)).toString();
  expect(actual).toBe(await encodeAsText(record));
});

test.each(["multiPitch", "sport", "canyon", "alpine", "stationary"])(
  "a recorded %s day survives a gzipped round trip",
  async (kind) => {
    const record = createClimbRecord(generateScenario(kind, { pitchCount: 2, durationS: 5400 }));
    expect(await decodeGzippedPackage(await encodeGzippedPackage(record))).toEqual(record);
  },
);

test("a climb that was stopped before its first sample survives a round trip", async () => {
  const record = { ...buildFixtureRecord(), segments: [], samples: [] };
  expect(await decodeGzippedPackage(await encodeGzippedPackage(record))).toEqual(record);
});

test("72 hours of the longest possible samples fit the size limit", async () => {
  const sample = {
    t: 9_999_999_999,
    pressureHpa: 1099.999,
    heightM: -14_399.99,
    lat: -89.999999,
    lon: -179.999999,
    gpsAccM: 99_999,
  };
  const record = { ...buildFixtureRecord(), samples: Array(72 * 3600).fill(sample) };
  expect((await encodePackage(record)).length).toBeLessThan(32 * 1024 * 1024);
});

test("a record past the size limit is refused", async () => {
  const record = buildFixtureRecord({ note: "x".repeat(32 * 1024 * 1024) });
  await expect(encodePackage(record)).rejects.toMatchObject({ code: "tooLarge" });
});
