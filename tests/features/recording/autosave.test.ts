import { failDatabaseWrites } from "@tests/support/testDatabase";
import { filterSpokenTexts } from "@tests/support/tracePlayer";

import { launchRecorder, recordSteps } from "./testRecorder";

test("30 s of recording write three batches of samples and nothing else", async () => {
  const recorder = await recordSteps([[30, 0]]);
  const writes = [];
  recorder.services.databaseDriver.onStatement = (sql) =>
    writes.push(...(sql.match(/^(?:insert into|update|delete from) "\w+"/) ?? []));

  await recorder.playSteps([[30, 6]]);

  expect(writes).toEqual(Array(3).fill('insert into "samples"'));
});

test("closing the app saves the samples since the last autosave", async () => {
  const recorder = await recordSteps([[17, 0]]);

  recorder.controller.releaseRecording();
  await recorder.playDropout(1);

  expect((await recorder.readUnfinishedRecord()).samples).toHaveLength(17);
});

describe("while writes fail", () => {
  async function recordWithFailingWrites() {
    const recorder = await recordSteps([[20, 0]]);
    const restoreWrites = failDatabaseWrites(recorder.services.databaseDriver);
    await recorder.playSteps([[40, 0]]);
    return { recorder, restoreWrites };
  }

  test("the failure is shown, and spoken once", async () => {
    const { recorder } = await recordWithFailingWrites();

    expect(recorder.getSnapshot().hasSaveFailed).toBe(true);
    expect(filterSpokenTexts(recorder.services, /saved/)).toEqual([
      "This climb isn't being saved. Check your phone's storage",
    ]);
  });

  test("the samples are kept for the next autosave that succeeds", async () => {
    const { recorder, restoreWrites } = await recordWithFailingWrites();

    restoreWrites();
    await recorder.playSteps([[10, 0]]);

    expect((await recorder.readUnfinishedRecord()).samples).toHaveLength(70);
    expect(recorder.getSnapshot().hasSaveFailed).toBe(false);
  });

  test("Stop rejects and leaves the recording paused, with its service running", async () => {
    const { recorder } = await recordWithFailingWrites();

    await expect(recorder.stopRecording()).rejects.toThrow("Failed query");

    expect(recorder.services.recordingService.notification.text).toBe("Paused · 0 m");
  });

  test("a failed Stop loses nothing for a second one", async () => {
    const { recorder, restoreWrites } = await recordWithFailingWrites();
    await Promise.allSettled([recorder.stopRecording()]);

    restoreWrites();

    expect((await recorder.stopRecording()).samples).toHaveLength(60);
  });

  test("a recording can start, and is stored whole later", async () => {
    const recorder = await launchRecorder();
    const restoreWrites = failDatabaseWrites(recorder.services.databaseDriver);
    await recorder.startRecording();
    await recorder.playSteps([[25, 0]]);

    restoreWrites();

    expect((await recorder.stopRecording()).samples).toHaveLength(25);
  });
});
