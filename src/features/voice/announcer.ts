import type { AudioOutput } from "@/services/audio/audioOutput";
import type { Clock } from "@/services/clock/clock";

const CONTROL_TIMEOUT_MS = 1000;
const TONE_TIMEOUT_MS = 4000;
/** Exceeds the duration of a status with every item. */
const SPEECH_TIMEOUT_MS = 60_000;

interface Announcement {
  kind: "warning" | "notice" | "status";
  composeText: () => string;
}

interface PlaybackStep {
  execute: () => Promise<void>;
  timeoutMs: number;
}

/** The only owner of audio focus and of the speech queue. */
export interface Announcer {
  /** Interrupts any announcement. */
  announceWarning: (text: string) => void;
  /** Interrupts a status, and waits for warnings and earlier notices. */
  announceNotice: (text: string) => void;
  /** Replaces any other status and plays last. `composeText` is called when its speech begins. */
  announceStatus: (composeText: () => string) => void;
  /** Abandons an audio call that has exceeded its timeout. The caller's ticks replace a timer. */
  checkTimeout: () => void;
  cancelAnnouncements: () => void;
  cancelStatus: () => void;
}

export function createAnnouncer(audioOutput: AudioOutput, clock: Clock): Announcer {
  let current: Announcement | null = null;
  let queuedNotices: Announcement[] = [];
  let queuedStatus: Announcement | null = null;
  let pendingStep: { deadlineMs: number; resolve: () => void } | null = null;

  function listSteps({ kind, composeText }: Announcement): PlaybackStep[] {
    const toneName = kind === "warning" ? "warning" : "prompt";
    return [
      { execute: () => audioOutput.stopPlayback(), timeoutMs: CONTROL_TIMEOUT_MS },
      { execute: () => audioOutput.acquireFocus(), timeoutMs: CONTROL_TIMEOUT_MS },
      { execute: () => audioOutput.playTone(toneName), timeoutMs: TONE_TIMEOUT_MS },
      { execute: () => audioOutput.speakText(composeText()), timeoutMs: SPEECH_TIMEOUT_MS },
    ];
  }

  /** Resolves on a failure too, because each later step is useful without this one. */
  function runStep({ execute, timeoutMs }: PlaybackStep): Promise<void> {
    return new Promise((resolve) => {
      pendingStep = { deadlineMs: clock.getMonotonicMs() + timeoutMs, resolve };
      execute().then(resolve, () => resolve());
    });
  }

  async function playAnnouncement(announcement: Announcement): Promise<void> {
    current = announcement;
    for (const step of listSteps(announcement)) {
      await runStep(step);
      if (current !== announcement) return;
    }
    playNext();
  }

  function playNext(): void {
    const next = queuedNotices.shift() ?? queuedStatus;
    if (next === queuedStatus) queuedStatus = null;
    if (next) return void playAnnouncement(next);
    current = null;
    void Promise.allSettled([audioOutput.stopPlayback(), audioOutput.releaseFocus()]);
  }

  function isInterruptible(): boolean {
    return current === null || current.kind === "status";
  }

  return {
    announceWarning: (text) => void playAnnouncement({ kind: "warning", composeText: () => text }),
    announceNotice(text) {
      const notice: Announcement = { kind: "notice", composeText: () => text };
      if (isInterruptible()) void playAnnouncement(notice);
      else queuedNotices.push(notice);
    },
    announceStatus(composeText) {
      const status: Announcement = { kind: "status", composeText };
      if (isInterruptible()) void playAnnouncement(status);
      else queuedStatus = status;
    },
    checkTimeout() {
      if (pendingStep && clock.getMonotonicMs() >= pendingStep.deadlineMs) pendingStep.resolve();
    },
    cancelAnnouncements() {
      queuedNotices = [];
      queuedStatus = null;
      if (current) playNext();
    },
    cancelStatus() {
      queuedStatus = null;
      if (current?.kind === "status") playNext();
    },
  };
}
