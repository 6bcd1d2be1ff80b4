import { screen } from "@testing-library/react-native";

import { startLiveRecording, stopLiveRecording } from "@tests/support/liveApp";
import { pressControl } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

async function climbWithLocationDenied() {
  const services = createTestServices();
  services.locationSource.permission.status = "denied";
  const { playSteps } = await startLiveRecording({ services, route: { plannedHeightM: 50 } });
  await playSteps(
    [
      [60, 0],
      [200, 20],
      [60, 0],
    ],
    { lat: 46.5, lon: 11.8, accuracyM: 5 },
  );
}

test("with location denied, every figure works", async () => {
  await climbWithLocationDenied();

  const labels = screen.getAllByRole("group").map((figure) => figure.props["aria-label"]);
  expect(labels).toEqual([
    "Above start: 20 m",
    "Rope out: 20.0 of 60 m",
    "Up: 1 pitch, 20.0 m, 0h03",
    "Down: 0 rappels, 0.0 m, 0h00",
    "Rest: 1 rest, 0h02",
    "To top: 30 m, 0h05",
    "To base: 2 rappels, 50 m, 0h04",
    "Elapsed: 5:19",
    "This pitch: 20 m",
    "m/min: 6.0",
    "kcal: 35",
  ]);
});

test("with location denied, the map reads No track", async () => {
  await climbWithLocationDenied();

  await stopLiveRecording();
  await pressControl("radio", "Map");

  expect(await screen.findByText("No track")).toBeOnTheScreen();
});
