import { z } from "zod";

import { SHARE_CODE_PATTERN } from "./cloudClient";

const etagSchema = z.string().regex(/^"[0-9a-f]{64}"$/);
const dateTimeSchema = z.iso.datetime({ offset: true });

const cloudClimbSchema = z.object({
  cloudId: z.guid(),
  name: z.string(),
  createdAt: dateTimeSchema,
  revision: z.int(),
  sizeBytes: z.int(),
  etag: etagSchema,
});

export const emptyResponseSchema = z.object({ status: z.literal(204) });

export const listResponseSchema = z.object({
  body: z.object({ climbs: z.array(cloudClimbSchema) }),
});

export const uploadResponseSchema = z.object({ etag: etagSchema });

export const packageResponseSchema = z.object({
  contentType: z.literal("application/gzip"),
  body: z.custom<ArrayBuffer>(Boolean).transform((buffer) => new Uint8Array(buffer)),
});

export const climbResponseSchema = packageResponseSchema.extend({ etag: etagSchema });

export const shareResponseSchema = z.object({
  body: z.object({ code: z.string().regex(SHARE_CODE_PATTERN), expiresAt: dateTimeSchema }),
});

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
