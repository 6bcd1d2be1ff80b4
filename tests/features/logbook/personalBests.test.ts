import { findPersonalBests } from "@/features/logbook/personalBests";
import { buildOverview } from "@tests/features/climbs/buildOverview";
import { TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";

function describeBests(overviews) {
  return Object.fromEntries(
    findPersonalBests(overviews).map((best) => [best.kind, [best.value, best.overview.climb.id]]),
  );
}

test("finds each best in its own climb", () => {
  const bests = describeBests([
    buildOverview({ id: "canyon", createdAt: "2026-08-01T09:00:00.000Z" }, [["R1", 60, -55]]),
    buildOverview({ id: "sport", createdAt: "2026-07-01T09:00:00.000Z" }, [["P1", 60, 38]]),
    buildOverview({ id: "multi", createdAt: "2025-06-01T09:00:00.000Z" }, TWO_PITCH_DAY),
  ]);

  expect(bests).toEqual({
    biggestDay: [50, "multi"],
    longestPitch: [38, "sport"],
    longestRappel: [55, "canyon"],
    mostPitches: [2, "multi"],
  });
});

test("the biggest day sums the climbs of one local date", () => {
  const buildClimb = (id, createdAt, heightM) =>
    buildOverview({ id, createdAt, utcOffsetMin: -420 }, [["P1", 60, heightM]]);

  const { biggestDay } = describeBests([
    buildClimb("evening", "2026-07-02T01:00:00.000Z", 30),
    buildClimb("morning", "2026-07-01T15:00:00.000Z", 20),
    buildClimb("earlier", "2026-06-01T15:00:00.000Z", 45),
  ]);

  expect(biggestDay).toEqual([50, "evening"]);
});

test("the earlier climb keeps a best that a later one equals", () => {
  const { mostPitches } = describeBests([
    buildOverview({ id: "later", createdAt: "2026-08-01T09:00:00.000Z" }),
    buildOverview({ id: "earlier", createdAt: "2026-07-01T09:00:00.000Z" }),
  ]);

  expect(mostPitches).toEqual([1, "earlier"]);
});

test("a descent sets only the longest rappel", () => {
  const bests = describeBests([buildOverview({ id: "canyon" }, [["R1", 60, -25]])]);

  expect(bests).toEqual({ longestRappel: [25, "canyon"] });
});

test("a partner's climb sets no best", () => {
  expect(findPersonalBests([buildOverview({ sharedFrom: true })])).toEqual([]);
});
