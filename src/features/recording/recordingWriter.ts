import { Mutex } from "async-mutex";

import type { Database, Transaction } from "@/db/database";
import { insertSamples } from "@/features/climbs/repositories/sampleRepository";
import type { Sample } from "@/features/tracking/types";

import {
  finishClimb,
  insertRecordingHeader,
  updateRecordingHeader,
} from "./repositories/recordingRepository";
import type { RecordingSession } from "./session/recordingSession";
import type { RecordingHeader } from "./types";

/** A rejected write keeps its changes for the next call. */
export interface RecordingWriter {
  queueSample: (sample: Sample) => void;
  saveChanges: () => Promise<void>;
  /** Saves the changes and finishes the climb. Resolves with its id, or null if it was empty. */
  finishRecording: () => Promise<string | null>;
}

/** `storedHeader` is null for a recording that the database doesn't hold yet. */
export function createRecordingWriter(
  database: Database,
  session: RecordingSession,
  storedHeader: RecordingHeader | null,
): RecordingWriter {
  const mutex = new Mutex();
  const unsavedSamples: Sample[] = [];
  let savedHeader = storedHeader;
  let isFinished = false;

  async function writeHeader(transaction: Transaction, header: RecordingHeader): Promise<void> {
    if (savedHeader === null) await insertRecordingHeader(transaction, header);
    else if (header !== savedHeader) await updateRecordingHeader(transaction, header);
  }

  async function writeChanges(): Promise<void> {
    const header = session.getHeader();
    const samples = [...unsavedSamples];
    if (isFinished || (header === savedHeader && samples.length === 0)) return;
    await database.runTransaction(async (transaction) => {
      await writeHeader(transaction, header);
      await insertSamples(transaction, header.climb.id, samples);
    });
    savedHeader = header;
    unsavedSamples.splice(0, samples.length);
  }

  async function writeFinishedClimb(): Promise<string | null> {
    const { climb } = session.getHeader();
    const segments = session.getSegments();
    await writeChanges();
    const climbId = await database.runTransaction((transaction) =>
      finishClimb(transaction, climb, segments),
    );
    isFinished = true;
    return climbId;
  }

  return {
    queueSample: (sample) => unsavedSamples.push(sample),
    saveChanges: () => mutex.runExclusive(writeChanges),
    finishRecording: () => mutex.runExclusive(writeFinishedClimb),
  };
}
