import type { Reading } from "@/features/tracking/sampler";
import type { RunKind } from "@/features/tracking/trackerTypes";
import type { RouteSetup } from "@/features/tracking/types";

/** A height change at a constant rate. A zero `heightChangeM` is a stop. */
export type TraceStep = readonly [durationS: number, heightChangeM: number];

/** Ground truth of one generated pitch or rappel. `heightM` is positive for both. */
export interface RunLabel {
  kind: RunKind;
  startT: number;
  endT: number;
  heightM: number;
}

export interface Scenario {
  setup: RouteSetup;
  /** One reading a second from `t` = 0. */
  readings: Reading[];
  labels: RunLabel[];
}

/** A part of a generated day. `kind` is null for a rest between pitches and rappels. */
export interface Phase {
  kind: RunKind | null;
  steps: TraceStep[];
}
