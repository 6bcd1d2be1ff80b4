import { createLogItems } from "@/features/climbs/logItems";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";

function createItems(steps, filter) {
  return createLogItems(createClimbTimeline(buildSegmentedRecord(steps)).logEntries, filter);
}

function describeDiagram(steps) {
  return createItems(steps, "pitch").flatMap(({ entry, line }) =>
    line.indexInRoute === 0 ? [entry.key, "ground"] : [entry.key],
  );
}

test("the whole log is in time order", () => {
  const keys = createItems(TWO_PITCH_DAY.slice(0, 8), "all").map(({ entry }) => entry.key);

  expect(keys).toEqual(["rest-1", "pitch-1", "rest-2", "pitch-2", "rest-3", "rappel-1"]);
});

test("a filter keeps one kind of entry", () => {
  const keys = createItems(TWO_PITCH_DAY, "rappel").map(({ entry }) => entry.key);

  expect(keys).toEqual(["rappel-1", "rappel-2"]);
});

describe("the pitch diagram", () => {
  test("stacks a route's pitches from the ground up", () => {
    expect(describeDiagram(TWO_PITCH_DAY)).toEqual(["pitch-2", "pitch-1", "ground"]);
  });

  test("starts a new route after a lower-off, despite weather drift", () => {
    const diagram = describeDiagram([
      ["P1", 100, 20],
      ["R1", 20, -20],
      ["rest", 600, 6],
      ["P2", 100, 25],
    ]);

    expect(diagram).toEqual(["pitch-1", "ground", "pitch-2", "ground"]);
  });

  test("starts a new route after a lower-off and a walk uphill", () => {
    const diagram = describeDiagram([
      ["P1", 100, 20],
      ["R1", 20, -20],
      ["gap", 900, 40],
      ["P2", 100, 25],
    ]);

    expect(diagram).toEqual(["pitch-1", "ground", "pitch-2", "ground"]);
  });

  test("starts a new route after a walk down during a pause", () => {
    const diagram = describeDiagram([
      ["P1", 100, 20],
      ["gap", 900, -20],
      ["P2", 100, 25],
    ]);

    expect(diagram).toEqual(["pitch-1", "ground", "pitch-2", "ground"]);
  });

  test("continues a route after a short rappel", () => {
    const diagram = describeDiagram([
      ["P1", 100, 40],
      ["P2", 100, 30],
      ["R1", 20, -20],
      ["P3", 100, 25],
    ]);

    expect(diagram).toEqual(["pitch-3", "pitch-2", "pitch-1", "ground"]);
  });

  test("scales each pitch to the longest", () => {
    const steps = [
      ["P1", 100, 40],
      ["P2", 100, 10],
    ];

    expect(createItems(steps, "pitch").map(({ line }) => line.lengthRatio)).toEqual([0.25, 1]);
  });

  test("gives a single pitch of no length the ratio 0", () => {
    expect(createItems([["P1", 100, 0]], "pitch")[0].line.lengthRatio).toBe(0);
  });
});
