import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";

import { createAndroidAudioFocus } from "@/services/audio/androidAudioFocus";
import { createIosAudioFocus } from "@/services/audio/iosAudioFocus";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));

function createFakeSession({ canInterruptOthers = true } = {}) {
  const session = { isActive: false };
  setAudioModeAsync.mockImplementation(async (mode) => void Object.assign(session, mode));
  setIsAudioActiveAsync.mockImplementation(async (isActive) => {
    if (isActive && session.interruptionMode === "doNotMix" && !canInterruptOthers) {
      throw new Error("cannotInterruptOthers");
    }
    session.isActive = isActive;
  });
  return session;
}

describe("on Android", () => {
  test("tones play in the background and in silent mode, with no focus of their own", async () => {
    const session = createFakeSession();

    await createAndroidAudioFocus({ requestAudioFocus: jest.fn() }).acquireFocus();

    expect(session).toMatchObject({
      interruptionMode: "mixWithOthers",
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });

  test("a release during an unfinished acquisition leaves other audio restored", async () => {
    createFakeSession();
    const calls = [];
    const audioFocus = createAndroidAudioFocus({
      requestAudioFocus: () => calls.push("request"),
      abandonAudioFocus: () => calls.push("abandon"),
    });

    await Promise.all([audioFocus.acquireFocus(), audioFocus.releaseFocus()]);

    expect(calls).toEqual(["request", "abandon"]);
  });
});

describe("on iOS", () => {
  test("acquiring focus ducks other audio", async () => {
    const session = createFakeSession();

    await createIosAudioFocus().acquireFocus();

    expect(session).toMatchObject({ isActive: true, interruptionMode: "duckOthers" });
  });

  test("releasing focus restores other audio", async () => {
    const session = createFakeSession();
    const audioFocus = createIosAudioFocus();
    await audioFocus.acquireFocus();

    await audioFocus.releaseFocus();

    expect(session.isActive).toBe(false);
  });

  test("an exclusive session stays active between announcements", async () => {
    const session = createFakeSession();
    const audioFocus = createIosAudioFocus();
    await audioFocus.setExclusive(true);
    await audioFocus.acquireFocus();

    await audioFocus.releaseFocus();

    expect(session).toMatchObject({ isActive: true, interruptionMode: "doNotMix" });
  });

  test("an announcement ducks other audio when the exclusive session is refused", async () => {
    const session = createFakeSession({ canInterruptOthers: false });
    const audioFocus = createIosAudioFocus();
    await audioFocus.setExclusive(true);

    await audioFocus.acquireFocus();

    expect(session).toMatchObject({ isActive: true, interruptionMode: "duckOthers" });
  });
});
