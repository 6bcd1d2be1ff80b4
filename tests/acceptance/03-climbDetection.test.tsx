import { screen } from "@testing-library/react-native";

import { startLiveRecording } from "@tests/support/liveApp";

test.each([
  { onsetName: "from Start", restS: 0 },
  { onsetName: "after a rest", restS: 60 },
])("a climb of 0.1 m/s $onsetName shows Climbing and pitch 1 within 10 s", async ({ restS }) => {
  const { playSteps } = await startLiveRecording();

  await playSteps([
    [restS, 0],
    [10, 1],
  ]);

  expect(screen.getByText("Climbing")).toBeOnTheScreen();
  expect(screen.getByText("Pitch 1")).toBeOnTheScreen();
});

test("60 s at 0.1 m/s count one pitch", async () => {
  const { playSteps } = await startLiveRecording();

  await playSteps([[60, 6]]);

  expect(screen.getByLabelText(/^Up: 1 pitch,/)).toBeOnTheScreen();
});
