import type { Reading } from "@/features/tracking/sampler";

import { createButtonBinding } from "./device/buttonBinding";
import type { DeviceResources } from "./device/deviceResources";
import { createNotificationUpdater } from "./device/recordingNotification";
import { subscribeToSensorFeed } from "./device/sensorFeed";
import { createRecordingCommands } from "./recordingCommands";
import { createRecordingFeedback } from "./recordingFeedback";
import { hasCrossedInterval, MAX_RECORDING_MS } from "./recordingTime";
import { createRecordingWriter } from "./recordingWriter";
import type { RecordingSession } from "./session/recordingSession";
import type {
  RecordingCommands,
  RecordingDependencies,
  RecordingHeader,
  RecordingSnapshot,
} from "./types";

const AUTOSAVE_INTERVAL_MS = 10_000;
/** For the notification, and for the finish time while no sample arrives. */
const PUBLISH_INTERVAL_MS = 5000;

interface ActiveRecordingOptions {
  session: RecordingSession;
  /** Null for a new recording. */
  storedHeader: RecordingHeader | null;
  startT: number;
  resources: DeviceResources;
  onChange: () => void;
  /** Repeats at each autosave until the recording is released. */
  onLimitReached: () => void;
}

export interface ActiveRecording {
  commands: RecordingCommands;
  getSnapshot: () => RecordingSnapshot;
  applySettings: () => void;
  /** A rejection leaves the recording paused, with its unsaved samples still queued. */
  finishRecording: () => Promise<string | null>;
  releaseSubscriptions: () => void;
}

/** Connects `session` to the sensors, the buttons, the voice and the database. */
export function createActiveRecording(
  dependencies: RecordingDependencies,
  { session, storedHeader, startT, resources, onChange, onLimitReached }: ActiveRecordingOptions,
): ActiveRecording {
  const { announcer, database, services, getSettings } = dependencies;
  const writer = createRecordingWriter(database, session, storedHeader);
  const feedback = createRecordingFeedback(dependencies, getSnapshot);
  const commands = createRecordingCommands(session, feedback, services.clock, commitChange);
  const buttonBinding = createButtonBinding(services.triggerSource, commands);
  const updateNotification = createNotificationUpdater(dependencies);
  let isSensorSilent = false;
  let hasSaveFailed = false;

  function getSnapshot(): RecordingSnapshot {
    const sessionSnapshot = session.getSnapshot(services.clock.getEpochMs(), isSensorSilent);
    return { ...sessionSnapshot, ...resources.getStatus(), isSensorSilent, hasSaveFailed };
  }

  function setSaveFailed(hasFailed: boolean): void {
    if (hasFailed === hasSaveFailed) return;
    if (hasFailed) feedback.announceNotice("saveFailed");
    hasSaveFailed = hasFailed;
    onChange();
  }

  function saveChanges(): void {
    writer.saveChanges().then(
      () => setSaveFailed(false),
      () => setSaveFailed(true),
    );
  }

  function publishStatus(): void {
    updateNotification(getSnapshot());
    onChange();
  }

  function commitChange(): void {
    saveChanges();
    publishStatus();
  }

  function applySettings(): void {
    session.applySettings(getSettings());
    buttonBinding.setEnabled(getSettings().triggersEnabled);
    saveChanges();
  }

  function handleReading(reading: Reading): void {
    if (reading.t >= MAX_RECORDING_MS) return;
    const { sample, events } = session.addReading({
      ...reading,
      position: resources.getPosition(),
    });
    events.forEach(feedback.announceEvent);
    if (!sample) return;
    writer.queueSample(sample);
    onChange();
  }

  function handleSilenceChange(isSilent: boolean): void {
    isSensorSilent = isSilent;
    feedback.announceNotice(isSilent ? "sensorLost" : "sensorRestored");
    onChange();
  }

  function runPeriodicTasks(previousT: number, t: number): void {
    const isDue = (intervalMs: number): boolean => hasCrossedInterval(previousT, t, intervalMs);
    const voiceIntervalMs = getSettings().voiceIntervalMin * 60_000;
    if (voiceIntervalMs > 0 && isDue(voiceIntervalMs) && !session.isPaused())
      feedback.speakStatus();
    if (isDue(PUBLISH_INTERVAL_MS)) publishStatus();
    if (isDue(AUTOSAVE_INTERVAL_MS)) saveChanges();
    if (isDue(AUTOSAVE_INTERVAL_MS) && t >= MAX_RECORDING_MS) onLimitReached();
  }

  const unsubscribeFromFeed = subscribeToSensorFeed(services, startT, {
    onReading: handleReading,
    onSilenceChange: handleSilenceChange,
    onTimeAdvance: runPeriodicTasks,
  });
  // Headset buttons go to the app that last played a tone while it was capturing them.
  applySettings();
  feedback.confirmCommand(storedHeader ? "resumed" : "started");

  return {
    commands,
    getSnapshot,
    applySettings,
    finishRecording() {
      session.setPaused(true);
      commitChange();
      return writer.finishRecording();
    },
    releaseSubscriptions() {
      unsubscribeFromFeed();
      buttonBinding.setEnabled(false);
      announcer.cancelAnnouncements();
      saveChanges();
    },
  };
}
