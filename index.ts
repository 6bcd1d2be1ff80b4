import "./src/global.css";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement, type ReactNode } from "react";

import { App } from "./src/App";
import { deviceServices } from "./src/services/deviceServices";

void preventAutoHideAsync();

function DeviceApp(): ReactNode {
  return createElement(App, { services: deviceServices });
}

registerRootComponent(DeviceApp);
