import type { TrackingEvent } from "@/features/tracking/trackerTypes";
import {
  describeTrackingEvent,
  NOTICE_SENTENCES,
  type NoticeName,
} from "@/features/voice/eventSentences";
import { composeStatus } from "@/features/voice/statusSentences";

import type { RecordingDependencies, RecordingSnapshot } from "./types";

/** What the climber hears and feels. */
export interface RecordingFeedback {
  announceEvent: (event: TrackingEvent) => void;
  announceNotice: (name: NoticeName) => void;
  /** A notice with a haptic. */
  confirmCommand: (name: NoticeName) => void;
  speakStatus: () => void;
}

export function createRecordingFeedback(
  { announcer, services: { haptics }, getSettings }: RecordingDependencies,
  getSnapshot: () => RecordingSnapshot,
): RecordingFeedback {
  function announceNotice(name: NoticeName): void {
    announcer.announceNotice(NOTICE_SENTENCES[name]);
  }

  function composeCurrentStatus(): string {
    const snapshot = getSnapshot();
    if (snapshot.isSensorSilent) return NOTICE_SENTENCES.sensorLost;
    return composeStatus(snapshot, getSettings());
  }

  return {
    announceEvent(event) {
      const { units, voiceIntervalMin } = getSettings();
      const text = describeTrackingEvent(event, units);
      const isProgressEvent = event.type === "pitchConfirmed" || event.type === "rappelConfirmed";
      if (event.type === "ropeWarning" || event.type === "ropeCaution") {
        haptics.playPattern("warning");
        announcer.announceWarning(text);
      } else if (!isProgressEvent || voiceIntervalMin > 0) {
        announcer.announceNotice(text);
      }
    },
    announceNotice,
    confirmCommand(name) {
      haptics.playPattern("confirmation");
      announceNotice(name);
    },
    speakStatus: () => announcer.announceStatus(composeCurrentStatus),
  };
}
