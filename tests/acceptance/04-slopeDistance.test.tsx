import { screen } from "@testing-library/react-native";

import { startLiveRecording, stopLiveRecording } from "@tests/support/liveApp";

describe.each([
  { units: "metric", distance: "34.6 m" },
  { units: "imperial", distance: "113.6 ft" },
])("a 30 m gain at 60° in $units units", ({ units, distance }) => {
  async function climbPitch() {
    const { playSteps } = await startLiveRecording({
      route: { slopeDeg: 60 },
      settings: { units },
    });
    await playSteps([
      [60, 0],
      [300, 30],
      [60, 0],
    ]);
  }

  test(`shows ${distance} climbed on Live`, async () => {
    await climbPitch();

    expect(screen.getByLabelText(`Up: 1 pitch, ${distance}, 0h05`)).toBeOnTheScreen();
  });

  test(`shows ${distance} climbed in Climb detail after Stop`, async () => {
    await climbPitch();

    await stopLiveRecording();

    expect(await screen.findByLabelText(`Distance climbed: ${distance}`)).toBeOnTheScreen();
  });
});
