export interface ImportSource {
  fileUri: string;
}

/** Returns null for a URL that holds no climb, such as a development build's launch URL. */
export function parseIncomingUrl(url: string): ImportSource | null {
  return /^(content|file):/.test(url) ? { fileUri: url } : null;
}
