import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { TrackPlot } from "@/features/map/components/TrackPlot";

import { openTestDatabase } from "./testDatabase";
import { createTestServices } from "./testServices";

/** Runs the pending promises, query notifications and animation frames. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Launches the whole app on `services`, after storing the given climb `records` and `settings`. */
export async function renderApp({
  services = createTestServices(),
  records = [],
  settings = {},
} = {}) {
  const database = await openTestDatabase({ driver: services.databaseDriver, records, settings });
  await render(<App services={{ TrackMap: TrackPlot, ...services }} />);
  await screen.findByRole("tab", { name: "Live", includeHiddenElements: true });
  await flushUpdates();
  return { services, database };
}

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function openTab(name) {
  return pressControl("tab", name);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
