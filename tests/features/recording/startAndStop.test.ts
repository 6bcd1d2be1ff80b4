import { flushPromises } from "@tests/support/playback";

import { launchRecorder, recordSteps } from "./testRecorder";

const HOUR_MS = 3_600_000;

describe("Start", () => {
  test("takes the median of the last five readings as the start pressure", async () => {
    const pressuresBeforeStartHpa = [900, 1000.2, 1003, 1000.1, 999, 1000.3];
    const recorder = await recordSteps([], { pressuresBeforeStartHpa });

    expect((await recorder.readUnfinishedRecord()).climb.startPressureHpa).toBe(1000.2);
  });

  test("takes the first reading where none preceded it", async () => {
    const recorder = await recordSteps([[10, 0]], { pressuresBeforeStartHpa: [] });

    expect((await recorder.readUnfinishedRecord()).climb.startPressureHpa).toBe(1000);
  });

  test("is confirmed aloud and with a haptic, once for a double tap", async () => {
    const { services, startRecording } = await launchRecorder();

    await Promise.all([startRecording(), startRecording()]);

    expect(services.audioOutput.spokenTexts).toEqual(["Recording"]);
    expect(services.haptics.playedPatterns).toEqual(["confirmation"]);
  });

  test("ignores a second tap that lands on Pause", async () => {
    const recorder = await recordSteps([]);

    recorder.services.clock.advanceTime(300);
    await recorder.runCommand("pauseRecording");

    expect(recorder.getSnapshot().climb.status).toBe("recording");
  });

  test("names a climb after its route type where the name is blank", async () => {
    const recorder = await recordSteps([], { setup: { name: "  ", routeType: "sport" } });

    expect(recorder.getSnapshot().climb.name).toBe("Sport climb");
  });
});

describe("Stop", () => {
  test("stores a finished climb with every sample and its segments", async () => {
    const recorder = await recordSteps([
      [60, 0],
      [100, 20],
      [63, 0],
    ]);

    const { climb, samples, segments } = await recorder.stopRecording();

    expect(climb.status).toBe("finished");
    expect(samples).toHaveLength(223);
    expect(segments.map(({ type }) => type)).toEqual(["rest", "climb", "rest"]);
  });

  test("releases every subscription, GPS, the service, the screen and audio focus", async () => {
    const recorder = await recordSteps([[30, 0]], { settings: { triggersEnabled: true } });
    const { services } = recorder;
    services.audioOutput.holdsSpeech = true;
    await recorder.runCommand("speakStatus");

    await recorder.stopRecording();

    expect(services.pressureSource.getListenerCount()).toBe(0);
    expect(services.triggerSource.getListenerCount()).toBe(0);
    expect(services.recordingService.ticks.getListenerCount()).toBe(0);
    expect(services.locationSource.isUpdating()).toBe(false);
    expect(services.recordingService.notification).toBeNull();
    expect(services.keepAwake.isEnabled).toBe(false);
    expect(services.audioOutput.hasFocus).toBe(false);
  });

  test("stops GPS that was still starting", async () => {
    const recorder = await launchRecorder();
    const { locationSource } = recorder.services;
    const { startUpdates } = locationSource;
    const { promise, resolve } = Promise.withResolvers();
    locationSource.startUpdates = (listener) => promise.then(() => startUpdates(listener));
    await recorder.startRecording();

    await recorder.stopRecording();
    resolve();
    await flushPromises();

    expect(locationSource.isUpdating()).toBe(false);
  });

  test("finishes once for a double tap", async () => {
    const { services, stopRecording } = await recordSteps([[30, 0]]);
    services.haptics.playedPatterns.length = 0;

    await Promise.all([stopRecording(), stopRecording()]);

    expect(services.haptics.playedPatterns).toEqual(["confirmation"]);
  });

  test("stores no climb where the sensor delivered nothing", async () => {
    const recorder = await recordSteps([]);

    expect(await recorder.stopRecording()).toBeNull();
    expect(await recorder.readUnfinishedRecord()).toBeNull();
  });

  test("allows a second recording", async () => {
    const recorder = await recordSteps([[30, 0]]);
    await recorder.stopRecording();

    await recorder.startRecording();
    await recorder.playSteps([[20, 0]]);

    expect((await recorder.stopRecording()).samples).toHaveLength(20);
  });
});

test("a recording finishes itself after 72 hours and says so", async () => {
  const recorder = await recordSteps([[30, 0]]);

  recorder.services.clock.advanceTime(72 * HOUR_MS - 35_000);
  await recorder.playSteps([[5, 0]]);

  expect(recorder.getState()).toEqual({ phase: "idle", hasReachedLimit: true });
  expect(await recorder.readUnfinishedRecord()).toBeNull();
  expect(recorder.services.audioOutput.spokenTexts.at(-1)).toBe(
    "Recording stopped after 72 hours. Your climb is saved",
  );
});

test.each([HOUR_MS, -HOUR_MS])("a clock change of %d ms alters no duration", async (offsetMs) => {
  const recorder = await recordSteps([[61, 0]]);

  recorder.services.clock.shiftWallClock(offsetMs);
  await recorder.playSteps([[60, 0]]);

  expect(recorder.getSnapshot().figures.elapsedMs).toBe(120_000);
});
