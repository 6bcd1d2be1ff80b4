import { createSpikeFilter } from "@/features/tracking/detection/spikeFilter";

function filterHeights(heightsM) {
  const acceptPoint = createSpikeFilter();
  return heightsM.filter((heightM, second) => acceptPoint({ t: second * 1000, heightM }, 1));
}

test("rejects a spike of four seconds", () => {
  expect(filterHeights([0, 6, 6, 6, 6, 0.1])).toEqual([0, 0.1]);
});

test("passes a fall in its sixth second", () => {
  expect(filterHeights([0, -5, -5, -5, -5, -5, -5.1])).toEqual([0, -5.1]);
});

test("passes a rappel that accelerates to 3 m/s", () => {
  expect(filterHeights([0, -1, -3, -6, -9])).toEqual([0, -1, -3, -6, -9]);
});
