import { formatStartDate } from "@/features/climbs/climbDates";
import { createClimbListItems } from "@/features/climbs/climbListItems";

import { buildOverview } from "./buildOverview";

function describeItems(overviews) {
  return createClimbListItems(overviews).map(({ type, overview }) =>
    type === "month" ? formatStartDate(overview, "MMMM yyyy") : overview.climb.id,
  );
}

test("puts one heading above the climbs of each month", () => {
  const items = describeItems([
    buildOverview({ id: "a", createdAt: "2027-01-09T09:00:00.000Z" }),
    buildOverview({ id: "b", createdAt: "2027-01-02T09:00:00.000Z" }),
    buildOverview({ id: "c", createdAt: "2026-01-20T09:00:00.000Z" }),
  ]);

  expect(items).toEqual(["January 2027", "a", "b", "January 2026", "c"]);
});

test("uses each climb's local month, also where that reverses the order in UTC", () => {
  const items = describeItems([
    buildOverview({ id: "west", createdAt: "2026-06-01T02:00:00.000Z", utcOffsetMin: -420 }),
    buildOverview({ id: "east", createdAt: "2026-05-31T22:00:00.000Z", utcOffsetMin: 720 }),
  ]);

  expect(items).toEqual(["June 2026", "east", "May 2026", "west"]);
});

test("dates a climb from its trimmed start", () => {
  const climb = { id: "a", createdAt: "2026-05-31T23:59:55.000Z", trimStartT: 6000 };

  expect(describeItems([buildOverview(climb)])).toEqual(["June 2026", "a"]);
});
