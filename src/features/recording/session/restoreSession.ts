import { listSamplesAfter } from "@/features/climbs/repositories/sampleRepository";
import { createTrackerRestorer } from "@/features/tracking/restoreTracker";
import type { Sample } from "@/features/tracking/types";

import { createRecordingSession, type RecordingSession } from "./recordingSession";
import { hasPosition, type PositionedSample } from "./sessionFigures";
import type { InterruptedRecording, RecordingDependencies } from "../types";

/** Samples replayed between two database reads, which free the JavaScript thread without a timer. */
const BATCH_SIZE = 250;

/** Replays the stored samples without announcing their events. The returned session is paused. */
export async function restoreSession(
  { database, getSettings }: RecordingDependencies,
  { header, lastSample }: InterruptedRecording,
  onProgress: (fraction: number) => void,
): Promise<RecordingSession> {
  const { climb, pauseTimes } = header;
  const restorer = createTrackerRestorer(
    { ...climb, ropeWarnMarginM: getSettings().ropeWarnMarginM },
    { pitchMarkTimes: climb.pitchMarkTimes, pauseTimes },
  );
  const endT = lastSample?.t ?? -1;
  let replayedT = -1;
  let batch: Sample[] = [];
  let lastPosition: PositionedSample | null = null;

  while (replayedT < endT) {
    batch = await database.runTransaction((transaction) =>
      listSamplesAfter(transaction, climb.id, replayedT, BATCH_SIZE),
    );
    restorer.addSamples(batch);
    lastPosition = batch.findLast(hasPosition) ?? lastPosition;
    replayedT = batch.at(-1)?.t ?? endT;
    onProgress(replayedT < endT ? replayedT / endT : 1);
  }

  const session = createRecordingSession({
    header,
    tracker: restorer.finishRestore(),
    startPressureHpa: lastSample ? climb.startPressureHpa : null,
    latestSamples: batch,
    lastPosition,
  });
  session.setPaused(true);
  return session;
}
