/** `prompt` is the short tone that wakes a Bluetooth headset before speech. */
export type ToneName = "prompt" | "warning";

/**
 * A focus or playback call that stalls rejects after a timeout. No method depends on a JavaScript
 * timer, because Android freezes those with the screen off.
 */
export interface AudioOutput {
  /** Ducks other apps' audio until `releaseFocus`. */
  acquireFocus: () => Promise<void>;
  releaseFocus: () => Promise<void>;
  /** Resolves when the tone ends or `stopPlayback` interrupts it. */
  playTone: (toneName: ToneName) => Promise<void>;
  /** Resolves when the speech ends or `stopPlayback` interrupts it. Rejects on an engine error. */
  speakText: (text: string) => Promise<void>;
  stopPlayback: () => Promise<void>;
  /** Returns the media volume, from 0 to 1. */
  getVolume: () => Promise<number>;
}
