/** Spaces, ASCII and typographic dashes, and the invisible marks that messengers insert. */
const SEPARATOR_PATTERN = /[\s\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212-]/g;

/** Uppercases `text` and removes its separators. No code has O, I or L, so they become 0 and 1. */
export function normalizeCode(text: string): string {
  return text.replace(SEPARATOR_PATTERN, "").toUpperCase().replace(/O/g, "0").replace(/[IL]/g, "1");
}

/** Splits `code` into uppercase groups of four characters. */
export function splitIntoGroups(code: string): string[] {
  return code.toUpperCase().match(/.{1,4}/g) ?? [];
}

/** Formats as `7 F 2 C, 0 0 A 1`, so that a screen reader speaks each character. */
export function spellCode(code: string): string {
  return splitIntoGroups(code)
    .map((group) => [...group].join(" "))
    .join(", ");
}
