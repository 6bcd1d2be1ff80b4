import {
  assertSizeLimit,
  MAX_JSON_BYTES,
  PackageError,
} from "@/features/climbPackage/packageError";
import type { FileTransfer } from "@/services/fileTransfer/fileTransfer";

/** The system refused access to the file, or the file no longer exists. */
export class FileAccessError extends Error {}

/** Throws a `PackageError`, before reading, for a file past the size limit. */
export async function readPackageFile(
  fileTransfer: FileTransfer,
  uri: string,
): Promise<Uint8Array> {
  try {
    assertSizeLimit(fileTransfer.getFileSize(uri), MAX_JSON_BYTES);
    return await fileTransfer.readFile(uri);
  } catch (cause) {
    if (cause instanceof PackageError) throw cause;
    throw new FileAccessError(`cannot read uri ${uri}`, { cause });
  } finally {
    fileTransfer.releaseFile(uri);
  }
}
