import type { Reading } from "@/features/tracking/sampler";

import type { FakeDevice } from "./fakeDevice";
import { playSecond } from "./sensorPlayback";

/** Holds the first reading until a recording starts, then plays the rest and holds the last. */
export interface ScenarioPlayer {
  isSensorSilent: boolean;
  /** A recording will begin, or resume, `startS` seconds into `readings`. */
  loadReadings: (readings: readonly Reading[], startS?: number) => void;
  advanceSeconds: (secondCount: number) => void;
}

/** Returns one reading per second from the first one, with holes for dropouts. */
function indexBySecond(readings: readonly Reading[]): Reading[] {
  const startT = readings[0]?.t ?? 0;
  const readingsBySecond: Reading[] = [];
  for (const reading of readings) {
    readingsBySecond[Math.round((reading.t - startT) / 1000)] ??= reading;
  }
  return readingsBySecond;
}

export function createScenarioPlayer(device: FakeDevice): ScenarioPlayer {
  let readingsBySecond: Reading[] = [];
  let positionS = 0;
  let wasRecording = false;

  function advancePosition(): void {
    const isRecording = device.recordingService.notification !== null;
    if (isRecording) positionS++;
    if (wasRecording && !isRecording) positionS = 0;
    wasRecording = isRecording;
  }

  const player: ScenarioPlayer = {
    isSensorSilent: false,
    loadReadings(readings, startS = 0) {
      readingsBySecond = indexBySecond(readings);
      positionS = startS;
    },
    advanceSeconds(secondCount) {
      for (let second = 0; second < secondCount; second++) {
        advancePosition();
        const reading = readingsBySecond[Math.min(positionS, readingsBySecond.length - 1)] ?? null;
        playSecond(device, player.isSensorSilent ? null : reading);
      }
    },
  };
  return player;
}
