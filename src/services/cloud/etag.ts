import { formatHex } from "@/lib/formatHex";

export type Sha256Function = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;

export function formatEtag(digest: ArrayBuffer): string {
  return `"${formatHex(new Uint8Array(digest))}"`;
}
