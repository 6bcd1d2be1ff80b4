export type CloudErrorCode =
  | "notConfigured"
  | "offline"
  | "timeout"
  | "unauthorized"
  | "notFound"
  | "quotaExceeded"
  | "preconditionFailed"
  | "tooLarge"
  | "invalidRequest"
  | "rateLimited"
  | "serverError"
  | "invalidResponse";

export class CloudError extends Error {
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, options?: ErrorOptions) {
    super(`cloud request failed: ${code}`, options);
    this.code = code;
  }
}

export function hasCloudErrorCode(error: unknown, ...codes: CloudErrorCode[]): boolean {
  return error instanceof CloudError && codes.includes(error.code);
}
