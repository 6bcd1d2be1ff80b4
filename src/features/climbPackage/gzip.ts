import { sum } from "d3-array";
import { Gunzip, Gzip } from "fflate";

import { assertSizeLimit, MAX_GZIP_BYTES, MAX_JSON_BYTES, PackageError } from "./packageError";
import { processInSlices, type ProgressListener } from "./slices";

const COMPRESSION_SLICE_BYTES = 32 * 1024;
/** Deflate expands at most 1032 times, so one slice produces at most about 1 MiB. */
const DECOMPRESSION_SLICE_BYTES = 1024;

export async function compressBytes(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  // `mtime` 0 omits the current time from the header, so equal input gives equal output.
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  await processInSlices(
    bytes.length,
    COMPRESSION_SLICE_BYTES,
    (startIndex, endIndex) =>
      gzip.push(bytes.subarray(startIndex, endIndex), endIndex === bytes.length),
    onProgress,
  );
  const gzipBytes = concatenateChunks(chunks);
  assertSizeLimit(gzipBytes.length, MAX_GZIP_BYTES);
  return gzipBytes;
}

/** Stops as soon as the output exceeds `MAX_JSON_BYTES`. */
export async function decompressBytes(
  gzipBytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  assertSizeLimit(gzipBytes.length, MAX_GZIP_BYTES);
  const chunks: Uint8Array[] = [];
  let outputSizeBytes = 0;
  const gunzip = new Gunzip((chunk) => {
    chunks.push(chunk);
    outputSizeBytes += chunk.length;
  });

  function decompressSlice(startIndex: number, endIndex: number): void {
    try {
      gunzip.push(gzipBytes.subarray(startIndex, endIndex), endIndex === gzipBytes.length);
    } catch (cause) {
      throw new PackageError("invalidGzip", { cause });
    }
    assertSizeLimit(outputSizeBytes, MAX_JSON_BYTES);
  }

  await processInSlices(gzipBytes.length, DECOMPRESSION_SLICE_BYTES, decompressSlice, onProgress);
  return concatenateChunks(chunks);
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sum(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
