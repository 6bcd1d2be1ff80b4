import {
  findClimbRecord,
  findUnfinishedClimb,
} from "@/features/climbs/repositories/climbRepository";
import { createRecordingController } from "@/features/recording/recordingController";
import { DEFAULT_SETTINGS } from "@/features/settings/defaults";
import { createAnnouncer } from "@/features/voice/announcer";
import { DEFAULT_SCENARIO_SETUP, TRACE_START_PRESSURE_HPA } from "@dev/scenarios/buildTrace";
import { flushPromises } from "@tests/support/playback";
import { openTestDatabase } from "@tests/support/testDatabase";
import { createTestServices } from "@tests/support/testServices";
import { createTracePlayer } from "@tests/support/tracePlayer";

/** Runs the recording controller on fakes and real SQLite, without React. */
export async function launchRecorder({ services = createTestServices(), settings = {} } = {}) {
  const recorder = {
    ...createTracePlayer(services),
    services,
    getState: () => recorder.controller.store.getState(),
    getSnapshot: () => recorder.getState().snapshot,
    startRecording({ setup, ...request } = {}) {
      recorder.controller.startRecording({
        setup: { ...DEFAULT_SCENARIO_SETUP, ...setup },
        referencePlan: null,
        pressuresBeforeStartHpa: [TRACE_START_PRESSURE_HPA],
        ...request,
      });
      return flushPromises();
    },
    runCommand(commandName, ...commandArguments) {
      recorder.getState().commands[commandName](...commandArguments);
      return flushPromises();
    },
    changeSettings(changes) {
      recorder.controller.setSettings({ ...DEFAULT_SETTINGS, ...settings, ...changes });
      return flushPromises();
    },
    /** Returns the stored record, or null where none was stored. */
    async stopRecording() {
      const climbId = await recorder.controller.stopRecording();
      return recorder.database.runTransaction((transaction) =>
        findClimbRecord(transaction, climbId),
      );
    },
    readUnfinishedRecord: () =>
      recorder.database.runTransaction(async (transaction) => {
        const climb = await findUnfinishedClimb(transaction);
        return climb && findClimbRecord(transaction, climb.id);
      }),
    async killAndRelaunch(downtimeS = 5) {
      services.databaseDriver.killConnections();
      recorder.controller.releaseRecording();
      services.clock.advanceTime(downtimeS * 1000);
      await launchController();
    },
    async resumeInterruptedRecording() {
      await recorder.controller.resumeInterruptedRecording();
      await flushPromises();
    },
  };

  async function launchController() {
    recorder.database = await openTestDatabase({ driver: services.databaseDriver });
    recorder.controller = createRecordingController({
      services,
      database: recorder.database,
      announcer: createAnnouncer(services.audioOutput),
      settings: { ...DEFAULT_SETTINGS, ...settings },
      onClimbFinished: () => undefined,
    });
    await recorder.controller.loadInterruptedRecording();
  }

  await launchController();
  return recorder;
}

/** Starts a recording and plays `steps`, which are pairs of seconds and metres. */
export async function recordSteps(steps, { services, settings, ...request } = {}) {
  const recorder = await launchRecorder({ services, settings });
  await recorder.startRecording(request);
  await recorder.playSteps(steps);
  return recorder;
}
