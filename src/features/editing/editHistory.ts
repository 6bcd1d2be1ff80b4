import type { ClimbRecord } from "@/features/tracking/types";

export type ClimbEdit = (record: ClimbRecord) => ClimbRecord;

/** The records share their samples and unchanged segments, so a long history is small. */
export interface EditHistory {
  record: ClimbRecord;
  /** Null for the stored climb. */
  previous: EditHistory | null;
}

/** An `edit` that returns its argument adds no step. */
export function applyEdit(history: EditHistory, edit: ClimbEdit): EditHistory {
  const record = edit(history.record);
  return record === history.record ? history : { record, previous: history };
}

export function undoEdit(history: EditHistory): EditHistory {
  return history.previous ?? history;
}
