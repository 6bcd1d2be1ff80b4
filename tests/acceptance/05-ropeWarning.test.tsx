import { screen } from "@testing-library/react-native";

import { SCREEN_MODES, startLiveRecording } from "@tests/support/liveApp";
import { filterSpokenTexts } from "@tests/support/tracePlayer";

function countWarningTones(services) {
  return services.audioOutput.playedTones.filter((toneName) => toneName === "warning").length;
}

describe.each(SCREEN_MODES)("a 60 m rope with a 5 m margin, $modeName", ({ isScreenOff }) => {
  /** Climbs at 0.2 m/s. The median smoothing lags by 2 s, which is 0.4 m. */
  async function climbTo(heightM) {
    const app = await startLiveRecording({ isScreenOff });
    await app.playSteps([
      [30, 0],
      [1, 0.1],
      [Math.round((heightM - 0.1) / 0.2), heightM - 0.1],
    ]);
    return app;
  }

  test("is silent below 25 m", async () => {
    const { services } = await climbTo(24.9);

    expect(countWarningTones(services)).toBe(0);
  });

  test("plays one tone and one sentence when the pitch reaches 25 m", async () => {
    const { services } = await climbTo(25.5);

    expect(countWarningTones(services)).toBe(1);
    expect(filterSpokenTexts(services, /half rope/)).toEqual(["4 metres to half rope"]);
    expect(screen.getByRole("alert", { name: "4 m to half rope" })).toBeOnTheScreen();
  });

  test("repeats the warning after 15 s and no sooner", async () => {
    const { services, playSteps } = await climbTo(24.9);
    const toneCounts = [];

    for (let second = 0; second < 20; second++) {
      await playSteps([[1, 0.2]]);
      toneCounts.push(countWarningTones(services));
    }

    expect(toneCounts.indexOf(2) - toneCounts.indexOf(1)).toBe(15);
  });
});
