import { createStore } from "zustand";

import type { PermissionStatus } from "@/services/permissionStatus";

import { devServices } from "./devServices";
import { createScenarioPlayer } from "./fakes/scenarioPlayer";
import { launchOptions, type ScenarioName } from "./launchOptions";
import { generateScenario } from "./scenarios/generateScenario";
import type { Scenario } from "./scenarios/types";

const STEP_INTERVAL_MS = 100;

interface SimulationState {
  /** Null while a CSV trace is loaded. */
  scenarioName: ScenarioName | null;
  speed: number;
  tiltDeg: number;
  /** Each increment mounts the app anew. */
  launchCount: number;
}

export const simulationStore = createStore<SimulationState>(() => ({
  scenarioName: null,
  speed: launchOptions.speed,
  tiltDeg: 72,
  launchCount: 0,
}));

export const scenarioPlayer = createScenarioPlayer(devServices);

function generateReadings(scenarioName: ScenarioName): Scenario["readings"] {
  if (scenarioName === "noSensor") return [];
  if (scenarioName === "noisy") return generateScenario("multiPitch", { noiseM: 2 }).readings;
  return generateScenario(scenarioName).readings;
}

export function loadScenario(scenarioName: ScenarioName, startS = 0): void {
  devServices.pressureSource.isPresent = scenarioName !== "noSensor";
  scenarioPlayer.loadReadings(generateReadings(scenarioName), startS);
  simulationStore.setState({ scenarioName });
}

export function setPermissions(status: PermissionStatus): void {
  devServices.locationSource.permission.status = status;
  devServices.recordingService.notificationPermission.status = status;
}

function emitTilt(tiltDeg: number): void {
  const angle = ((tiltDeg + (Math.random() - 0.5) * 0.6) * Math.PI) / 180;
  devServices.tiltSource.emit({
    timestampMs: performance.now(),
    x: Math.cos(angle),
    y: Math.sin(angle),
    z: 0,
  });
}

/** Drives the fake sensors in real time, and at the selected speed during a recording. */
export function startSimulation(): void {
  let pendingMs = 0;
  setInterval(() => {
    const { speed, tiltDeg } = simulationStore.getState();
    const isRecording = devServices.recordingService.notification !== null;
    pendingMs += STEP_INTERVAL_MS * (isRecording ? speed : Math.min(speed, 1));
    scenarioPlayer.advanceSeconds(Math.floor(pendingMs / 1000));
    pendingMs %= 1000;
    emitTilt(tiltDeg);
  }, STEP_INTERVAL_MS);
}
