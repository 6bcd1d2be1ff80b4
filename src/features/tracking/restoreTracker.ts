import { createTracker } from "./tracker";
import type { Tracker, TrackerConfig } from "./trackerTypes";
import type { Sample } from "./types";

/** A mark or pause at time t applies after the last sample at or before t. */
interface CommandTimes {
  pitchMarkTimes: readonly number[];
  pauseTimes: readonly number[];
}

interface TrackerRestorer {
  /** Takes consecutive batches of the stored samples. */
  addSamples: (samples: readonly Sample[]) => void;
  finishRestore: () => Tracker;
}

export function createTrackerRestorer(
  config: TrackerConfig,
  { pitchMarkTimes, pauseTimes }: CommandTimes,
): TrackerRestorer {
  const tracker = createTracker(config);
  const commands = [
    ...pitchMarkTimes.map((t) => ({ t, executeCommand: tracker.markPitch })),
    ...pauseTimes.map((t) => ({ t, executeCommand: tracker.startGap })),
  ].sort((first, second) => first.t - second.t);

  function executeCommandsBefore(t: number): void {
    while (commands[0] && commands[0].t < t) commands.shift()?.executeCommand();
  }

  return {
    addSamples: (samples) => {
      for (const sample of samples) {
        executeCommandsBefore(sample.t);
        tracker.addSample(sample);
      }
    },
    finishRestore: () => {
      executeCommandsBefore(Infinity);
      return tracker;
    },
  };
}

export function restoreTracker(
  config: TrackerConfig,
  history: CommandTimes & { samples: readonly Sample[] },
): Tracker {
  const restorer = createTrackerRestorer(config, history);
  restorer.addSamples(history.samples);
  return restorer.finishRestore();
}
