import { render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createTrack } from "@/features/map/track";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { isNativeMapAvailable, NativeTrackMap } from "@/services/map/NativeTrackMap";
import { buildTrackedRecord, getNorthboundPosition } from "@tests/features/map/buildTrackedRecord";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
}));

async function renderMap(getPosition, marker = null) {
  const record = buildTrackedRecord(
    [
      ["P1", 50, 20],
      ["R1", 49, -20],
    ],
    getPosition,
  );
  await render(<NativeTrackMap track={createTrack(createClimbTimeline(record))} marker={marker} />);
}

function listProps(type) {
  return screen.container.queryAll((element) => element.type === type).map(({ props }) => props);
}

describe("isNativeMapAvailable", () => {
  it.each([
    ["ios", false, true],
    ["android", true, true],
    ["android", false, false],
  ])("on %s with hasGoogleMapsKey %s is %s", (platform, hasGoogleMapsKey, expected) => {
    jest.replaceProperty(Platform, "OS", platform);
    jest.replaceProperty(Constants, "expoConfig", { extra: { hasGoogleMapsKey } });

    expect(isNativeMapAvailable()).toBe(expected);
  });
});

describe("NativeTrackMap", () => {
  it("colours the track by state", async () => {
    await renderMap(getNorthboundPosition);

    expect(listProps("Polyline").map(({ strokeColor }) => strokeColor)).toEqual([
      "#FF8A3D",
      "#4CC9FF",
    ]);
  });

  it("marks the end, the start and the climber", async () => {
    await renderMap(getNorthboundPosition, { t: 50_000, lat: 46.001, lon: 11, type: "climb" });

    expect(listProps("Marker")).toMatchObject([
      { title: "End", coordinate: { latitude: 46.00194, longitude: 11 } },
      { title: "Start", coordinate: { latitude: 46.00004, longitude: 11 } },
      { title: "Climber", coordinate: { latitude: 46.001, longitude: 11 } },
    ]);
  });

  it("shows the surroundings of a track of one point", async () => {
    await renderMap(() => ({ lat: 46, lon: 11 }));

    expect(listProps("MapView")[0].initialRegion).toEqual({
      latitude: 46,
      longitude: 11,
      latitudeDelta: 0.001,
      longitudeDelta: 0.001,
    });
  });

  it("frames a track across the antimeridian the short way", async () => {
    await renderMap((second) => ({ lat: -16.8, lon: second < 50 ? 179.998 : -179.992 }));

    expect(listProps("MapView")[0].initialRegion).toMatchObject({
      longitude: expect.closeTo(-179.997, 6),
      longitudeDelta: expect.closeTo(0.014, 6),
    });
  });
});
