/** Spaces, ASCII and typographic dashes, and the invisible marks that messengers insert. */
const SEPARATOR_PATTERN = /[\s\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212-]/g;

export function removeSeparators(text: string): string {
  return text.replace(SEPARATOR_PATTERN, "");
}

/** Splits `code` into uppercase groups of four characters. */
export function splitIntoGroups(code: string): string[] {
  return code.toUpperCase().match(/.{1,4}/g) ?? [];
}
