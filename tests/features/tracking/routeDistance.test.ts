import { calculateRouteDistance } from "@/features/tracking/routeDistance";

test.each([
  [90, 30],
  [60, 34.64],
  [45, 42.43],
  [10, 172.76],
])("30 m of height at %d° is %d m along the route", (slopeDeg, expectedM) => {
  expect(calculateRouteDistance(30, slopeDeg)).toBeCloseTo(expectedM, 2);
});

test("a slope under 10° computes as 10°", () => {
  expect(calculateRouteDistance(30, 0)).toBeCloseTo(172.76, 2);
});
