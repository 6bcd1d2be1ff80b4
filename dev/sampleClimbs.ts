import type { Database } from "@/db/database";
import { findClimb, insertClimbRecord } from "@/features/climbs/repositories/climbRepository";
import type { Climb, PitchAnnotation } from "@/features/tracking/types";

import { createClimbRecord } from "./scenarios/createClimbRecord";
import {
  generateScenario,
  type ScenarioKind,
  type ScenarioOptions,
} from "./scenarios/generateScenario";
import type { Scenario } from "./scenarios/types";

interface SampleClimb {
  kind: ScenarioKind;
  options?: ScenarioOptions;
  ageDays: number;
  grades?: string[];
  climb: Partial<Climb>;
}

const DAY_MS = 86_400_000;
const START_TIME_OF_DAY_MS = (7 * 60 + 14) * 60_000;

const SAMPLE_CLIMBS: SampleClimb[] = [
  {
    kind: "multiPitch",
    options: { pitchCount: 6 },
    ageDays: 1,
    grades: ["5.7", "5.8", "5.10a", "5.6", "5.9", "5.7"],
    climb: {
      name: "Southeast Buttress",
      note: "Sun on the face from 10. Bring a second blue cam.",
    },
  },
  { kind: "sport", ageDays: 3, climb: { name: "Sunny Wall" } },
  { kind: "canyon", ageDays: 6, climb: { name: "Pine Creek" } },
  {
    kind: "alpine",
    options: { pitchCount: 8 },
    ageDays: 8,
    climb: { name: "North Ridge", sharedFrom: true },
  },
  { kind: "sport", options: { pitchCount: 2 }, ageDays: 40, climb: { name: "Céüse laps" } },
  { kind: "multiPitch", options: { pitchCount: 3 }, ageDays: 95, climb: { name: "Raven Slab" } },
];

const EDGE_CASE_CLIMBS: SampleClimb[] = [
  {
    kind: "alpine",
    options: { pitchCount: 30 },
    ageDays: 2,
    grades: ["5.9", "5.10d R / A2+ M4", "5.8"],
    climb: { name: "Northwest Face Direct by the Hanging Glacier and Winter Exit" },
  },
  {
    kind: "sport",
    options: { pitchCount: 1, origin: null },
    ageDays: 3,
    grades: ["6b+"],
    climb: { name: "One pitch", routeType: "single" },
  },
  { kind: "stationary", options: { durationS: 4 }, ageDays: 4, climb: { name: "Three seconds" } },
  { kind: "stationary", options: { durationS: 0 }, ageDays: 5, climb: { name: "No samples" } },
];

export const CLIMB_SET_NAMES = ["sample", "edgeCases"] as const;

const CLIMB_SETS = {
  sample: { idPrefix: "00000000-0000-4000-8000-00000000010", climbs: SAMPLE_CLIMBS },
  edgeCases: { idPrefix: "00000000-0000-4000-8000-00000000020", climbs: EDGE_CASE_CLIMBS },
};

function createAnnotations({ labels }: Scenario, grades: string[]): PitchAnnotation[] {
  return labels.slice(0, grades.length).map(({ startT, endT }, index) => ({
    t: (startT + endT) / 2,
    grade: grades[index] ?? "",
    role: index % 2 === 0 ? "led" : "followed",
    note: "",
  }));
}

/** Adds each climb of the set that the database doesn't hold yet. */
export async function insertSampleClimbs(
  database: Database,
  nowEpochMs: number,
  setName: (typeof CLIMB_SET_NAMES)[number] = "sample",
): Promise<void> {
  const { idPrefix, climbs } = CLIMB_SETS[setName];
  const todayStartMs = nowEpochMs - (nowEpochMs % DAY_MS) + START_TIME_OF_DAY_MS;
  await database.runTransaction(async (transaction) => {
    for (const [index, sample] of climbs.entries()) {
      const id = `${idPrefix}${index}`;
      if (await findClimb(transaction, id)) continue;
      const scenario = generateScenario(sample.kind, { seed: index + 2, ...sample.options });
      const record = createClimbRecord(scenario, {
        id,
        createdAt: new Date(todayStartMs - sample.ageDays * DAY_MS).toISOString(),
        utcOffsetMin: 60,
        pitchAnnotations: createAnnotations(scenario, sample.grades ?? []),
        ...sample.climb,
      });
      await insertClimbRecord(transaction, record);
    }
  });
}
