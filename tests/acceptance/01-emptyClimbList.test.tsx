import { screen } from "@testing-library/react-native";

import { listClimbOverviews } from "@/features/climbs/repositories/overviewRepository";
import { openTab, renderApp } from "@tests/support/renderApp";

test("on a fresh install, Climbs shows the empty state and holds no records", async () => {
  const { database } = await renderApp();

  await openTab("Climbs");

  expect(await screen.findByText("No climbs yet — start one from Live")).toBeOnTheScreen();
  expect(await database.runTransaction(listClimbOverviews)).toEqual([]);
});
