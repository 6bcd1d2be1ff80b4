import { sum } from "d3-array";

import { analyzeTrace } from "@dev/analyze/analyzeTrace";
import { generateScenario } from "@dev/scenarios/generateScenario";

function analyzeDay(kind, options) {
  const { readings, setup, labels } = generateScenario(kind, { ...options, origin: null });
  return { labels, ...analyzeTrace(readings, setup) };
}

const sumHeights = (runs) => sum(runs, ({ heightM }) => heightM);

describe.each([
  { kind: "multiPitch", noiseM: 0.2, pitchCount: 5 },
  { kind: "multiPitch", noiseM: 1.5, pitchCount: 5 },
  { kind: "sport", noiseM: 0.2, pitchCount: 4 },
  { kind: "canyon", noiseM: 0.2, pitchCount: 0 },
  { kind: "alpine", noiseM: 0.2, pitchCount: 10 },
])("a $kind day with $noiseM m of noise", ({ kind, noiseM, pitchCount }) => {
  const { labels, pitches, rappels } = analyzeDay(kind, { seed: 7, noiseM, spikesPerHour: 4 });

  test("has each pitch and rappel detected", () => {
    expect(pitches).toHaveLength(pitchCount);
    expect(rappels).toHaveLength(labels.length - pitchCount);
  });

  test("has a total height within 3% of the truth", () => {
    expect(Math.abs(sumHeights([...pitches, ...rappels]) / sumHeights(labels) - 1)).toBeLessThan(
      0.03,
    );
  });
});

test.each([1, 2, 3, 4, 5])(
  "a 10-pitch day with seed %d has no warning later than 30 s into a belay",
  (seed) => {
    const { labels, ropeWarnings } = analyzeDay("multiPitch", { seed, pitchCount: 10 });
    const isInBelay = ({ t }) =>
      !labels.some(({ startT, endT }) => t >= startT && t <= endT + 30_000);

    expect(ropeWarnings.length).toBeGreaterThan(20);
    expect(ropeWarnings.filter(isInBelay)).toEqual([]);
  },
);

test("three stationary hours with wind, spikes and drift log nothing", () => {
  expect(
    analyzeDay("stationary", { windM: 0.4, spikesPerHour: 4, driftMPerHour: 8 }),
  ).toMatchObject({ pitches: [], rappels: [], ropeWarnings: [] });
});
