import { createStore, type StoreApi } from "zustand/vanilla";

import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { clampValue } from "@/lib/clampValue";

export const PLAYBACK_RATES = [1, 10, 60] as const;
type PlaybackRate = (typeof PLAYBACK_RATES)[number];

/** The initial rate is the fastest one at which the replay lasts at least this long. */
const MIN_REPLAY_DURATION_MS = 10_000;
/** While playing, skipping back passes over a pitch that began less than this real time ago. */
const SKIP_BACK_WINDOW_MS = 1000;

export interface Playback {
  /** Whole milliseconds on the timeline. */
  t: number;
  rate: PlaybackRate;
  isPlaying: boolean;
  /** Holds `t` still without ending the playback. */
  isScrubbing: boolean;
  /** Restarts a replay that has ended. */
  play: () => void;
  pause: () => void;
  seekTo: (t: number) => void;
  /** Moves on by `elapsedMs` of real time, and pauses at the end. */
  advanceTime: (elapsedMs: number) => void;
  setRate: (rate: PlaybackRate) => void;
  setScrubbing: (isScrubbing: boolean) => void;
  /** Both skip to the start of a pitch or a rappel, or else to that end of the climb. */
  skipToPrevious: () => void;
  skipToNext: () => void;
}

/** Each part of the screen subscribes to `store` itself, so a tick renders only what moves. */
export interface ReplayProps {
  timeline: ClimbTimeline;
  store: StoreApi<Playback>;
}

export function createPlaybackStore({ endT, logEntries }: ClimbTimeline): StoreApi<Playback> {
  const skipTimes = logEntries.filter(({ kind }) => kind !== "rest").map(({ startT }) => startT);

  return createStore<Playback>((set, get) => ({
    t: 0,
    rate: PLAYBACK_RATES.findLast((rate) => endT / rate >= MIN_REPLAY_DURATION_MS) ?? 1,
    isPlaying: false,
    isScrubbing: false,
    play: () => set(({ t }) => ({ isPlaying: true, t: t < endT ? t : 0 })),
    pause: () => set({ isPlaying: false }),
    seekTo: (t) => set({ t: clampValue(Math.round(t), 0, endT) }),
    advanceTime: (elapsedMs) => {
      const { t, rate, isPlaying, isScrubbing } = get();
      if (!isPlaying || isScrubbing) return;
      const nextT = Math.min(endT, t + Math.round(elapsedMs * rate));
      set({ t: nextT, isPlaying: nextT < endT });
    },
    setRate: (rate) => set({ rate }),
    setScrubbing: (isScrubbing) => set({ isScrubbing }),
    skipToPrevious: () => {
      const { t, rate, isPlaying } = get();
      const limitT = isPlaying ? t - SKIP_BACK_WINDOW_MS * rate : t;
      set({ t: skipTimes.findLast((skipT) => skipT < limitT) ?? 0 });
    },
    skipToNext: () => set(({ t }) => ({ t: skipTimes.find((skipT) => skipT > t) ?? endT })),
  }));
}
