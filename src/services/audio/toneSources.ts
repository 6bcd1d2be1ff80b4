import type { ToneName } from "./audioOutput";
import promptTone from "../../../assets/sounds/prompt.wav";
import warningTone from "../../../assets/sounds/warning.wav";

export const TONE_SOURCES: Record<ToneName, number> = { prompt: promptTone, warning: warningTone };
