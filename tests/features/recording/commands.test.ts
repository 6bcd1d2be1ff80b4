import { flushPromises } from "@tests/support/playback";
import { filterSpokenTexts } from "@tests/support/tracePlayer";

import { recordSteps } from "./testRecorder";

const FIRST_PITCH_STEPS = [
  [30, 0],
  [100, 10],
  [30, 0],
];

describe("Pause", () => {
  async function pauseAfterFirstPitch(options) {
    const recorder = await recordSteps(FIRST_PITCH_STEPS, options);
    await recorder.runCommand("pauseRecording");
    return recorder;
  }

  test("and Resume are confirmed aloud, with no periodic status between them", async () => {
    const recorder = await pauseAfterFirstPitch();

    await recorder.playSteps([[600, 0]]);
    await recorder.runCommand("resumeRecording");

    expect(recorder.services.audioOutput.spokenTexts.slice(-2)).toEqual([
      "Paused",
      "Recording resumed",
    ]);
  });

  test("is saved at once", async () => {
    const recorder = await pauseAfterFirstPitch();

    expect((await recorder.readUnfinishedRecord()).climb.status).toBe("paused");
  });

  test("adds no elapsed time and doesn't lower the average speed", async () => {
    const recorder = await recordSteps([
      [30, 0],
      [100, 10],
    ]);

    await recorder.runCommand("pauseRecording");
    await recorder.playSteps([[200, 0]]);
    await recorder.runCommand("resumeRecording");
    await recorder.playSteps([[100, 10]]);

    expect(recorder.getSnapshot().figures.elapsedMs).toBe(228_000);
    expect(recorder.getSnapshot().figures.averageSpeedMps).toBeCloseTo(0.1, 2);
  });

  test("reminds a climber who moves on, once", async () => {
    const recorder = await pauseAfterFirstPitch();

    await recorder.playSteps([
      [10, 0],
      [120, 12],
    ]);

    expect(filterSpokenTexts(recorder.services, /is paused/)).toEqual(["Recording is paused"]);
  });

  test("refuses a pitch mark aloud", async () => {
    const recorder = await pauseAfterFirstPitch();

    await recorder.runCommand("markPitch");

    expect(recorder.getSnapshot().climb.pitchMarkTimes).toEqual([]);
    expect(recorder.services.audioOutput.spokenTexts.at(-1)).toBe("Recording is paused");
  });
});

describe("Mark pitch", () => {
  async function markFirstPitch() {
    const recorder = await recordSteps([...FIRST_PITCH_STEPS, [3, 0]]);
    await recorder.runCommand("markPitch");
    return recorder;
  }

  test("zeroes the gauge and is confirmed aloud", async () => {
    const recorder = await markFirstPitch();

    expect(recorder.getSnapshot().rope.ropeOutM).toBe(0);
    expect(recorder.services.audioOutput.spokenTexts.at(-1)).toBe("Pitch marked");
  });

  test("is saved at once, and once for a double tap", async () => {
    const recorder = await markFirstPitch();

    await recorder.runCommand("markPitch");

    expect((await recorder.readUnfinishedRecord()).climb.pitchMarkTimes).toEqual([163_000]);
  });

  test("is undone with the earlier pitch count and rope origin", async () => {
    const recorder = await markFirstPitch();
    await recorder.playSteps([
      [80, 8],
      [20, 0],
    ]);

    await recorder.runCommand("undoPitchMark");

    expect(recorder.getSnapshot().figures.pitchCount).toBe(1);
    expect(recorder.getSnapshot().rope.ropeOutM).toBeCloseTo(18, 1);
  });

  test("keeps an earlier mark after a double tap on Undo", async () => {
    const recorder = await markFirstPitch();
    await recorder.playSteps([[80, 8]]);
    await recorder.runCommand("markPitch");

    await recorder.runCommand("undoPitchMark");
    await recorder.runCommand("undoPitchMark");

    expect((await recorder.readUnfinishedRecord()).climb.pitchMarkTimes).toEqual([163_000]);
  });
});

describe("a button", () => {
  test("pressed twice interrupts the status and marks a pitch", async () => {
    const settings = { triggersEnabled: true, voiceItems: ["height"] };
    const { services, getSnapshot } = await recordSteps(FIRST_PITCH_STEPS, { settings });
    services.audioOutput.holdsSpeech = true;

    for (const timestampMs of [1000, 1400]) {
      services.triggerSource.emit({ type: "press", timestampMs });
      await flushPromises();
    }

    expect(services.audioOutput.interruptedTexts).toEqual(["10 metres above start."]);
    expect(getSnapshot().climb.pitchMarkTimes).toEqual([160_000]);
  });

  test.each([
    { triggersEnabled: true, listenerCount: 1 },
    { triggersEnabled: false, listenerCount: 0 },
  ])(
    "has $listenerCount listeners once triggersEnabled becomes $triggersEnabled",
    async ({ triggersEnabled, listenerCount }) => {
      const recorder = await recordSteps([], { settings: { triggersEnabled: !triggersEnabled } });

      await recorder.changeSettings({ triggersEnabled });

      expect(recorder.services.triggerSource.getListenerCount()).toBe(listenerCount);
    },
  );
});

test("a changed voice interval, items and units apply to the running recording", async () => {
  const recorder = await recordSteps(FIRST_PITCH_STEPS, { settings: { voiceIntervalMin: 0 } });

  await recorder.changeSettings({ voiceIntervalMin: 1, voiceItems: ["height"], units: "imperial" });
  await recorder.playSteps([[60, 0]]);

  expect(recorder.services.audioOutput.spokenTexts).toEqual(["Recording", "33 feet above start."]);
});

test("a changed body weight is stored with the climb", async () => {
  const recorder = await recordSteps([[30, 0]]);

  await recorder.changeSettings({ bodyKg: 82 });

  expect((await recorder.stopRecording()).climb.bodyKg).toBe(82);
});

test("a changed slope applies to the distance already climbed", async () => {
  const recorder = await recordSteps(FIRST_PITCH_STEPS);

  await recorder.runCommand("adjustSetup", { slopeDeg: 30 });

  expect(recorder.getSnapshot().figures.ascentDistanceM).toBeCloseTo(20, 1);
});
