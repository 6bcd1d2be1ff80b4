import { createHash } from "node:crypto";

/** Unlike `crypto.subtle`, this resolves without a turn of the event loop, as fake timers need. */
export function calculateSha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  return Promise.resolve(new Uint8Array(createHash("sha256").update(bytes).digest()).buffer);
}
