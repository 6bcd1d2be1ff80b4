import type { Climb } from "@/features/tracking/types";
import type { RecordingNotification } from "@/services/recordingService/recordingService";

import { formatRecordingSummary } from "../snapshotText";
import type { RecordingDependencies, RecordingSnapshot } from "../types";

export function createInitialNotification(climb: Climb): RecordingNotification {
  return { title: climb.name, text: "Recording" };
}

/** The returned function skips an update that would not change the text. */
export function createNotificationUpdater({
  services,
  getSettings,
}: RecordingDependencies): (snapshot: RecordingSnapshot) => void {
  let currentText = "";
  return (snapshot) => {
    const text = formatRecordingSummary(snapshot, getSettings().units);
    if (text === currentText) return;
    currentText = text;
    services.recordingService.updateNotification({ title: snapshot.climb.name, text });
  };
}
