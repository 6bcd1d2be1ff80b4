import { screen } from "@testing-library/react-native";

import { loadSettings } from "@/features/settings/repositories/settingsRepository";
import { openTab, pressButton, renderApp } from "@tests/support/renderApp";

/** Launches the app on Settings, and presses the row whose label starts with `rowLabel`. */
export async function openSettings(rowLabel, appOptions) {
  const app = await renderApp(appOptions);
  await openTab("Settings");
  if (rowLabel) await pressButton(new RegExp(`^${rowLabel}`));
  return { ...app, loadStoredSettings: () => app.database.runTransaction(loadSettings) };
}

export function queryButton(name) {
  return screen.queryByRole("button", { name });
}
