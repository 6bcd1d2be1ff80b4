import { screen } from "@testing-library/react-native";

import { openLocalClimb, relaunchApp } from "@tests/features/cloud/cloudApp";
import { pressButton } from "@tests/support/renderApp";

test("a climb saved with no network shows Not synced, and syncs when the app is reopened online", async () => {
  const { services, listCloudClimbs } = await openLocalClimb();
  services.cloudClient.isOffline = true;

  await pressButton("Save to cloud");
  await pressButton("Back");

  expect(await screen.findByText("Not synced")).toBeOnTheScreen();

  services.cloudClient.isOffline = false;
  await relaunchApp(services);

  expect(await screen.findByLabelText("Synced")).toBeOnTheScreen();
  expect(listCloudClimbs()).toMatchObject([{ name: "Raven Slab" }]);
});
