import { createTracker } from "./tracker";
import type { Tracker, TrackerConfig } from "./trackerTypes";
import type { Sample } from "./types";

interface TrackerHistory {
  samples: readonly Sample[];
  pitchMarkTimes: readonly number[];
  pauseTimes: readonly number[];
}

/** Rebuilds a tracker. A mark or pause at time t applies after the last sample at or before t. */
export function restoreTracker(config: TrackerConfig, history: TrackerHistory): Tracker {
  const tracker = createTracker(config);
  const commands = [
    ...history.pitchMarkTimes.map((t) => ({ t, execute: tracker.markPitch })),
    ...history.pauseTimes.map((t) => ({ t, execute: tracker.startGap })),
  ].sort((first, second) => first.t - second.t);

  function executeCommandsBefore(t: number): void {
    while (commands[0] && commands[0].t < t) commands.shift()?.execute();
  }

  for (const sample of history.samples) {
    executeCommandsBefore(sample.t);
    tracker.addSample(sample);
  }
  executeCommandsBefore(Infinity);
  return tracker;
}
