import { calculateYearTotals, listLogbookYears } from "@/features/logbook/yearTotals";
import { buildOverview } from "@tests/features/climbs/buildOverview";
import { TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";

describe("calculateYearTotals", () => {
  test("sums the climbs of one year", () => {
    const overviews = [
      buildOverview({ createdAt: "2027-03-05T09:00:00.000Z" }),
      buildOverview({ createdAt: "2026-06-20T09:00:00.000Z" }, TWO_PITCH_DAY),
      buildOverview({ createdAt: "2026-06-13T09:00:00.000Z" }),
      buildOverview({ createdAt: "2026-02-01T09:00:00.000Z" }),
    ];

    expect(calculateYearTotals(overviews, 2026)).toEqual({
      climbCount: 3,
      pitchCount: 4,
      rappelCount: 2,
      ascentHeightM: 70,
      descentHeightM: 50,
      durationMs: 2_220_000,
      monthlyHeightsM: [0, 10, 0, 0, 0, 60, 0, 0, 0, 0, 0, 0],
    });
  });

  test("counts a climb in the year of its local date", () => {
    const overview = buildOverview({ createdAt: "2026-12-31T20:00:00.000Z", utcOffsetMin: 780 });

    expect(calculateYearTotals([overview], 2027).monthlyHeightsM[0]).toBe(10);
  });

  test("omits a partner's climb", () => {
    const overview = buildOverview({ createdAt: "2026-06-13T09:00:00.000Z", sharedFrom: true });

    expect(calculateYearTotals([overview], 2026).climbCount).toBe(0);
  });
});

test("the logbook's years are the current one and those of the user's own climbs", () => {
  const overviews = [
    buildOverview({ createdAt: "2025-08-01T09:00:00.000Z" }),
    buildOverview({ createdAt: "2025-06-01T09:00:00.000Z" }),
    buildOverview({ createdAt: "2024-06-01T09:00:00.000Z", sharedFrom: true }),
    buildOverview({ createdAt: "2021-06-01T09:00:00.000Z" }),
  ];

  expect(listLogbookYears(overviews, 2027)).toEqual([2021, 2025, 2027]);
});
