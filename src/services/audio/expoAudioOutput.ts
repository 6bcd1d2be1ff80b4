import * as Speech from "expo-speech";

import { createEmitter } from "@/lib/emitter";

import type { AudioFocus } from "./audioFocus";
import type { AudioOutput, ToneName } from "./audioOutput";
import type { TonePlayers } from "./tonePlayers";
import type { RecordingModule } from "../../../modules/recording-service/types";

const CONTROL_TIMEOUT_MS = 1500;
const TONE_TIMEOUT_MS = 3000;
const SPEECH_BASE_TIMEOUT_MS = 8000;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 200;

// On Android, expo-speech falls back to the phone's language for a tag with a region.
const SPEECH_LANGUAGE = "en";

type PlaybackStarter = (onEnd: () => void, onError: (error: Error) => void) => void;

export function createExpoAudioOutput(
  nativeModule: RecordingModule,
  audioFocus: AudioFocus,
  tonePlayers: TonePlayers,
): AudioOutput {
  const stopRequests = createEmitter<void>();

  /** A phone call, an unplugged headset or a crashed speech engine can leave `operation` pending. */
  function applyTimeout(operation: Promise<void>, timeoutMs: number): Promise<void> {
    const timeout = nativeModule.waitForTimeout(timeoutMs).then(() => {
      throw new Error(`audio operation did not end within ${timeoutMs} ms`);
    });
    return Promise.race([operation, timeout]);
  }

  function runPlayback(timeoutMs: number, startPlayback: PlaybackStarter): Promise<void> {
    let unsubscribe = (): void => undefined;
    const playback = new Promise<void>((resolve, reject) => {
      unsubscribe = stopRequests.subscribe(resolve);
      startPlayback(resolve, reject);
    });
    return applyTimeout(playback, timeoutMs).finally(unsubscribe);
  }

  function playTone(toneName: ToneName): Promise<void> {
    let stopTone = (): void => undefined;
    return runPlayback(TONE_TIMEOUT_MS, (onEnd, onError) => {
      stopTone = tonePlayers[toneName](onEnd, onError);
    }).finally(() => stopTone());
  }

  function stopSpeech(): Promise<void> {
    return applyTimeout(Speech.stop(), CONTROL_TIMEOUT_MS);
  }

  async function speakText(text: string): Promise<void> {
    const timeoutMs = SPEECH_BASE_TIMEOUT_MS + text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS;
    try {
      await runPlayback(timeoutMs, (onEnd, onError) =>
        Speech.speak(text, { language: SPEECH_LANGUAGE, onDone: onEnd, onStopped: onEnd, onError }),
      );
    } catch (error) {
      // The engine queues utterances, so a stalled one would block each later one.
      await stopSpeech();
      throw error;
    }
  }

  return {
    acquireFocus: () => applyTimeout(audioFocus.acquireFocus(), CONTROL_TIMEOUT_MS),
    releaseFocus: () => applyTimeout(audioFocus.releaseFocus(), CONTROL_TIMEOUT_MS),
    playTone,
    speakText,
    stopPlayback() {
      stopRequests.emit();
      return stopSpeech();
    },
    getVolume: () => nativeModule.getMediaVolume(),
  };
}
