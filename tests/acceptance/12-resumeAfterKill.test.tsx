import { screen } from "@testing-library/react-native";

import { findUnfinishedClimb } from "@/features/climbs/repositories/climbRepository";
import { listSamples } from "@/features/climbs/repositories/sampleRepository";
import { killAndRelaunchApp, SCREEN_MODES, startLiveRecording } from "@tests/support/liveApp";
import { pressButton } from "@tests/support/renderApp";

describe.each(SCREEN_MODES)("a kill after 189 s of recording $modeName", ({ isScreenOff }) => {
  async function killInMidPitch() {
    const { services, playSteps } = await startLiveRecording({ isScreenOff });
    await playSteps([
      [60, 0],
      [129, 12.9],
    ]);
    return killAndRelaunchApp(services);
  }

  test("keeps the samples up to the last 10 s", async () => {
    const { database } = await killInMidPitch();

    await pressButton("Resume");

    const samples = await database.runTransaction(async (transaction) =>
      listSamples(transaction, (await findUnfinishedClimb(transaction)).id),
    );
    expect(samples).toHaveLength(180);
  });

  test("Resume returns to Live with the saved pitch, height and time", async () => {
    await killInMidPitch();

    await pressButton("Resume");

    expect(screen.getByText("Pitch 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Above start: 12 m")).toBeOnTheScreen();
    expect(screen.getByLabelText("Elapsed: 2:59")).toBeOnTheScreen();
  });

  test("Finish and keep opens the saved climb", async () => {
    await killInMidPitch();

    await pressButton("Finish and keep");

    expect(await screen.findByLabelText("Height: 12 m")).toBeOnTheScreen();
  });
});
