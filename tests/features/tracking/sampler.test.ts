import { createSampler } from "@/features/tracking/sampler";
import { buildTrace } from "@dev/scenarios/buildTrace";
import { sampleReadings } from "@dev/scenarios/createClimbRecord";

const sampleTimes = (times) =>
  sampleReadings(times.map((t) => ({ t, pressureHpa: 1000 }))).map(({ t }) => t);
const sampleHeights = (pressuresHpa) =>
  sampleReadings(
    pressuresHpa.map((pressureHpa, second) => ({ t: second * 1000, pressureHpa })),
  ).map(({ heightM }) => heightM);

test("keeps the first reading of each second", () => {
  expect(sampleTimes([0, 200, 990, 1030.4, 1500, 2010, 5000])).toEqual([0, 1030, 2010, 5000]);
});

test("discards a reading with a negative, earlier or infinite time", () => {
  expect(sampleTimes([-500, 3000, 1000, Infinity, NaN, 4000])).toEqual([3000, 4000]);
});

test.each([NaN, Infinity, 249.9, 1100.1])("discards a pressure of %d hPa", (pressureHpa) => {
  expect(createSampler(1000).addReading({ t: 0, pressureHpa })).toBeNull();
});

test("an invalid reading does not use up its second", () => {
  const sampler = createSampler(1000);
  sampler.addReading({ t: 0, pressureHpa: NaN });

  expect(sampler.addReading({ t: 100, pressureHpa: 1000 })).toMatchObject({ t: 100 });
});

test("rounds pressure, height, coordinates and accuracy on capture", () => {
  const position = { lat: 46.12345678, lon: -11.98765432, accuracyM: 4.6 };

  expect(createSampler(1000).addReading({ t: 0, pressureHpa: 998.76543, position })).toEqual({
    t: 0,
    pressureHpa: 998.765,
    heightM: 10.42,
    lat: 46.123457,
    lon: -11.987654,
    gpsAccM: 5,
  });
});

test("uses the first reading where there is no start pressure", () => {
  expect(sampleHeights([850, 850])).toEqual([0, 0]);
});

test("the five-sample median removes a spike of two samples", () => {
  expect(sampleHeights([1000, 1000, 1000, 990, 990, 1000])).toEqual([0, 0, 0, 0, 0, 0]);
});

test("the median restarts after a gap", () => {
  const samples = sampleReadings([...buildTrace([[5, 0]]), { t: 60_000, pressureHpa: 990 }]);

  expect(samples.at(-1).heightM).toBe(84.7);
});

test("continues the median from stored samples", () => {
  const readings = buildTrace([[10, 10]]);
  const sampler = createSampler(1000, sampleReadings(readings.slice(0, 10)));

  expect(sampler.addReading(readings[10]).heightM).toBe(8);
});
