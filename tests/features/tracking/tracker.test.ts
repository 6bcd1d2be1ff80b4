import { restoreTracker } from "@/features/tracking/restoreTracker";
import { DEFAULT_TRACKER_CONFIG, sampleReadings } from "@dev/scenarios/createClimbRecord";
import { generateScenario } from "@dev/scenarios/generateScenario";

import { climbBy, descendBy, fallBy, restFor, trackSteps } from "./support/trackSteps";

test("each pitch is announced once, when it reaches 4 m", () => {
  const driver = trackSteps([climbBy(10), restFor(60), climbBy(10), restFor(300), climbBy(10)]);

  expect(driver.getEvents("pitchConfirmed")).toMatchObject([
    { pitchNo: 1, second: 42 },
    { pitchNo: 2, second: 602 },
  ]);
});

test("each rappel is announced once", () => {
  const driver = trackSteps([
    descendBy(10),
    restFor(60),
    descendBy(10),
    restFor(300),
    descendBy(10),
  ]);

  expect(driver.getEvents("rappelConfirmed")).toMatchObject([{ rappelNo: 1 }, { rappelNo: 2 }]);
});

test("a pitch that resumes after a long fall is not announced again", () => {
  const driver = trackSteps([climbBy(20), fallBy(10), restFor(60), climbBy(20)]);

  expect(driver.getEventSeconds("pitchConfirmed")).toEqual([42]);
});

test("descending after a re-ascent and a long tangle announces no pitch", () => {
  const driver = trackSteps([descendBy(20), restFor(60), climbBy(5), restFor(200), descendBy(15)]);

  expect(driver.getEvents("pitchConfirmed")).toEqual([]);
});

test.each([
  [0.2, false],
  [1.5, true],
])("with %d m of noise, isNoisy is %s", (noiseM, expected) => {
  const samples = sampleReadings(
    generateScenario("multiPitch", { noiseM, durationS: 300 }).readings,
  );
  const tracker = restoreTracker(DEFAULT_TRACKER_CONFIG, {
    samples,
    pitchMarkTimes: [],
    pauseTimes: [],
  });

  expect(tracker.getState().isNoisy).toBe(expected);
});
