import { generateScenario } from "@dev/scenarios/generateScenario";
import { playReadings } from "@tests/support/playback";
import { filterSpokenTexts } from "@tests/support/tracePlayer";

import { recordSteps } from "./testRecorder";

function listWarnings({ services }) {
  return filterSpokenTexts(services, /half rope|rope left|End of rope/i);
}

test("a warning comes with a haptic, even with the spoken status off", async () => {
  const recorder = await recordSteps(
    [
      [30, 0],
      [100, 27],
    ],
    { settings: { voiceIntervalMin: 0 } },
  );

  expect(recorder.services.audioOutput.spokenTexts).toEqual(["Recording", "4 metres to half rope"]);
  expect(recorder.services.haptics.playedPatterns).toEqual(["confirmation", "warning"]);
});

test("with the spoken status on, each new pitch and rappel is announced", async () => {
  const { services } = await recordSteps([
    [30, 0],
    [100, 20],
    [400, 0],
    [100, 20],
    [400, 0],
    [60, -20],
  ]);

  expect(filterSpokenTexts(services, /^(Pitch|Rappel) \d$/)).toEqual([
    "Pitch 1",
    "Pitch 2",
    "Rappel 1",
  ]);
});

test("a mute silences the warnings of the current pitch only", async () => {
  const recorder = await recordSteps([
    [30, 0],
    [50, 10],
  ]);

  await recorder.runCommand("setWarningsMuted", true);
  await recorder.playSteps([
    [100, 25],
    [400, 0],
    [100, 27],
  ]);

  expect(listWarnings(recorder)).toEqual(["4 metres to half rope"]);
});

test("a rope shortened in mid-recording warns earlier", async () => {
  const recorder = await recordSteps([[30, 0]]);

  await recorder.runCommand("adjustSetup", { ropeLengthM: 40 });
  await recorder.playSteps([[100, 17]]);

  expect(listWarnings(recorder)).toEqual(["4 metres to half rope"]);
});

test("a margin widened in mid-recording warns earlier", async () => {
  const recorder = await recordSteps([[30, 0]]);

  await recorder.changeSettings({ ropeWarnMarginM: 10 });
  await recorder.playSteps([[100, 22]]);

  expect(listWarnings(recorder)).toEqual(["9 metres to half rope"]);
});

test("a change to full-length rigging removes the warning at half of the rope", async () => {
  const recorder = await recordSteps([[30, 0]]);

  await recorder.runCommand("adjustSetup", { rappelRigging: "fullLength" });
  await recorder.playSteps([[100, -40]]);

  expect(listWarnings(recorder)).toEqual([]);
});

test.each([1, 2, 3])(
  "on the 10-pitch day of seed %d, no warning sounds later than 30 s into a belay",
  async (seed) => {
    const { setup, readings, labels } = generateScenario("multiPitch", { seed, pitchCount: 10 });
    const { services } = await recordSteps([], { setup, pressuresBeforeStartHpa: [] });
    const warningTimes = [];

    for (const reading of readings) {
      await playReadings(services, [reading]);
      if (services.audioOutput.playedTones.splice(0).includes("warning"))
        warningTimes.push(reading.t);
    }

    const lateTimes = warningTimes.filter(
      (t) => !labels.some(({ startT, endT }) => t >= startT && t <= endT + 30_000),
    );
    expect(warningTimes.length).toBeGreaterThan(10);
    expect(lateTimes).toEqual([]);
  },
);
