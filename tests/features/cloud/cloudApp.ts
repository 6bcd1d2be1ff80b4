import { screen } from "@testing-library/react-native";

import { createFakeCloudClient } from "@dev/fakes/fakeCloudClient";
import { openClimbDetail } from "@tests/features/climbs/support";
import { fillField, openTab, pressButton, renderApp } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

import { buildRecord, createTestServer } from "./testPhone";

export const ACCOUNT_KEY = "000102030405060708090a0b0c0d0e0f";
export const ACCOUNT_CODE = "0001 0203 0405 0607 0809 0A0B 0C0D 0E0F";

/** Opens a local climb's detail on a phone whose first account key will be `ACCOUNT_KEY`. */
export async function openLocalClimb() {
  const server = createTestServer();
  const services = createTestServices({ cloudClient: createFakeCloudClient(server) });
  jest
    .spyOn(services.randomSource, "getRandomBytes")
    .mockReturnValueOnce(Uint8Array.from({ length: 16 }, (_, index) => index));
  await openClimbDetail(buildRecord(), { services });
  return { services, server, listCloudClimbs: () => server.listClimbs(ACCOUNT_KEY) };
}

export async function openSyncedClimb() {
  const app = await openLocalClimb();
  await pressButton("Save to cloud");
  await pressButton("Close");
  return app;
}

export async function relaunchApp(services) {
  await screen.unmount();
  services.databaseDriver.killConnections();
  await renderApp({ services });
  await openTab("Climbs");
}

export async function saveNote(note) {
  await pressButton("More");
  await pressButton("Add a note");
  await fillField("Note", note);
  await pressButton("Save");
}

export async function openCloudAccount() {
  await openTab("Settings");
  await pressButton(/^Cloud account code/);
}
