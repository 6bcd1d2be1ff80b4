import { runWithScreenOff, SCREEN_MODES, startLiveRecording } from "@tests/support/liveApp";
import { flushPromises } from "@tests/support/playback";
import { filterSpokenTexts } from "@tests/support/tracePlayer";

const settings = { voiceIntervalMin: 1, voiceItems: ["elapsedTime"], triggersEnabled: true };

describe.each(SCREEN_MODES)("a voice interval of 1 min, $modeName", ({ isScreenOff }) => {
  test("speaks three statuses in 3 min", async () => {
    const { services, playSteps } = await startLiveRecording({ settings, isScreenOff });

    await playSteps([[180, 0]]);

    expect(filterSpokenTexts(services, /elapsed/)).toEqual([
      "1 minute elapsed.",
      "2 minutes elapsed.",
      "3 minutes elapsed.",
    ]);
  });

  test("speaks one more for volume-up on a locked phone", async () => {
    const { services, playSteps } = await startLiveRecording({ settings, isScreenOff });
    await playSteps([[180, 0]]);

    await runWithScreenOff(() => {
      services.triggerSource.emit({ type: "press", timestampMs: services.clock.getMonotonicMs() });
      return flushPromises();
    });

    expect(filterSpokenTexts(services, /elapsed/)).toHaveLength(4);
  });
});
