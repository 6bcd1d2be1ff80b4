import type { AudioOutput } from "@/services/audio/audioOutput";

interface Announcement {
  kind: "warning" | "notice" | "status";
  composeText: () => string;
}

/** The only owner of audio focus and of the speech queue. */
export interface Announcer {
  /** Interrupts any announcement. */
  announceWarning: (text: string) => void;
  /** Interrupts a status, and waits for warnings and earlier notices. */
  announceNotice: (text: string) => void;
  /** Replaces any other status and plays last. `composeText` is called when its speech begins. */
  announceStatus: (composeText: () => string) => void;
  cancelAnnouncements: () => void;
  cancelStatus: () => void;
}

export function createAnnouncer(audioOutput: AudioOutput): Announcer {
  let current: Announcement | null = null;
  let queuedNotices: Announcement[] = [];
  let queuedStatus: Announcement | null = null;

  function listSteps({ kind, composeText }: Announcement): (() => Promise<void>)[] {
    return [
      () => audioOutput.stopPlayback(),
      () => audioOutput.acquireFocus(),
      () => audioOutput.playTone(kind === "warning" ? "warning" : "prompt"),
      () => audioOutput.speakText(composeText()),
    ];
  }

  async function playAnnouncement(announcement: Announcement): Promise<void> {
    current = announcement;
    for (const runStep of listSteps(announcement)) {
      // Each later step is useful even if this one fails.
      await Promise.allSettled([runStep()]);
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
