import type { ClimbOverview } from "./types";

/** Letters that Unicode doesn't decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ð: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

/** Phone keyboards type either straight or curly quotation marks, so neither kind counts. */
const ACCENTS_AND_QUOTES = /[\u0300-\u036f'"‘’“”]/g;

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(ACCENTS_AND_QUOTES, "")
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns a function that selects the climbs whose name contains every word of a query. */
export function createClimbSearch(
  overviews: readonly ClimbOverview[],
): (query: string) => ClimbOverview[] {
  const names = overviews.map(({ climb }) => normalizeText(climb.name));
  return (query) => {
    const words = normalizeText(query).split(/[\s-]+/);
    return overviews.filter((_, index) => words.every((word) => names[index]?.includes(word)));
  };
}
