import type { NoticeName } from "@/features/voice/eventSentences";
import type { Clock } from "@/services/clock/clock";

import type { RecordingFeedback } from "./recordingFeedback";
import type { RecordingSession } from "./session/recordingSession";
import type { RecordingCommands } from "./types";

/** Pause appears where Start and Resume were, so the second tap of a double tap lands on it. */
const DOUBLE_TAP_WINDOW_MS = 600;

/** `onChange` is called after each command that changed `session`. */
export function createRecordingCommands(
  session: RecordingSession,
  feedback: RecordingFeedback,
  clock: Clock,
  onChange: () => void,
): RecordingCommands {
  let resumedAtMs = clock.getMonotonicMs();

  function confirmChange(noticeName: NoticeName): void {
    feedback.confirmCommand(noticeName);
    onChange();
  }

  return {
    pauseRecording() {
      if (clock.getMonotonicMs() - resumedAtMs < DOUBLE_TAP_WINDOW_MS) return;
      if (session.setPaused(true)) confirmChange("paused");
    },
    resumeRecording() {
      resumedAtMs = clock.getMonotonicMs();
      if (session.setPaused(false)) confirmChange("resumed");
    },
    markPitch() {
      if (session.isPaused()) feedback.announceNotice("stillPaused");
      else if (session.markPitch()) confirmChange("pitchMarked");
    },
    undoPitchMark() {
      if (session.undoPitchMark()) confirmChange("pitchMarkUndone");
    },
    speakStatus: feedback.speakStatus,
    setWarningsMuted(isMuted) {
      session.setWarningsMuted(isMuted);
      onChange();
    },
    adjustSetup(changes) {
      session.adjustSetup(changes);
      onChange();
    },
  };
}
