import { flushPromises, playReadings } from "@tests/support/playback";
import { createTestServices } from "@tests/support/testServices";

import { recordSteps } from "./testRecorder";

const POSITION = { lat: 46.5, lon: 11.8, accuracyM: 8 };
const SENSOR_LOST_SENTENCE = "Pressure sensor lost. No rope warnings until it is back";

describe("the pressure sensor", () => {
  test("is not reported for a dropout of 10 s", async () => {
    const recorder = await recordSteps([[20, 0]]);

    await recorder.playDropout(10);

    expect(recorder.getSnapshot().isSensorSilent).toBe(false);
  });

  test("is announced once when it is lost and once when it is back", async () => {
    const recorder = await recordSteps([[20, 0]]);

    await recorder.playDropout(60);
    await recorder.playSteps([[20, 0]]);

    expect(recorder.services.audioOutput.spokenTexts).toEqual([
      "Recording",
      SENSOR_LOST_SENTENCE,
      "Pressure sensor is back",
    ]);
  });

  test("counts as lost while its readings are invalid", async () => {
    const recorder = await recordSteps([[20, 0]]);

    await playReadings(recorder.services, Array(11).fill({ pressureHpa: NaN }));

    expect(recorder.getSnapshot().isSensorSilent).toBe(true);
  });

  test("replaces the stale figures of a status while it is lost", async () => {
    const recorder = await recordSteps([[20, 0]]);
    await recorder.playDropout(20);

    await recorder.runCommand("speakStatus");

    expect(recorder.services.audioOutput.spokenTexts.slice(1)).toEqual([
      SENSOR_LOST_SENTENCE,
      SENSOR_LOST_SENTENCE,
    ]);
  });
});

describe("GPS", () => {
  async function countPositionedSamples(recorder) {
    const { samples } = await recorder.stopRecording();
    return samples.filter(({ lat }) => lat !== null).length;
  }

  test("gives each sample the latest fix", async () => {
    const recorder = await recordSteps([]);

    await recorder.playSteps([[5, 0]], POSITION);

    const { samples } = await recorder.stopRecording();
    expect(samples.at(-1)).toMatchObject({ lat: 46.5, lon: 11.8, gpsAccM: 8 });
  });

  test("drops a fix that is less accurate than 50 m", async () => {
    const recorder = await recordSteps([]);

    await recorder.playSteps([[5, 0]], { ...POSITION, accuracyM: 51 });

    expect(await countPositionedSamples(recorder)).toBe(0);
  });

  test("drops a fix that is older than 15 s", async () => {
    const recorder = await recordSteps([]);

    await recorder.playSteps([[1, 0]], POSITION);
    await recorder.playSteps([[60, 0]]);

    expect(await countPositionedSamples(recorder)).toBe(16);
  });

  test("starts on returning to the app after location was turned on", async () => {
    const services = createTestServices();
    services.locationSource.isEnabled = false;
    const { controller } = await recordSteps([[5, 0]], { services });

    controller.setForeground(false);
    services.locationSource.isEnabled = true;
    controller.setForeground(true);
    await flushPromises();

    expect(services.locationSource.isUpdating()).toBe(true);
  });
});

describe("the screen", () => {
  const settings = { keepAwakeEnabled: false };

  test("stays on by default", async () => {
    const { services } = await recordSteps([]);

    expect(services.keepAwake.isEnabled).toBe(true);
  });

  test("may turn off once the setting is changed in mid-recording", async () => {
    const recorder = await recordSteps([]);

    await recorder.changeSettings(settings);

    expect(recorder.services.keepAwake.isEnabled).toBe(false);
  });

  test("stays on despite the setting where the platform needs location and has none", async () => {
    const services = createTestServices();
    services.recordingService.requiresLocationUpdates = true;
    services.locationSource.permission.status = "denied";

    const recorder = await recordSteps([], { services, settings });

    expect(services.keepAwake.isEnabled).toBe(true);
    expect(recorder.getSnapshot().screenOffBlocker).toBe("location");
  });

  test("stays on despite the setting where the service fails to start", async () => {
    const services = createTestServices();
    services.recordingService.start = () => Promise.reject(new Error("start refused"));

    const recorder = await recordSteps([], { services, settings });

    expect(services.keepAwake.isEnabled).toBe(true);
    expect(recorder.getSnapshot().screenOffBlocker).toBe("service");
  });
});

test("the notification follows the state and height in the background", async () => {
  const recorder = await recordSteps([]);
  recorder.controller.setForeground(false);

  await recorder.playSteps([[120, 12]]);

  expect(recorder.services.recordingService.notification).toEqual({
    title: "Test route",
    text: "Climbing · 12 m",
  });
});

test("the finish time moves on during a pause", async () => {
  const recorder = await recordSteps(
    [
      [30, 0],
      [200, 20],
      [400, 0],
      [100, 10],
    ],
    { setup: { plannedPitches: 4 } },
  );
  await recorder.runCommand("pauseRecording");
  const { finishEpochMs } = recorder.getSnapshot().forecast;

  await recorder.playSteps([[600, 0]]);

  expect(recorder.getSnapshot().forecast.finishEpochMs - finishEpochMs).toBe(600_000);
});
