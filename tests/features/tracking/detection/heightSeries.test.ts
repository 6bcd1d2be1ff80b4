import { createHeightSeries } from "@/features/tracking/detection/heightSeries";

function createSeriesWithDropout() {
  const series = createHeightSeries(10_400);
  series.appendPoint(10_400, 2);
  series.appendPoint(14_100, 6);
  return series;
}

test("interpolates the seconds of a short dropout", () => {
  expect(createSeriesWithDropout().getHeights(0, 4)).toEqual([2, 3, 4, 5, 6]);
});

test("averages the heights that end a given time ago", () => {
  expect(createSeriesWithDropout().getTrailingMean(2, 1)).toBe(4.5);
});

test("a mean that reaches before the first sample uses the heights that exist", () => {
  expect(createSeriesWithDropout().getTrailingMean(60)).toBe(4);
});

test("the time of a height excludes the delay of the median", () => {
  expect(createSeriesWithDropout().getTime(4)).toBe(12_400);
});
