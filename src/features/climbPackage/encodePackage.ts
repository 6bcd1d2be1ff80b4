import { compressBytes } from "./gzip";
import { assertSizeLimit, MAX_JSON_BYTES } from "./packageError";
import {
  climbSchema,
  detectionSettingsSchema,
  FORMAT_VERSION,
  pitchAnnotationSchema,
  sampleSchema,
  segmentSchema,
  type ClimbPackage,
} from "./packageSchema";
import { processInSlices, scaleProgress, type ProgressListener } from "./slices";

const ROWS_PER_SLICE = 1000;

// Given a key list, JSON.stringify writes only those keys, in that order, at every depth.
const CLIMB_KEYS = [climbSchema, detectionSettingsSchema, pitchAnnotationSchema].flatMap(
  ({ shape }) => Object.keys(shape),
);
const SEGMENT_KEYS = Object.keys(segmentSchema.shape);
const SAMPLE_KEYS = Object.keys(sampleSchema.shape);

/**
 * Encodes all of `record` as `.climb.json`. Equal records give equal bytes. Throws a
 * `PackageError` if the result exceeds the size limit.
 */
export async function encodePackage(
  record: ClimbPackage,
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  const { versionHashes } = record;
  const header = JSON.stringify({ formatVersion: FORMAT_VERSION, versionHashes }).slice(1, -1);
  const climb = JSON.stringify(record.climb, CLIMB_KEYS);
  const segments = await stringifyRows(record.segments, SEGMENT_KEYS);
  const samples = await stringifyRows(record.samples, SAMPLE_KEYS, onProgress);
  const bytes = new TextEncoder().encode(
    `{${header},"climb":${climb},"segments":${segments},"samples":${samples}}`,
  );
  assertSizeLimit(bytes.length, MAX_JSON_BYTES);
  return bytes;
}

export async function encodeGzippedPackage(
  record: ClimbPackage,
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await encodePackage(record, scaleProgress(onProgress, 0, 0.1));
  return compressBytes(bytes, scaleProgress(onProgress, 0.1, 1));
}

async function stringifyRows(
  rows: readonly object[],
  keys: string[],
  onProgress?: ProgressListener,
): Promise<string> {
  const fragments: string[] = [];
  await processInSlices(
    rows.length,
    ROWS_PER_SLICE,
    (startIndex, endIndex) =>
      fragments.push(JSON.stringify(rows.slice(startIndex, endIndex), keys).slice(1, -1)),
    onProgress,
  );
  return `[${fragments.join(",")}]`;
}
