import { createTrack, locateMarker } from "@/features/map/track";
import { createScaleBar, createTrackProjection } from "@/features/map/trackProjection";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { createRandom } from "@dev/scenarios/random";

import { buildTrackedRecord, getNorthboundPosition } from "./buildTrackedRecord";

const UP_AND_DOWN = [
  ["P1", 50, 20],
  ["R1", 49, -20],
];
const PLOT_SIZE = { width: 300, height: 200 };

function buildTrack(steps, getPosition, climbOverrides) {
  return createTrack(createClimbTimeline(buildTrackedRecord(steps, getPosition, climbOverrides)));
}

function projectEndpoints(track) {
  const { projectPoint } = createTrackProjection(track, PLOT_SIZE);
  return [track.start, track.end]
    .map(projectPoint)
    .map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

describe("createTrack", () => {
  it("returns null without fixes", () => {
    expect(buildTrack(UP_AND_DOWN, () => null)).toBeNull();
  });

  it("ignores fixes that the trim hides", () => {
    const getPosition = (second) => (second < 10 ? { lat: 46, lon: 11 } : null);

    expect(buildTrack(UP_AND_DOWN, getPosition, { trimStartT: 10_000 })).toBeNull();
  });

  it("finds the only fix of a long climb", () => {
    const getPosition = (second) => (second === 12_345 ? { lat: 46, lon: 11 } : null);

    expect(buildTrack([["rest", 20_000, 0]], getPosition).points).toEqual([
      { t: 12_345_000, lat: 46, lon: 11, type: "rest" },
    ]);
  });

  it("splits the track by state", () => {
    expect(buildTrack(UP_AND_DOWN, getNorthboundPosition).runs.map(({ type }) => type)).toEqual([
      "climb",
      "rappel",
    ]);
  });

  it("reduces an hour of jitter at a belay to one point", () => {
    const random = createRandom(1);
    const getPosition = () => ({
      lat: 46 + random.getNormal(0.00003),
      lon: 11 + random.getNormal(0.00003),
      gpsAccM: 8,
    });

    expect(buildTrack([["rest", 3600, 0]], getPosition).points).toHaveLength(1);
  });

  it("drops a fix that jumps away for a moment", () => {
    const getPosition = (second) => ({ lat: second === 42 ? 46.01 : 46, lon: 11 });

    expect(buildTrack(UP_AND_DOWN, getPosition).latSpanDeg).toBe(0);
  });

  it("merges inaccurate first fixes into the accurate ones that follow", () => {
    const getPosition = (second) =>
      second < 10 ? { lat: 46.0005, lon: 11, gpsAccM: 80 } : { lat: 46, lon: 11 };

    expect(buildTrack(UP_AND_DOWN, getPosition).start.lat).toBeCloseTo(46, 5);
  });

  it("keeps under 600 points of 72 hours of movement", () => {
    expect(buildTrack([["rest", 259_199, 0]], getNorthboundPosition).points).toHaveLength(596);
  });
});

describe("locateMarker", () => {
  const timeline = createClimbTimeline(buildTrackedRecord(UP_AND_DOWN, getNorthboundPosition));
  const track = createTrack(timeline);

  it.each([
    ["stays at the start before the first point", 0, 46.00004, "climb"],
    ["interpolates between two points", 60_000, 46.0012, "rappel"],
    ["stays at the end after the last point", 99_000, 46.00194, "rappel"],
  ])("%s", (_name, t, lat, type) => {
    expect(locateMarker(track, timeline, t)).toEqual({
      t,
      lat: expect.closeTo(lat, 6),
      lon: 11,
      type,
    });
  });
});

describe("createTrackProjection", () => {
  it("puts north at the top", () => {
    expect(projectEndpoints(buildTrack(UP_AND_DOWN, getNorthboundPosition))).toEqual([
      [150, 160],
      [150, 20],
    ]);
  });

  it("centres a track of one point", () => {
    expect(projectEndpoints(buildTrack(UP_AND_DOWN, () => ({ lat: 46, lon: 11 })))).toEqual([
      [150, 90],
      [150, 90],
    ]);
  });

  it("draws an eastward crossing of the antimeridian from left to right", () => {
    const getPosition = (second) => ({ lat: -16.8, lon: second < 50 ? 179.9995 : -179.9995 });

    expect(projectEndpoints(buildTrack(UP_AND_DOWN, getPosition))).toEqual([
      [44, 90],
      [256, 90],
    ]);
  });
});

describe("createScaleBar", () => {
  it.each([
    ["metric", { width: 50, label: "20 m" }],
    ["imperial", { width: 76.2, label: "100 ft" }],
  ])("has a round length in %s units", (units, expected) => {
    expect(createScaleBar(2.5, units)).toEqual(expected);
  });
});
