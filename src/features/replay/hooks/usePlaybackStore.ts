import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { useStore, type StoreApi } from "zustand";

import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import { createPlaybackStore, type Playback } from "../playback";

/** At 60×, one tick moves the cursor of a one-hour climb by less than a pixel. */
const TICK_INTERVAL_MS = 50;

/** Plays `timeline` in real time. Playback pauses when the app leaves the foreground. */
export function usePlaybackStore(timeline: ClimbTimeline): StoreApi<Playback> {
  const store = useMemo(() => createPlaybackStore(timeline), [timeline]);
  const isPlaying = useStore(store, (playback) => playback.isPlaying);

  useEffect(() => {
    if (!isPlaying) return;
    const { advanceTime, pause } = store.getState();
    let previousMs = performance.now();
    const intervalId = setInterval(() => {
      const nowMs = performance.now();
      advanceTime(nowMs - previousMs);
      previousMs = nowMs;
    }, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") pause();
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [isPlaying, store]);

  return store;
}
