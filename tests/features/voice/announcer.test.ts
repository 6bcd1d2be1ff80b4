import { createAnnouncer } from "@/features/voice/announcer";
import { createFakeAudioOutput } from "@dev/fakes/fakeAudioOutput";
import { flushPromises } from "@tests/support/playback";

let audioOutput;
let announcer;

beforeEach(() => {
  audioOutput = createFakeAudioOutput();
  audioOutput.holdsSpeech = true;
  announcer = createAnnouncer(audioOutput);
});

function announceStatus(text) {
  announcer.announceStatus(() => text);
  return flushPromises();
}

function announceWarning(text) {
  announcer.announceWarning(text);
  return flushPromises();
}

function announceNotice(text) {
  announcer.announceNotice(text);
  return flushPromises();
}

async function finishSpeeches(speechCount) {
  for (let index = 0; index < speechCount; index++) {
    audioOutput.finishSpeech();
    await flushPromises();
  }
}

function createPendingPromise() {
  return new Promise(() => undefined);
}

describe("music", () => {
  test("is ducked during an announcement", async () => {
    await announceStatus("status");

    expect(audioOutput.hasFocus).toBe(true);
  });

  test("is restored after an announcement", async () => {
    await announceStatus("status");
    await finishSpeeches(1);

    expect(audioOutput.hasFocus).toBe(false);
  });

  test("is restored after a speech error", async () => {
    audioOutput.hasSpeechEngine = false;

    await announceStatus("status");

    expect(audioOutput.hasFocus).toBe(false);
  });

  test("stays ducked for a warning that interrupted a status", async () => {
    await announceStatus("status");
    await announceWarning("warning");

    expect(audioOutput.hasFocus).toBe(true);
  });
});

describe("a warning", () => {
  test("plays its tone with no speech engine", async () => {
    audioOutput.hasSpeechEngine = false;

    await announceWarning("warning");

    expect(audioOutput.playedTones).toEqual(["warning"]);
  });

  test("is spoken when audio focus and the tone are refused", async () => {
    audioOutput.acquireFocus = () => Promise.reject(new Error("focus refused"));
    audioOutput.playTone = () => Promise.reject(new Error("tone failed"));

    await announceWarning("warning");

    expect(audioOutput.spokenTexts).toEqual(["warning"]);
  });

  test("interrupts a status", async () => {
    await announceStatus("status");
    await announceWarning("warning");

    expect(audioOutput.interruptedTexts).toEqual(["status"]);
    expect(audioOutput.spokenTexts).toEqual(["status", "warning"]);
  });

  test("is interrupted by neither a status nor a notice", async () => {
    await announceWarning("warning");
    await announceStatus("status");
    await announceNotice("notice");

    expect(audioOutput.interruptedTexts).toEqual([]);
    expect(audioOutput.spokenTexts).toEqual(["warning"]);
  });

  test("sounds at once after a warning whose speech never settles", async () => {
    audioOutput.speakText = createPendingPromise;
    await announceWarning("first");

    await announceWarning("second");

    expect(audioOutput.playedTones).toEqual(["warning", "warning"]);
  });

  test("sounds when stopping the engine times out", async () => {
    audioOutput.stopPlayback = () => Promise.reject(new Error("timeout"));

    await announceWarning("warning");

    expect(audioOutput.playedTones).toEqual(["warning"]);
  });
});

describe("the queue", () => {
  test("plays notices in order, then a status", async () => {
    await announceNotice("first");
    await announceStatus("status");
    await announceNotice("second");

    await finishSpeeches(2);

    expect(audioOutput.spokenTexts).toEqual(["first", "second", "status"]);
  });

  test("holds only the latest status", async () => {
    await announceWarning("warning");
    await announceStatus("stale");
    await announceStatus("latest");

    await finishSpeeches(3);

    expect(audioOutput.spokenTexts).toEqual(["warning", "latest"]);
  });

  test("composes a waiting status when its turn comes", async () => {
    let heightM = 10;
    await announceWarning("warning");
    announcer.announceStatus(() => `${heightM} metres`);

    heightM = 12;
    await finishSpeeches(1);

    expect(audioOutput.spokenTexts).toEqual(["warning", "12 metres"]);
  });

  test("is emptied by a cancellation", async () => {
    await announceNotice("first");
    await announceNotice("second");

    announcer.cancelAnnouncements();
    await flushPromises();

    expect(audioOutput).toMatchObject({ spokenTexts: ["first"], hasFocus: false });
  });

  test("keeps a warning when the status is cancelled", async () => {
    await announceWarning("warning");

    announcer.cancelStatus();

    expect(audioOutput.interruptedTexts).toEqual([]);
  });
});
