import { calculatePressure, roundPressure } from "@/features/tracking/pressure";
import { roundToCentimetres } from "@/features/tracking/rounding";
import type { Climb, ClimbRecord, Segment } from "@/features/tracking/types";
import { buildHeights, buildScenario } from "@dev/scenarios/buildTrace";
import { createClimbRecord } from "@dev/scenarios/createClimbRecord";

/** `P1` climbs pitch 1 and `R1` descends rappel 1. `P1 stop` and `R1 stop` rest inside them. */
type StepLabel = `${"P" | "R"}${number}${"" | " stop"}` | "rest" | "gap";

export type Step = readonly [label: StepLabel, durationS: number, heightChangeM: number];

/** Builds a record with exactly the given segments, independent of the detector. */
export function buildSegmentedRecord(
  steps: readonly Step[],
  climbOverrides: Partial<Climb> = {},
): ClimbRecord {
  const heightsM = buildHeights(steps.map(([, durationS, changeM]) => [durationS, changeM]));
  const segments: Segment[] = [];
  const sampleSeconds = new Set<number>();
  let startS = 0;
  for (const [label, durationS] of steps) {
    const endS = startS + durationS;
    if (label !== "gap") {
      for (let second = startS; second <= endS; second++) sampleSeconds.add(second);
      segments.push({
        id: segments.length + 1,
        ...parseLabel(label),
        startT: startS * 1000,
        endT: endS * 1000,
        startHeightM: roundToCentimetres(heightsM[startS]),
        endHeightM: roundToCentimetres(heightsM[endS]),
        slopeDeg: null,
        manual: false,
      });
    }
    startS = endS;
  }
  const samples = [...sampleSeconds].map((second) => ({
    t: second * 1000,
    pressureHpa: roundPressure(calculatePressure(heightsM[second], 1000)),
    heightM: roundToCentimetres(heightsM[second]),
    lat: null,
    lon: null,
    gpsAccM: null,
  }));
  return { climb: createClimbRecord(buildScenario([]), climbOverrides).climb, segments, samples };
}

function parseLabel(label: StepLabel): Pick<Segment, "type" | "pitchNo" | "rappelNo"> {
  if (label === "rest") return { type: "rest", pitchNo: null, rappelNo: null };
  const number = parseInt(label.slice(1), 10);
  const isStop = label.endsWith("stop");
  return label.startsWith("P")
    ? { type: isStop ? "rest" : "climb", pitchNo: number, rappelNo: null }
    : { type: isStop ? "rest" : "rappel", pitchNo: null, rappelNo: number };
}

/** Entries start at 0, 60, 460, 1060, 1260, 1560, 1610, 1910 and 1960 s. The day ends at 2200 s. */
export const TWO_PITCH_DAY: readonly Step[] = [
  ["rest", 60, 0],
  ["P1", 100, 10],
  ["P1 stop", 100, 0],
  ["P1", 200, 20],
  ["rest", 600, 0],
  ["P2", 200, 20],
  ["rest", 300, 0],
  ["R1", 50, -25],
  ["rest", 300, 0],
  ["R2", 50, -25],
  ["rest", 240, 0],
];
