import { formatShareLink, parseShareCode } from "@/features/cloud/shareCode";

/** `shareCode` is null for a share link that holds no valid code. */
export type ImportSource = { fileUri: string } | { shareCode: string | null };

export class InvalidShareLinkError extends Error {}

/** Returns null for a URL that holds no climb, such as a development build's launch URL. */
export function parseIncomingUrl(url: string): ImportSource | null {
  if (/^(content|file):/.test(url)) return { fileUri: url };
  const isShareLink = url.toLowerCase().startsWith(formatShareLink(""));
  return isShareLink ? { shareCode: parseShareCode(url) } : null;
}
