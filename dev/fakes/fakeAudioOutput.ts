import type { AudioOutput, ToneName } from "@/services/audio/audioOutput";

export interface FakeAudioOutput extends AudioOutput {
  volume: number;
  hasFocus: boolean;
  hasSpeechEngine: boolean;
  playedTones: ToneName[];
  spokenTexts: string[];
}

export function createFakeAudioOutput(): FakeAudioOutput {
  const output: FakeAudioOutput = {
    volume: 0.8,
    hasFocus: false,
    hasSpeechEngine: true,
    playedTones: [],
    spokenTexts: [],
    acquireFocus() {
      output.hasFocus = true;
      return Promise.resolve();
    },
    releaseFocus() {
      output.hasFocus = false;
      return Promise.resolve();
    },
    playTone(toneName) {
      output.playedTones.push(toneName);
      return Promise.resolve();
    },
    speakText(text) {
      if (!output.hasSpeechEngine) return Promise.reject(new Error("hasSpeechEngine is false"));
      output.spokenTexts.push(text);
      return Promise.resolve();
    },
    stopPlayback: () => Promise.resolve(),
    getVolume: () => Promise.resolve(output.volume),
  };
  return output;
}
