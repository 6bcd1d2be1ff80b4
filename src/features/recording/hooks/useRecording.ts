import { createContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useRequiredContext } from "@/lib/useRequiredContext";

import type { RecordingController } from "../recordingController";
import type { RecordingCommands, RecordingSnapshot, RecordingState } from "../types";

export const RecordingContext = createContext<RecordingController | null>(null);

export function useRecordingController(): RecordingController {
  return useRequiredContext(RecordingContext, "RecordingContext");
}

/** Renders again only when the result of `selector` differs in a shallow comparison. */
export function useRecordingState<Selection>(
  selector: (state: RecordingState) => Selection,
): Selection {
  return useStore(useRecordingController().store, useShallow(selector));
}

function requireActiveState(state: RecordingState): Extract<RecordingState, { phase: "active" }> {
  if (state.phase !== "active") throw new Error(`phase is ${state.phase}, expected active`);
  return state;
}

/** Only for components that are mounted during the `active` phase. */
export function useSnapshot<Selection>(
  selector: (snapshot: RecordingSnapshot) => Selection,
): Selection {
  return useRecordingState((state) => selector(requireActiveState(state).snapshot));
}

/** Only for components that are mounted during the `active` phase. */
export function useRecordingCommands(): RecordingCommands {
  return useRecordingState((state) => requireActiveState(state).commands);
}
