import { createClimbSearch } from "@/features/climbs/climbSearch";

import { buildOverview } from "./buildOverview";

const NAMES = ["Céüse laps", "Große Zinne", "Bjørn's Pillar", "Mont Blanc (N face)", "İnce Kaya"];
const searchClimbs = createClimbSearch(NAMES.map((name) => buildOverview({ name })));
const searchNames = (query) => searchClimbs(query).map(({ climb }) => climb.name);

test.each([
  ["case", "ZINNE", "Große Zinne"],
  ["accents in the name", "ceuse", "Céüse laps"],
  ["accents in the query", "láps", "Céüse laps"],
  ["decomposed accents", "Ce\u0301u\u0308se", "Céüse laps"],
  ["a sharp s", "grosse", "Große Zinne"],
  ["a stroke through a letter", "bjorn", "Bjørn's Pillar"],
  ["a dotted capital I", "ince", "İnce Kaya"],
  ["a curly apostrophe", "Bjørn’s", "Bjørn's Pillar"],
  ["surrounding spaces", "  laps ", "Céüse laps"],
  ["word order", "face mont", "Mont Blanc (N face)"],
  ["a hyphen in place of a space", "mont-blanc", "Mont Blanc (N face)"],
])("ignores %s", (_difference, query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test("treats regular expression syntax as text", () => {
  expect(searchNames("(n")).toEqual(["Mont Blanc (N face)"]);
});

test("requires every word", () => {
  expect(searchNames("mont zinne")).toEqual([]);
});

test("returns every climb for a blank query", () => {
  expect(searchNames(" ")).toEqual(NAMES);
});
