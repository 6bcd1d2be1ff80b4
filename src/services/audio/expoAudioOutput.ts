import { createAudioPlayer, type AudioPlayer, type AudioSource } from "expo-audio";
import * as Speech from "expo-speech";

import { createEmitter } from "@/lib/emitter";

import type { AudioFocus } from "./audioFocus";
import type { AudioOutput, ToneName } from "./audioOutput";
import type { RecordingModule } from "../../../modules/recording-service/types";

const TONE_TIMEOUT_MS = 3000;
const SPEECH_BASE_TIMEOUT_MS = 8000;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 200;

// On Android, expo-speech falls back to the phone's language for a tag with a region.
const SPEECH_LANGUAGE = "en";

type PlaybackStarter = (onEnd: () => void, onError: (error: Error) => void) => void;

export function createExpoAudioOutput(
  nativeModule: RecordingModule,
  audioFocus: AudioFocus,
  toneSources: Record<ToneName, AudioSource>,
): AudioOutput {
  const stopRequests = createEmitter<void>();
  const finishedPlayers: AudioPlayer[] = [];

  /** A phone call, an unplugged headset or a crashed speech engine ends playback with no event. */
  function runPlayback(timeoutMs: number, startPlayback: PlaybackStarter): Promise<void> {
    let unsubscribe = (): void => undefined;
    return new Promise<void>((resolve, reject) => {
      unsubscribe = stopRequests.subscribe(resolve);
      nativeModule
        .waitForTimeout(timeoutMs)
        .then(() => reject(new Error(`playback did not end within ${timeoutMs} ms`)), reject);
      startPlayback(resolve, reject);
    }).finally(() => unsubscribe());
  }

  async function playTone(toneName: ToneName): Promise<void> {
    const player = createAudioPlayer(toneSources[toneName], { keepAudioSessionActive: true });
    try {
      await runPlayback(TONE_TIMEOUT_MS, (onEnd, onError) => {
        player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
          if (error) onError(new Error(`tone "${toneName}" failed: ${error}`));
          else if (didJustFinish) onEnd();
        });
        player.play();
      });
    } finally {
      player.pause();
      finishedPlayers.push(player);
    }
  }

  async function speakText(text: string): Promise<void> {
    const timeoutMs = SPEECH_BASE_TIMEOUT_MS + text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS;
    try {
      await runPlayback(timeoutMs, (onEnd, onError) =>
        Speech.speak(text, { language: SPEECH_LANGUAGE, onDone: onEnd, onStopped: onEnd, onError }),
      );
    } catch (error) {
      // The engine queues utterances, so a stalled one would block each later one.
      await Speech.stop();
      throw error;
    }
  }

  return {
    acquireFocus: audioFocus.acquireFocus,
    releaseFocus() {
      const releaseCount = finishedPlayers.length - audioFocus.retainedPlayerCount;
      for (const player of finishedPlayers.splice(0, releaseCount)) player.release();
      return audioFocus.releaseFocus();
    },
    playTone,
    speakText,
    stopPlayback() {
      stopRequests.emit();
      return Speech.stop();
    },
    getVolume: () => nativeModule.getMediaVolume(),
  };
}
