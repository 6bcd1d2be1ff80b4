import { createAudioPlayer } from "expo-audio";
import * as Speech from "expo-speech";

import { createExpoAudioOutput } from "@/services/audio/expoAudioOutput";
import { createAndroidTonePlayers, createIosTonePlayers } from "@/services/audio/tonePlayers";

import { createFakeEventSource, createFakeNativeModule } from "../fakeNativeModule";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

// No timer ever advances, as on a locked Android phone.
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function createFixture({ platform = "ios", audioFocus = {} } = {}) {
  const players = [];
  createAudioPlayer.mockImplementation((source) => {
    const player = { ...createFakeEventSource(), source, state: "created" };
    player.play = () => (player.state = "playing");
    player.pause = () => (player.state = "paused");
    player.release = () => (player.state = "released");
    players.push(player);
    return player;
  });
  const nativeModule = createFakeNativeModule({ playPromptTone: jest.fn(async () => undefined) });
  const sources = { prompt: "prompt.wav", warning: "warning.wav" };
  const tonePlayers =
    platform === "ios"
      ? createIosTonePlayers(sources)
      : createAndroidTonePlayers(nativeModule, sources);
  const output = createExpoAudioOutput(nativeModule, audioFocus, tonePlayers);

  function playWholeTone(status = { didJustFinish: true }) {
    const playback = output.playTone("warning");
    players.at(-1).emit("playbackStatusUpdate", status);
    return playback;
  }
  return { output, players, nativeModule, playWholeTone };
}

function createPendingPromise() {
  return new Promise(() => undefined);
}

function getSpeechOptions() {
  return Speech.speak.mock.lastCall[1];
}

describe("a tone", () => {
  test("plays the source of its name", () => {
    const { output, players } = createFixture();

    output.playTone("warning");

    expect(players).toMatchObject([{ source: "warning.wav", state: "playing" }]);
  });

  test("resolves when the player finishes", async () => {
    await expect(createFixture().playWholeTone()).resolves.toBeUndefined();
  });

  test("rejects when the player fails", async () => {
    await expect(createFixture().playWholeTone({ error: "Source error" })).rejects.toThrow(
      "tone playback failed: Source error",
    );
  });

  test("is silenced by stopPlayback", async () => {
    const { output, players } = createFixture();

    await Promise.all([output.playTone("prompt"), output.stopPlayback()]);

    expect(players[0].state).toBe("paused");
  });

  test("rejects after the native timeout when the player reports nothing", async () => {
    const { output, nativeModule } = createFixture();
    const playback = output.playTone("warning");

    nativeModule.expireTimeouts();

    await expect(playback).rejects.toThrow("did not end within 3000 ms");
  });
});

describe("on Android, where a player's media session takes the buttons", () => {
  test("the prompt tone plays without a player", async () => {
    const { output, players, nativeModule } = createFixture({ platform: "android" });

    await output.playTone("prompt");

    expect(nativeModule.playPromptTone).toHaveBeenCalledTimes(1);
    expect(players).toEqual([]);
  });

  test("the warning tone's player is released before the speech", async () => {
    const { players, playWholeTone } = createFixture({ platform: "android" });

    await playWholeTone();

    expect(players.map((player) => player.state)).toEqual(["released"]);
  });
});

test("on iOS the latest player is retained, which keeps the audio session active", async () => {
  const { players, playWholeTone } = createFixture({ platform: "ios" });

  await playWholeTone();
  await playWholeTone();

  expect(players.map((player) => player.state)).toEqual(["released", "paused"]);
});

test.each(["acquireFocus", "releaseFocus"])(
  "a stalled %s rejects after the native timeout",
  async (methodName) => {
    const { output, nativeModule } = createFixture({
      audioFocus: { [methodName]: createPendingPromise },
    });
    const request = output[methodName]();

    nativeModule.expireTimeouts();

    await expect(request).rejects.toThrow("did not end within 1500 ms");
  },
);

test("stopPlayback rejects after the native timeout when the engine stalls", async () => {
  const { output, nativeModule } = createFixture();
  Speech.stop.mockImplementationOnce(createPendingPromise);
  const request = output.stopPlayback();

  nativeModule.expireTimeouts();

  await expect(request).rejects.toThrow("did not end within 1500 ms");
});

describe("speech", () => {
  test("uses an English voice whatever the phone's language", () => {
    createFixture().output.speakText("Pitch 2");

    expect(Speech.speak.mock.calls).toMatchObject([["Pitch 2", { language: "en" }]]);
  });

  test("resolves when the engine is done", async () => {
    const speech = createFixture().output.speakText("Pitch 2");

    getSpeechOptions().onDone();

    await expect(speech).resolves.toBeUndefined();
  });

  test("rejects on an engine error", async () => {
    const speech = createFixture().output.speakText("Pitch 2");

    getSpeechOptions().onError(new Error("no engine"));

    await expect(speech).rejects.toThrow("no engine");
  });

  test("resolves on stopPlayback although the engine reports nothing", async () => {
    const { output } = createFixture();
    const speech = output.speakText("Pitch 2");

    await output.stopPlayback();

    await expect(speech).resolves.toBeUndefined();
  });

  test("is removed from the engine's queue after the native timeout", async () => {
    const { output, nativeModule } = createFixture();
    const speech = output.speakText("Pitch 2");

    nativeModule.expireTimeouts();

    await expect(speech).rejects.toThrow("did not end within 9400 ms");
    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });
});
