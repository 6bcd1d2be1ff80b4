import type { Climb } from "../types";
import type { ReferencePlan } from "./referencePlan";
import type { Totals } from "./totals";

/** The fields of a `Climb` that its figures depend on. */
export type FiguresSetup = Pick<
  Climb,
  | "routeType"
  | "slopeDeg"
  | "ropeLengthM"
  | "rappelRigging"
  | "plannedHeightM"
  | "plannedPitches"
  | "bodyKg"
>;

/** Everything that the figures of one moment are calculated from. */
export interface FiguresContext {
  totals: Totals;
  heightM: number;
  /** True in a gap, such as a pause. */
  isIdle: boolean;
  setup: FiguresSetup;
  referencePlan: ReferencePlan | null;
}
