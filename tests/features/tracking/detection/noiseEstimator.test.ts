import { createNoiseEstimator } from "@/features/tracking/detection/noiseEstimator";
import { buildHeights } from "@dev/scenarios/buildTrace";
import { createRandom } from "@dev/scenarios/random";

import { climbBy, descendBy, restFor } from "../support/trackSteps";

const estimateNoise = (heightsM) => heightsM.map(createNoiseEstimator()).at(-1);

test.each([0.15, 2.6])("measures %d m of noise on a climb to within 20 percent", (noiseM) => {
  const random = createRandom(1);
  const heightsM = buildHeights([climbBy(60)]).map((heightM) => heightM + random.getNormal(noiseM));

  expect(Math.abs(estimateNoise(heightsM) / noiseM - 1)).toBeLessThan(0.2);
});

test("changes of speed soon after Start are not noise", () => {
  expect(
    estimateNoise(
      buildHeights([restFor(20), descendBy(10), restFor(20), descendBy(10), restFor(20)]),
    ),
  ).toBeCloseTo(0);
});

test("the estimate recovers within ten minutes after the noise stops", () => {
  const random = createRandom(1);
  const noisyHeightsM = Array.from({ length: 3600 }, () => random.getNormal(2));

  expect(estimateNoise([...noisyHeightsM, ...buildHeights([restFor(600)])])).toBe(0);
});
