export const MAX_JSON_BYTES = 32 * 1024 * 1024;
export const MAX_GZIP_BYTES = 8 * 1024 * 1024;

export type PackageErrorCode =
  | "tooLarge"
  | "empty"
  | "invalidGzip"
  | "invalidEncoding"
  | "invalidJson"
  | "notAPackage"
  | "newerVersion"
  | "invalidValue"
  | "unorderedSamples"
  | "overlappingSegments";

export class PackageError extends Error {
  readonly code: PackageErrorCode;
  /** Locates the rejected value, as `samples[12].heightM`. Empty for an error of the whole file. */
  readonly path: string;

  constructor(code: PackageErrorCode, { path = "", cause }: ErrorOptions & { path?: string } = {}) {
    super(path ? `package rejected: ${code} at ${path}` : `package rejected: ${code}`, { cause });
    this.code = code;
    this.path = path;
  }
}

export function assertSizeLimit(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) throw new PackageError("tooLarge");
}

/** Returns the cause of `error` as a sentence for the user. */
export function describePackageError({ code, path }: PackageError): string {
  const descriptions: Record<PackageErrorCode, string> = {
    tooLarge: "It's too large. A climb can be up to 32 MB, or 8 MB in the cloud.",
    empty: "It's empty. Ask for it to be sent again.",
    invalidGzip: "It was damaged on the way. Try again.",
    invalidEncoding: "It isn't a Halfrope climb, or it wasn't saved as UTF-8 text.",
    invalidJson: "It isn't valid JSON. It may be incomplete, or another kind of file.",
    notAPackage: "It isn't a Halfrope climb. Look for a file that ends in .climb.json.",
    newerVersion: "It was made with a newer version of Halfrope. Update the app to open it.",
    invalidValue: `A value is missing, mistyped or out of range: ${path}.`,
    unorderedSamples: `Its samples are out of order: ${path}.`,
    overlappingSegments: `Two parts of its log overlap: ${path}.`,
  };
  return descriptions[code];
}
