import { findOnset, findStop } from "@/features/tracking/detection/breakpoint";
import { createHeightSeries } from "@/features/tracking/detection/heightSeries";

const OPTIONS = { startIndex: 0, endIndex: 9, direction: 1, smoothingS: 1 } as const;

function createSeries(heightsM) {
  const series = createHeightSeries(0);
  heightsM.forEach((heightM, second) => series.appendPoint(second * 1000, heightM));
  return series;
}

test("an onset has the index where the slope begins and the median height of the stop", () => {
  const series = createSeries([5.1, 4.9, 5, 5.2, 4.8, 5, 5, 6, 7, 8]);

  expect(findOnset(series, OPTIONS)).toMatchObject({ index: 6, heightM: expect.closeTo(5) });
});

test("a stop has the index where the slope ends and the median height after it", () => {
  const series = createSeries([0, 1, 2, 3, 3.1, 2.9, 3, 3.2, 2.8, 3]);

  expect(findStop(series, OPTIONS)).toMatchObject({ index: 3, heightM: expect.closeTo(3) });
});
