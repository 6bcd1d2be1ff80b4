import { applyGap, type Gap } from "./applyGap";
import { applyMovement } from "./applyMovement";
import type { Movement, Point } from "./movement";
import type { RunConfig } from "./run";
import { applyMark, applyRest, INITIAL_RUN_STATE, type RunState } from "./runState";

type RunEvent =
  | { type: "movement"; movement: Movement }
  | { type: "gap"; gap: Gap }
  | { type: "mark"; point: Point; activeMovement: Movement | null };

interface RunLog {
  addEvent: (event: RunEvent) => void;
  /** Declares that no movement began between the last event and `t`. */
  extendRest: (t: number) => void;
  removeLastMark: () => void;
  getState: () => RunState;
}

/** Keeps the few events behind the run state, so that undoing a mark replays no samples. */
export function createRunLog(config: RunConfig): RunLog {
  const entries: { event: RunEvent; restUntilT: number }[] = [];
  let state = INITIAL_RUN_STATE;
  let restUntilT = 0;

  function removeLastMark(): void {
    const index = entries.findLastIndex(({ event }) => event.type === "mark");
    if (index === -1) return;
    entries.splice(index, 1);
    state = INITIAL_RUN_STATE;
    for (const entry of entries) {
      state = applyEvent(applyRest(state, entry.restUntilT, config), entry.event, config);
    }
    state = applyRest(state, restUntilT, config);
  }

  return {
    addEvent: (event) => {
      entries.push({ event, restUntilT });
      state = applyEvent(state, event, config);
    },
    extendRest: (t) => {
      restUntilT = Math.max(restUntilT, t);
      state = applyRest(state, restUntilT, config);
    },
    removeLastMark,
    getState: () => state,
  };
}

function applyEvent(state: RunState, event: RunEvent, config: RunConfig): RunState {
  switch (event.type) {
    case "movement":
      return applyMovement(state, event.movement, config);
    case "gap":
      return applyGap(state, event.gap, config);
    case "mark": {
      const { activeMovement, point } = event;
      return applyMark(
        activeMovement ? applyMovement(state, activeMovement, config) : state,
        point,
      );
    }
  }
}
