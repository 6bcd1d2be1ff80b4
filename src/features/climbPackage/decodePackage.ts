import { decompressBytes } from "./gzip";
import { assertSizeLimit, MAX_JSON_BYTES, PackageError } from "./packageError";
import type { ClimbPackage } from "./packageSchema";
import { processInSlices, scaleProgress, type ProgressListener } from "./slices";
import { validatePackage } from "./validatePackage";

const TEXT_SLICE_BYTES = 32 * 1024;

/**
 * Decodes and validates `.climb.json`, or throws a `PackageError`. The climb's `cloudId` and
 * `cloudSyncedAt` are null.
 */
export async function decodePackage(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ClimbPackage> {
  assertSizeLimit(bytes.length, MAX_JSON_BYTES);
  if (bytes.length === 0) throw new PackageError("empty");
  const text = await decodeText(bytes, scaleProgress(onProgress, 0, 0.1));
  return validatePackage(parseJson(text), scaleProgress(onProgress, 0.2, 1));
}

export async function decodeGzippedPackage(
  gzipBytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ClimbPackage> {
  const bytes = await decompressBytes(gzipBytes, scaleProgress(onProgress, 0, 0.4));
  return decodePackage(bytes, scaleProgress(onProgress, 0.4, 1));
}

/** `TextDecoder` drops a leading byte-order mark. */
async function decodeText(bytes: Uint8Array, onProgress: ProgressListener): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const fragments: string[] = [];

  function decodeSlice(startIndex: number, endIndex: number): void {
    try {
      const stream = endIndex < bytes.length;
      fragments.push(decoder.decode(bytes.subarray(startIndex, endIndex), { stream }));
    } catch (cause) {
      throw new PackageError("invalidEncoding", { cause });
    }
  }

  await processInSlices(bytes.length, TEXT_SLICE_BYTES, decodeSlice, onProgress);
  return fragments.join("");
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new PackageError("invalidJson", { cause });
  }
}
