import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";

import { createPlaybackStore, type Playback } from "../playback";

/** At 60×, one tick moves the cursor of a one-hour climb by less than a pixel. */
const TICK_INTERVAL_MS = 50;

/** Plays `timeline` in real time. Playback pauses when the app leaves the foreground. */
export function usePlayback(timeline: ClimbTimeline): Playback {
  const store = useMemo(() => createPlaybackStore(timeline), [timeline]);
  const playback = useStore(store);
  const { isPlaying, advanceTime, pause } = playback;

  useEffect(() => {
    if (!isPlaying) return;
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
  }, [isPlaying, advanceTime, pause]);

  return playback;
}
