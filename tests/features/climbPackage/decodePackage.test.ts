import { gzipSync } from "node:zlib";

import { decodeGzippedPackage, decodePackage } from "@/features/climbPackage/decodePackage";
import { summarizeClimb } from "@/features/tracking/timeline/summarizeClimb";

import { buildFixtureRecord, buildFixtureText, FIXTURE_TEXT } from "./packageFixture";

const MEBIBYTE = 1024 * 1024;

function decodeText(text) {
  return decodePackage(Buffer.from(text));
}

function transformObjects(transform) {
  const isObject = (value) => value !== null && typeof value === "object" && !Array.isArray(value);
  return JSON.stringify(
    JSON.parse(FIXTURE_TEXT, (_key, value) => (isObject(value) ? transform(value) : value)),
  );
}

test("the version 1 fixture gives its original figures", async () => {
  expect(summarizeClimb(await decodeText(FIXTURE_TEXT)).summary).toMatchObject({
    heightM: 30,
    durationMs: 70_000,
    longestPitchM: 34.64,
    longestRappelM: 30,
    hasTrack: true,
  });
});

test.each([
  ["a byte-order mark", `\uFEFF${FIXTURE_TEXT}`],
  ["tab indentation", JSON.stringify(JSON.parse(FIXTURE_TEXT), null, "\t")],
  ["CRLF", `${JSON.stringify(JSON.parse(FIXTURE_TEXT), null, 2)}\n`.replaceAll("\n", "\r\n")],
  ["escaped non-ASCII text", FIXTURE_TEXT.replace("ê", "\\u00ea")],
  ["decimal points on integers", FIXTURE_TEXT.replace(/"t":(\d+)/g, '"t":$1.0')],
  [
    "reversed keys",
    transformObjects((value) => Object.fromEntries(Object.entries(value).reverse())),
  ],
  ["unknown fields", transformObjects((value) => ({ ...value, editedBy: "Sam" }))],
  ["a fractional segment time", buildFixtureText("segments[1].startT", 10_000.4)],
  ["a cloud id", buildFixtureText("climb.cloudId", "7b0c5e1a-3f42-4d8b-9a67-2c1e8f5d4b90")],
  ["an uppercase id", buildFixtureText("climb.id", "7B0C5E1A-3F42-4D8B-9A67-2C1E8F5D4B90")],
  ["a space in the start time", buildFixtureText("climb.createdAt", "2026-06-13 06:30:00Z")],
  ["a local start time", buildFixtureText("climb.createdAt", "2026-06-13T08:30:00+02:00")],
])("a file with %s decodes like the original", async (_name, text) => {
  expect(await decodeText(text)).toEqual(buildFixtureRecord());
});

test.each([
  ["climb.routeType", ["single", "multi", "sport", "alpine"]],
  ["climb.rappelRigging", ["doubled", "fullLength"]],
  ["climb.pitchAnnotations[0].role", ["led", "followed", null]],
])("%s accepts each value of version 1", async (path, values) => {
  for (const value of values) {
    const text = buildFixtureText(path, value);
    expect((await decodeText(text)).climb).toMatchObject(JSON.parse(text).climb);
  }
});

test("a character that spans two slices stays whole", async () => {
  const paddingLength = 32 * 1024 - 1 - FIXTURE_TEXT.indexOf("ê");
  const { climb } = await decodeText(" ".repeat(paddingLength) + FIXTURE_TEXT);
  expect(climb.name).toBe("Arête du Diable");
});

test.each([
  ["an empty file", "empty", ""],
  ["a truncated file", "invalidJson", FIXTURE_TEXT.slice(0, -40)],
  ["XML", "invalidJson", "<gpx></gpx>"],
  ["other JSON", "notAPackage", '{"type":"FeatureCollection"}'],
  ["a JSON null", "notAPackage", "null"],
  ["a later version with other fields", "newerVersion", '{"formatVersion":2,"climbs":[]}'],
  ["Latin-1", "invalidEncoding", Buffer.from(FIXTURE_TEXT, "latin1")],
  ["UTF-16", "invalidEncoding", Buffer.from(`\uFEFF${FIXTURE_TEXT}`, "utf16le")],
  ["one byte over 32 MiB", "tooLarge", Buffer.alloc(32 * MEBIBYTE + 1)],
])("%s is rejected as %s", async (_name, code, content) => {
  await expect(decodeText(content)).rejects.toMatchObject({ code });
});

test.each([
  ["formatVersion", "1"],
  ["climb.id", "../other"],
  ["climb.name", undefined],
  ["climb.createdAt", "2026-02-30T06:30:00Z"],
  ["climb.status", "recording"],
  ["climb.slopeDeg", 91],
  ["climb.ropeLengthM", 0],
  ["climb.bodyKg", -70],
  ["climb.trimEndT", 0],
  ["climb.pitchAnnotations[0].role", "soloed"],
  ["climb.pitchMarkTimes", null],
  ["segments[1].endT", 9000],
  ["segments[1].rappelNo", 1],
  ["segments[2].id", 1],
  ["samples", {}],
  ["samples[0].t", -1],
  ["samples[3].pressureHpa", 90_000],
  ["samples[3].heightM", "20"],
  ["samples[3].lat", 90.5],
  ["samples[3].lon", null],
])("%s = %j is rejected with its path", async (path, value) => {
  await expect(decodeText(buildFixtureText(path, value))).rejects.toMatchObject({
    code: "invalidValue",
    path,
  });
});

test.each([
  ["segments", 50_001, buildFixtureRecord().segments[0]],
  ["climb.pitchAnnotations", 1001, buildFixtureRecord().climb.pitchAnnotations[0]],
])("%s with %i elements is rejected", async (path, length, element) => {
  const text = buildFixtureText(path, Array(length).fill(element));
  await expect(decodeText(text)).rejects.toMatchObject({ code: "invalidValue", path });
});

test.each([15_000, 20_000])("a sample at %i ms after one at 20000 ms is rejected", async (t) => {
  await expect(decodeText(buildFixtureText("samples[3].t", t))).rejects.toMatchObject({
    code: "unorderedSamples",
    path: "samples[3]",
  });
});

test("overlapping segments are rejected", async () => {
  await expect(decodeText(buildFixtureText("segments[1].endT", 45_000))).rejects.toMatchObject({
    code: "overlappingSegments",
    path: "segments[2]",
  });
});

test.each([0, 1, 9])("zlib's gzip at level %i decodes like the original", async (level) => {
  const gzipBytes = gzipSync(FIXTURE_TEXT, { level });
  expect(await decodeGzippedPackage(gzipBytes)).toEqual(buildFixtureRecord());
});

test.each([
  ["plain JSON", "invalidGzip", Buffer.from(FIXTURE_TEXT)],
  ["truncated gzip", "invalidGzip", gzipSync(FIXTURE_TEXT).subarray(0, 300)],
  ["one byte over 8 MiB", "tooLarge", Buffer.alloc(8 * MEBIBYTE + 1)],
  ["gzip that expands past 32 MiB", "tooLarge", gzipSync(Buffer.alloc(64 * MEBIBYTE))],
])("in place of a gzipped package, %s is rejected as %s", async (_name, code, bytes) => {
  await expect(decodeGzippedPackage(bytes)).rejects.toMatchObject({ code });
});
