import { createAudioPlayer, type AudioPlayer, type AudioSource } from "expo-audio";

import type { ToneName } from "./audioOutput";
import type { AndroidRecordingModule } from "../../../modules/recording-service/types";

/** Starts a tone. The returned function stops it, and must also be called after it has ended. */
type TonePlayer = (onEnd: () => void, onError: (error: Error) => void) => () => void;

export type TonePlayers = Record<ToneName, TonePlayer>;

type ToneSources = Record<ToneName, AudioSource>;

function createExpoTonePlayer(source: AudioSource, retainedPlayerCount: number): TonePlayer {
  const stoppedPlayers: AudioPlayer[] = [];
  return (onEnd, onError) => {
    const player = createAudioPlayer(source, { keepAudioSessionActive: true });
    player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
      if (error) onError(new Error(`tone playback failed: ${error}`));
      else if (didJustFinish) onEnd();
    });
    player.play();
    return () => {
      player.pause();
      stoppedPlayers.unshift(player);
      for (const stalePlayer of stoppedPlayers.splice(retainedPlayerCount)) stalePlayer.release();
    };
  };
}

/**
 * Until it is released, an expo-audio player has a media session that takes the headset button and
 * the volume keys. The prompt tone sounds between the presses of a double press, so it uses none.
 */
export function createAndroidTonePlayers(
  nativeModule: AndroidRecordingModule,
  sources: ToneSources,
): TonePlayers {
  return {
    prompt(onEnd, onError) {
      nativeModule.playPromptTone().then(onEnd, onError);
      // The tone is too short to need stopping.
      return () => undefined;
    },
    warning: createExpoTonePlayer(sources.warning, 0),
  };
}

/** Releasing the last player would deactivate the audio session, so each tone retains one. */
export function createIosTonePlayers(sources: ToneSources): TonePlayers {
  return {
    prompt: createExpoTonePlayer(sources.prompt, 1),
    warning: createExpoTonePlayer(sources.warning, 1),
  };
}
