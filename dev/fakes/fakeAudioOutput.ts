import type { AudioOutput, ToneName } from "@/services/audio/audioOutput";

export interface FakeAudioOutput extends AudioOutput {
  volume: number;
  hasFocus: boolean;
  hasSpeechEngine: boolean;
  /** While true, a speech lasts until `finishSpeech` or `stopPlayback`. */
  holdsSpeech: boolean;
  playedTones: ToneName[];
  spokenTexts: string[];
  interruptedTexts: string[];
  finishSpeech: () => void;
}

export function createFakeAudioOutput(): FakeAudioOutput {
  let heldSpeech: { text: string; resolve: () => void } | null = null;
  const output: FakeAudioOutput = {
    volume: 0.8,
    hasFocus: false,
    hasSpeechEngine: true,
    holdsSpeech: false,
    playedTones: [],
    spokenTexts: [],
    interruptedTexts: [],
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
      return new Promise((resolve) => {
        if (output.holdsSpeech) heldSpeech = { text, resolve };
        else resolve();
      });
    },
    finishSpeech() {
      heldSpeech?.resolve();
      heldSpeech = null;
    },
    stopPlayback() {
      if (heldSpeech) output.interruptedTexts.push(heldSpeech.text);
      output.finishSpeech();
      return Promise.resolve();
    },
    getVolume: () => Promise.resolve(output.volume),
  };
  return output;
}
