import { act, screen } from "@testing-library/react-native";

import { DEFAULT_SCENARIO_SETUP } from "@dev/scenarios/buildTrace";

import { setAppState } from "./appState";
import { playReadings } from "./playback";
import { pressButton, renderApp } from "./renderApp";
import { createTracePlayer } from "./tracePlayer";

/** A locked Android phone has the app in the background and fires no JavaScript timer. */
export const SCREEN_MODES = [
  { modeName: "with the screen on", isScreenOff: false },
  { modeName: "with the screen off and every timer frozen", isScreenOff: true },
];

export async function runWithScreenOff(operation) {
  await setAppState("background");
  await act(operation);
  await setAppState("active");
}

function deliverWithScreenOff(services, readings) {
  return runWithScreenOff(() => playReadings(services, readings));
}

async function deliverWithScreenOn(services, readings) {
  await act(async () => {
    for (const reading of readings) {
      await playReadings(services, [reading]);
      jest.advanceTimersByTime(1000);
    }
  });
}

/** Opens Live with a vertical 60 m multi-pitch route, changed by `route`, as the remembered one. */
export async function renderLive({
  route = {},
  settings = {},
  isScreenOff = false,
  ...options
} = {}) {
  const { rappelRigging, ...lastRouteSetup } = { ...DEFAULT_SCENARIO_SETUP, ...route };
  const app = await renderApp({ ...options, settings: { lastRouteSetup, ...settings } });
  const deliverReadings = isScreenOff ? deliverWithScreenOff : deliverWithScreenOn;
  return { ...app, ...createTracePlayer(app.services, deliverReadings) };
}

export async function startLiveRecording(options) {
  const app = await renderLive(options);
  await pressButton("Start");
  return app;
}

export async function stopLiveRecording() {
  await pressButton("Stop");
  await pressButton("Stop and save");
}

export async function killAndRelaunchApp(services) {
  services.databaseDriver.killConnections();
  await screen.unmount();
  services.clock.advanceTime(15_000);
  return renderApp({ services });
}
