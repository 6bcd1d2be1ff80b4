import { z } from "zod";

import type { Sample, Segment } from "@/features/tracking/types";

import { PackageError } from "./packageError";
import {
  envelopeSchema,
  FORMAT_VERSION,
  formatVersionSchema,
  headerSchema,
  sampleSchema,
  segmentSchema,
  type ClimbPackage,
} from "./packageSchema";
import { processInSlices, type ProgressListener } from "./slices";

const ROWS_PER_SLICE = 250;

/** Converts parsed JSON to a record, dropping unknown fields, or throws a `PackageError`. */
export async function validatePackage(
  document: unknown,
  onProgress: ProgressListener,
): Promise<ClimbPackage> {
  const { data: header } = headerSchema.safeParse(document);
  if (!header) throw new PackageError("notAPackage");
  const formatVersion = parseValue(formatVersionSchema, header.formatVersion, ["formatVersion"]);
  if (formatVersion > FORMAT_VERSION) throw new PackageError("newerVersion");

  const envelope = parseValue(envelopeSchema, document, []);
  const segments = await parseRows(segmentSchema, envelope.segments, "segments");
  assertSegmentSequence(segments);
  const samples = await parseRows(sampleSchema, envelope.samples, "samples", onProgress);
  assertSampleOrder(samples);
  const climb = { ...envelope.climb, cloudId: null, cloudSyncedAt: null };
  return { ...envelope, climb, segments, samples };
}

function parseValue<Value>(schema: z.ZodType<Value>, input: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new PackageError("invalidValue", {
    path: z.core.toDotPath([...path, ...(result.error.issues[0]?.path ?? [])]),
    cause: result.error,
  });
}

async function parseRows<Row>(
  schema: z.ZodType<Row>,
  inputs: readonly unknown[],
  fieldName: string,
  onProgress?: ProgressListener,
): Promise<Row[]> {
  const rows: Row[] = [];

  function parseSlice(startIndex: number, endIndex: number): void {
    for (let index = startIndex; index < endIndex; index++) {
      rows.push(parseValue(schema, inputs[index], [fieldName, index]));
    }
  }

  await processInSlices(inputs.length, ROWS_PER_SLICE, parseSlice, onProgress);
  return rows;
}

function assertSegmentSequence(segments: readonly Segment[]): void {
  const ids = new Set<number>();
  let previousEndT = 0;
  segments.forEach(({ id, startT, endT }, index) => {
    const path = `segments[${index}]`;
    if (startT < previousEndT) throw new PackageError("overlappingSegments", { path });
    if (ids.has(id)) throw new PackageError("invalidValue", { path: `${path}.id` });
    ids.add(id);
    previousEndT = endT;
  });
}

function assertSampleOrder(samples: readonly Sample[]): void {
  let previousT = -1;
  samples.forEach(({ t }, index) => {
    if (t <= previousT) throw new PackageError("unorderedSamples", { path: `samples[${index}]` });
    previousT = t;
  });
}
