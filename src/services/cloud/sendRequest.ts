import type { z } from "zod";

import { REQUEST_TIMEOUT_MS } from "./cloudClient";
import { CloudError, type CloudErrorCode } from "./cloudError";
import { errorBodySchema } from "./responseSchemas";

const ERROR_CODES_BY_STATUS: Partial<Record<number, CloudErrorCode>> = {
  401: "unauthorized",
  404: "notFound",
  409: "quotaExceeded",
  412: "preconditionFailed",
  413: "tooLarge",
  429: "rateLimited",
};

interface FetchResult {
  response: Response;
  data?: unknown;
  error?: unknown;
}

/**
 * Runs `fetchResult` with the timeout, and parses `{ status, contentType, etag, body }` of its
 * response with `responseSchema`. Converts each failure to a `CloudError`.
 */
export async function sendRequest<Output>(
  responseSchema: z.ZodType<Output>,
  fetchResult: (signal: AbortSignal) => Promise<FetchResult>,
): Promise<Output> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const { response, data, error } = await fetchResult(signal).catch((cause: Error) => {
    throw new CloudError(classifyFetchError(cause, signal), { cause });
  });
  if (!response.ok) throw new CloudError(classifyStatus(response.status, error), { cause: error });

  const result = responseSchema.safeParse({
    status: response.status,
    contentType: response.headers.get("Content-Type"),
    etag: response.headers.get("ETag"),
    body: data,
  });
  if (!result.success) throw new CloudError("invalidResponse", { cause: result.error });
  return result.data;
}

function classifyFetchError(error: Error, signal: AbortSignal): CloudErrorCode {
  // Expo's fetch rejects with the same error class after an abort and after a network failure.
  if (signal.aborted) return "timeout";
  return error.name === "SyntaxError" ? "invalidResponse" : "offline";
}

function classifyStatus(status: number, body: unknown): CloudErrorCode {
  if (status >= 500) return "serverError";
  // A 401 or 404 from a proxy or a captive portal says nothing about the key or the resource.
  if (!errorBodySchema.safeParse(body).success) return "invalidResponse";
  return ERROR_CODES_BY_STATUS[status] ?? "invalidRequest";
}
