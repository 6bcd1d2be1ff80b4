import { useMemo, useState } from "react";

import {
  createClimbTimeline,
  type ClimbTimeline,
} from "@/features/tracking/timeline/climbTimeline";
import type { ClimbRecord } from "@/features/tracking/types";

import { applyEdit, undoEdit, type ClimbEdit, type EditHistory } from "../editHistory";
import { listEditTargets, selectTarget, type EditLevel, type EditSelection } from "../editTargets";

/** The draft of a climb, with the log entry or segment that is selected in it. */
export interface ClimbEditor {
  record: ClimbRecord;
  timeline: ClimbTimeline;
  /** Null for a climb with no segment. */
  selection: EditSelection | null;
  hasEdits: boolean;
  applyEdit: (edit: ClimbEdit) => void;
  undoEdit: () => void;
  selectTime: (recordedT: number) => void;
  selectLevel: (level: EditLevel) => void;
}

export function useClimbEditor(storedRecord: ClimbRecord): ClimbEditor {
  const [history, setHistory] = useState<EditHistory>({ record: storedRecord, previous: null });
  const [level, selectLevel] = useState<EditLevel>("entry");
  // A time, unlike an index or a pitch number, identifies the same moment after any edit.
  const [selectedT, selectTime] = useState(() => findFirstMovementTime(storedRecord));

  // A draft without edits follows the stored climb, which a sync can replace.
  if (history.previous === null && history.record !== storedRecord) {
    setHistory({ record: storedRecord, previous: null });
  }

  const { record } = history;
  const timeline = useMemo(() => createClimbTimeline(record), [record]);
  const targets = useMemo(() => listEditTargets(timeline, level), [timeline, level]);

  return {
    record,
    timeline,
    selection: selectTarget(targets, selectedT),
    hasEdits: history.previous !== null,
    applyEdit: (edit) => setHistory((current) => applyEdit(current, edit)),
    undoEdit: () => setHistory(undoEdit),
    selectTime,
    selectLevel,
  };
}

function findFirstMovementTime({ climb, segments }: ClimbRecord): number {
  const trimStartT = climb.trimStartT ?? 0;
  return segments.find(({ type, endT }) => type !== "rest" && endT > trimStartT)?.startT ?? 0;
}
