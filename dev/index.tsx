import "../src/global.css";
import "./preview.css";

import { registerRootComponent } from "expo";
import { use, type ReactNode } from "react";
import { useStore } from "zustand";

import { App } from "@/App";

import { devServices } from "./devServices";
import { launchOptions } from "./launchOptions";
import { DevPanel } from "./panel/DevPanel";
import { prepareLaunch } from "./prepareLaunch";
import { scenarioPlayer, simulationStore, startSimulation } from "./simulation";

// End-to-end tests and the browser console control the fakes through this global.
Object.assign(globalThis, { halfrope: { services: devServices, scenarioPlayer, simulationStore } });

const launchPromise = prepareLaunch().then(startSimulation);

function DevApp(): ReactNode {
  use(launchPromise);
  const launchCount = useStore(simulationStore, (state) => state.launchCount);
  return (
    <App key={launchCount} services={devServices}>
      {launchOptions.panel === "visible" && <DevPanel />}
    </App>
  );
}

registerRootComponent(DevApp);
