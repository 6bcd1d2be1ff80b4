import Storage from "expo-sqlite/kv-store";

import { openDatabase } from "@/db/database";
import { findUnfinishedClimb } from "@/features/climbs/repositories/climbRepository";
import { listSamples } from "@/features/climbs/repositories/sampleRepository";
import {
  initializeSettings,
  updateSettings,
} from "@/features/settings/repositories/settingsRepository";

import { insertBenchmarkClimbs } from "./benchmarkClimbs";
import { devServices } from "./devServices";
import { launchOptions, SCENARIO_NAMES, type ScenarioName } from "./launchOptions";
import { insertSampleClimbs } from "./sampleClimbs";
import { loadScenario, setPermissions } from "./simulation";

const SCENARIO_STORAGE_KEY = "scenarioName";
const RELAUNCH_DURATION_MS = 15_000;

export function storeScenarioName(scenarioName: ScenarioName): Promise<void> {
  return Storage.setItemAsync(SCENARIO_STORAGE_KEY, scenarioName);
}

async function loadScenarioName(): Promise<ScenarioName> {
  const storedName = await Storage.getItemAsync(SCENARIO_STORAGE_KEY);
  return SCENARIO_NAMES.find((name) => name === storedName) ?? "multiPitch";
}

/** Applies the launch options. After a reload in mid-climb, the simulation continues from there. */
export async function prepareLaunch(): Promise<void> {
  const { clock, databaseDriver } = devServices;
  const { benchmarkScale, climbs, permissions, scenario, units } = launchOptions;
  const database = await openDatabase(databaseDriver);
  if (climbs) await insertSampleClimbs(database, clock.getEpochMs(), climbs);
  if (benchmarkScale) await insertBenchmarkClimbs(database, clock.getEpochMs(), benchmarkScale);

  const resumeT = await database.runTransaction(async (transaction) => {
    await initializeSettings(transaction);
    if (units) await updateSettings(transaction, { units });
    const climb = await findUnfinishedClimb(transaction);
    if (climb === null) return 0;
    const samples = await listSamples(transaction, climb.id);
    const t = (samples.at(-1)?.t ?? 0) + RELAUNCH_DURATION_MS;
    clock.shiftWallClock(Date.parse(climb.createdAt) + t - clock.getEpochMs());
    return t;
  });

  setPermissions(permissions);
  loadScenario(scenario ?? (await loadScenarioName()), Math.round(resumeT / 1000));
}
