import * as fc from "fast-check";

import { buildTrace } from "@dev/scenarios/buildTrace";
import { playReadings } from "@tests/support/playback";
import { failDatabaseWrites } from "@tests/support/testDatabase";

import { recordSteps } from "./testRecorder";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 40 };

const pitchArbitrary = fc
  .record({
    durationS: fc.integer({ min: 80, max: 250 }),
    heightM: fc.integer({ min: 10, max: 40 }),
    belayS: fc.integer({ min: 20, max: 400 }),
  })
  .map(({ durationS, heightM, belayS }) => [
    [belayS, 0],
    [durationS, heightM],
  ]);

/** The readings of a day of one to three pitches, up to the second of a kill. */
const readingsBeforeKillArbitrary = fc
  .array(pitchArbitrary, { minLength: 1, maxLength: 3 })
  .map((pitches) => buildTrace(pitches.flat()))
  .chain((readings) =>
    fc.integer({ min: 0, max: readings.length }).map((killS) => readings.slice(0, killS)),
  );

function selectProgress({ figures, rope }) {
  return { pitchCount: figures.pitchCount, heightM: figures.heightM, ropeOutM: rope.ropeOutM };
}

test("a kill at any second loses less than 10 s of samples", async () => {
  const property = fc.asyncProperty(readingsBeforeKillArbitrary, async (readings) => {
    const recorder = await recordSteps([]);
    await playReadings(recorder.services, readings);

    await recorder.killAndRelaunch();

    const { samples } = await recorder.readUnfinishedRecord();
    expect(readings.length - samples.length).toBeLessThan(10);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("Resume after a kill at any second has the pitch count and rope origin of the last autosave", async () => {
  const property = fc.asyncProperty(readingsBeforeKillArbitrary, async (readings) => {
    const recorder = await recordSteps([]);
    const savedCount = readings.length - (readings.length % 10);
    await playReadings(recorder.services, readings.slice(0, savedCount));
    const expectedProgress = selectProgress(recorder.getSnapshot());
    await playReadings(recorder.services, readings.slice(savedCount));

    await recorder.killAndRelaunch();
    await recorder.resumeInterruptedRecording();

    expect(selectProgress(recorder.getSnapshot())).toEqual(expectedProgress);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("a kill inside an autosave loses only that batch", async () => {
  const recorder = await recordSteps([[30, 0]]);
  const { databaseDriver } = recorder.services;
  databaseDriver.onStatement = (sql) => sql === "commit" && databaseDriver.killConnections();
  await recorder.playSteps([[10, 0]]);
  databaseDriver.onStatement = () => undefined;

  await recorder.killAndRelaunch();

  expect((await recorder.readUnfinishedRecord()).samples).toHaveLength(30);
});

describe("after a kill 10 m into a pitch", () => {
  async function killInMidPitch(downtimeS) {
    const recorder = await recordSteps([
      [30, 0],
      [100, 10],
    ]);
    await recorder.killAndRelaunch(downtimeS);
    return recorder;
  }

  test("the resumed pitch continues from its rope origin", async () => {
    const recorder = await killInMidPitch();

    await recorder.resumeInterruptedRecording();
    await recorder.playSteps([
      [100, 10],
      [20, 0],
    ]);

    expect(selectProgress(recorder.getSnapshot())).toEqual({
      pitchCount: 1,
      heightM: expect.closeTo(20, 1),
      ropeOutM: expect.closeTo(20, 1),
    });
  });

  test.each([
    { clockName: "the wall clock", offsetMs: 0, expectedT: 191_000 },
    {
      clockName: "the last sample where the clock was set back",
      offsetMs: -3_600_000,
      expectedT: 132_000,
    },
  ])("time continues from $clockName", async ({ offsetMs, expectedT }) => {
    const recorder = await killInMidPitch(60);
    recorder.services.clock.shiftWallClock(offsetMs);

    await recorder.resumeInterruptedRecording();
    await recorder.playSteps([[1, 0]]);

    const { samples } = await recorder.stopRecording();
    expect(samples.slice(-2).map(({ t }) => t)).toEqual([130_000, expectedT]);
  });

  test("a double tap on Resume subscribes once", async () => {
    const { services, resumeInterruptedRecording } = await killInMidPitch();

    await Promise.all([resumeInterruptedRecording(), resumeInterruptedRecording()]);

    expect(services.pressureSource.getListenerCount()).toBe(1);
  });

  test("a short interruption stays a gap after a second kill", async () => {
    const recorder = await killInMidPitch(4);
    await recorder.resumeInterruptedRecording();
    await recorder.playSteps([[26, 0]]);

    await recorder.killAndRelaunch();
    await recorder.resumeInterruptedRecording();

    expect(recorder.getSnapshot().figures.elapsedMs).toBe(154_000);
  });

  test("finishing keeps the pitch", async () => {
    const recorder = await killInMidPitch();

    const { climb, segments } = await recorder.stopRecording();

    expect(climb.status).toBe("finished");
    expect(segments.at(-1)).toMatchObject({ type: "climb", pitchNo: 1 });
  });

  test("a finish that fails offers the recording again", async () => {
    const recorder = await killInMidPitch();
    failDatabaseWrites(recorder.services.databaseDriver);

    await Promise.allSettled([recorder.stopRecording()]);

    expect(recorder.getState()).toMatchObject({ phase: "interrupted", replayProgress: null });
  });
});

test("a pitch mark and a changed rope survive a kill", async () => {
  const recorder = await recordSteps([
    [30, 0],
    [100, 10],
    [23, 0],
  ]);
  await recorder.runCommand("markPitch");
  await recorder.runCommand("adjustSetup", { ropeLengthM: 50 });

  await recorder.killAndRelaunch();
  await recorder.resumeInterruptedRecording();

  expect(recorder.getSnapshot().rope).toMatchObject({ ropeOutM: 0, usableLengthM: 50 });
});

test("Resume repeats no earlier warning or pitch number", async () => {
  const recorder = await recordSteps([
    [30, 0],
    [200, 40],
    [60, 0],
  ]);
  await recorder.killAndRelaunch(20);
  recorder.services.audioOutput.spokenTexts.length = 0;

  await recorder.resumeInterruptedRecording();
  await recorder.playSteps([[60, 0]]);

  expect(recorder.services.audioOutput.spokenTexts).toEqual(["Recording resumed"]);
});
