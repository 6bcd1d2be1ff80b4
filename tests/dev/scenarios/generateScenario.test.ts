import { generateScenario } from "@dev/scenarios/generateScenario";

test("the seed decides the readings", () => {
  const generateReadings = (seed) => generateScenario("sport", { seed, durationS: 60 }).readings;

  expect(generateReadings(3)).toEqual(generateReadings(3));
  expect(generateReadings(3)).not.toEqual(generateReadings(4));
});

test.each(["multiPitch", "sport", "canyon", "alpine"])(
  "a %s day starts moving within 20 s",
  (kind) => {
    expect(generateScenario(kind, { durationS: 60 }).labels[0].startT).toBeLessThan(20_000);
  },
);

test("durationS repeats the day to fill 72 hours", () => {
  const { readings, labels } = generateScenario("multiPitch", { durationS: 259_200, origin: null });

  expect(readings.at(-1).t).toBe(259_199_000);
  expect(labels.at(-1).endT).toBeGreaterThan(257_000_000);
});

test("full-length rigging gives rappels longer than half the rope", () => {
  const { labels } = generateScenario("multiPitch", { setup: { rappelRigging: "fullLength" } });

  expect(labels.at(-1).heightM).toBeGreaterThan(30);
});
