import { createLiveProfile } from "@/features/recording/session/liveProfile";

function buildSegment(type, [startT, endT], [startHeightM, endHeightM]) {
  return { type, startT, endT, startHeightM, endHeightM };
}

test("is empty before the first sample", () => {
  expect(createLiveProfile({ settledSegments: [], openSegments: [] })).toEqual([]);
});

test("runs through the settled and open segments to the last sample", () => {
  const profile = createLiveProfile({
    settledSegments: [buildSegment("climb", [0, 2048], [0, 10])],
    openSegments: [buildSegment("rappel", [2048, 3000], [10, 4])],
  });

  expect(profile).toEqual([
    { t: 0, heightM: 0, type: "climb" },
    { t: 1024, heightM: 5, type: "climb" },
    { t: 2048, heightM: 10, type: "rappel" },
    { t: 3000, heightM: 4, type: "rappel" },
  ]);
});

test("leaves a gap undrawn", () => {
  const profile = createLiveProfile({
    settledSegments: [],
    openSegments: [
      buildSegment("rest", [0, 1500], [0, 0]),
      buildSegment("rest", [3000, 4000], [0, 0]),
    ],
  });

  expect(profile.map(({ type }) => type)).toEqual(["rest", null, "rest", "rest"]);
});

test("has under 100 points after 72 hours", () => {
  const openSegments = [buildSegment("rest", [0, 72 * 3_600_000], [0, 0])];

  expect(createLiveProfile({ settledSegments: [], openSegments }).length).toBeLessThan(100);
});
