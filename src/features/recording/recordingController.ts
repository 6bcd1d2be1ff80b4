import { createStore, type StoreApi } from "zustand/vanilla";

import type { Settings } from "@/features/settings/types";
import { NOTICE_SENTENCES } from "@/features/voice/eventSentences";

import { createActiveRecording, type ActiveRecording } from "./activeRecording";
import { createDeviceResources } from "./device/deviceResources";
import { createInitialNotification } from "./device/recordingNotification";
import { calculateResumeTime } from "./recordingTime";
import { findInterruptedRecording, finishClimb } from "./repositories/recordingRepository";
import type { RecordingSession } from "./session/recordingSession";
import { restoreSession } from "./session/restoreSession";
import { startSession } from "./session/startSession";
import type {
  InterruptedRecording,
  RecordingDependencies,
  RecordingState,
  StartRequest,
} from "./types";

interface ControllerOptions extends Omit<RecordingDependencies, "getSettings"> {
  settings: Settings;
  onClimbFinished: () => void;
}

/** Moves a recording through its phases. A call that doesn't fit the phase does nothing. */
export interface RecordingController {
  store: StoreApi<RecordingState>;
  loadInterruptedRecording: () => Promise<void>;
  startRecording: (request: StartRequest) => void;
  resumeInterruptedRecording: () => Promise<void>;
  /** Finishes the active or interrupted recording. Resolves with null where no climb was stored. */
  stopRecording: () => Promise<string | null>;
  setSettings: (settings: Settings) => void;
  /** No snapshot is published in the background. */
  setForeground: (isForeground: boolean) => void;
  /** Releases the device and leaves the climb unfinished, for the next launch to offer. */
  releaseRecording: () => void;
}

export function createRecordingController(options: ControllerOptions): RecordingController {
  const { announcer, database, services } = options;
  const dependencies = { announcer, database, services, getSettings: () => settings };
  const store = createStore<RecordingState>(() => ({ phase: "loading" }));
  const resources = createDeviceResources(dependencies, publishInForeground);
  let { settings } = options;
  let active: ActiveRecording | null = null;
  let pendingStop: Promise<string | null> | null = null;
  let isForeground = true;

  function setState(state: RecordingState): void {
    store.setState(state, true);
  }

  function publishSnapshot({ commands, getSnapshot }: ActiveRecording): void {
    setState({ phase: "active", snapshot: getSnapshot(), commands });
  }

  function publishInForeground(): void {
    if (active && isForeground) publishSnapshot(active);
  }

  function activateSession(session: RecordingSession, resumed: InterruptedRecording | null): void {
    active = createActiveRecording(dependencies, {
      session,
      storedHeader: resumed?.header ?? null,
      startT: resumed ? calculateResumeTime(resumed, services.clock.getEpochMs()) : 0,
      resources,
      onChange: publishInForeground,
      onLimitReached: () => void stopAtLimit(),
    });
    publishSnapshot(active);
  }

  function getOfferedRecording(): InterruptedRecording | null {
    const state = store.getState();
    return state.phase === "interrupted" && state.replayProgress === null ? state.recording : null;
  }

  /** Runs `operation` on the restored session, and offers `recording` again if either fails. */
  async function runOnRestoredSession<Result>(
    recording: InterruptedRecording,
    operation: (session: RecordingSession) => Result | Promise<Result>,
  ): Promise<Result> {
    const publishProgress = (replayProgress: number | null): void =>
      setState({ phase: "interrupted", recording, replayProgress });
    publishProgress(0);
    try {
      return await operation(await restoreSession(dependencies, recording, publishProgress));
    } catch (error) {
      resources.releaseResources();
      publishProgress(null);
      throw error;
    }
  }

  function releaseRecording(): void {
    active?.releaseSubscriptions();
    active = null;
    resources.releaseResources();
  }

  function finishInterruptedRecording(recording: InterruptedRecording): Promise<string | null> {
    return runOnRestoredSession(recording, (session) =>
      database.runTransaction((transaction) =>
        finishClimb(transaction, recording.header.climb, session.getSegments()),
      ),
    );
  }

  async function finishRecording(): Promise<string | null> {
    const offered = getOfferedRecording();
    const pendingFinish = offered ? finishInterruptedRecording(offered) : active?.finishRecording();
    if (!pendingFinish) return null;
    const climbId = await pendingFinish;
    releaseRecording();
    services.haptics.playPattern("confirmation");
    setState({ phase: "idle", hasReachedLimit: false });
    options.onClimbFinished();
    return climbId;
  }

  function stopRecording(): Promise<string | null> {
    pendingStop ??= finishRecording().finally(() => (pendingStop = null));
    return pendingStop;
  }

  async function stopAtLimit(): Promise<void> {
    const [result] = await Promise.allSettled([stopRecording()]);
    if (result.status === "rejected") return;
    setState({ phase: "idle", hasReachedLimit: true });
    announcer.announceNotice(NOTICE_SENTENCES.limitReached);
  }

  return {
    store,
    loadInterruptedRecording: () =>
      database.runTransaction(findInterruptedRecording).then(
        (recording) =>
          setState(
            recording
              ? { phase: "interrupted", recording, replayProgress: null }
              : { phase: "idle", hasReachedLimit: false },
          ),
        () => setState({ phase: "loadFailed" }),
      ),
    startRecording(request) {
      if (store.getState().phase !== "idle") return;
      const session = startSession(dependencies, request);
      resources.acquireResources(createInitialNotification(session.getHeader().climb));
      activateSession(session, null);
    },
    async resumeInterruptedRecording() {
      const recording = getOfferedRecording();
      if (!recording) return;
      // The screen may be off by the end of the replay, when the service could no longer start.
      resources.acquireResources(createInitialNotification(recording.header.climb));
      await runOnRestoredSession(recording, (session) => {
        session.setPaused(false);
        if (resources.areAcquired()) activateSession(session, recording);
      });
    },
    stopRecording,
    setSettings(nextSettings) {
      settings = nextSettings;
      resources.refreshResources();
      active?.applySettings();
    },
    setForeground(isNowForeground) {
      isForeground = isNowForeground;
      if (isForeground) resources.refreshResources();
      publishInForeground();
    },
    releaseRecording,
  };
}
