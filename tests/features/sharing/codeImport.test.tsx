import { screen } from "@testing-library/react-native";
import { gzipSync } from "fflate";

import { fillField, pressButton, renderApp } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

import { openImportScreen, openUrl } from "./sharingActions";
import { FIXTURE_TEXT } from "../climbPackage/packageFixture";

const PARTNER_KEY = "0".repeat(32);

/** Returns a phone's services, and the code of a climb that a partner shared on its server. */
async function createSharedClimb() {
  const services = createTestServices();
  await services.cloudClient.registerAccount(PARTNER_KEY);
  const gzipBytes = gzipSync(Buffer.from(FIXTURE_TEXT));
  const { code } = await services.cloudClient.createShare(PARTNER_KEY, gzipBytes);
  return { services, code };
}

async function submitCode(services, text) {
  await renderApp({ services });
  await openImportScreen();
  await fillField("Share code or link", text);
  await pressButton("Import");
}

test("a code typed in lowercase with spaces imports its climb", async () => {
  const { services, code } = await createSharedClimb();
  await submitCode(services, code.toLowerCase().replace(/.{4}/g, "$& "));

  expect(await screen.findByText("Shared with you")).toBeOnTheScreen();
});

test("Paste takes the code out of a copied message", async () => {
  const { services } = await renderApp();
  await services.clipboard.writeText("Here's Sunday: halfrope://share/7K3MQ9TD2XHB\nSam");
  await openImportScreen();
  await pressButton("Paste");

  expect(screen.getByLabelText("Share code or link")).toHaveDisplayValue("7K3M-Q9TD-2XHB");
});

test("a short code is refused without a request", async () => {
  const services = createTestServices();
  await submitCode(services, "7K3M-Q9TD");

  expect(screen.getByText(/^Enter the code's 12 letters and digits/)).toBeOnTheScreen();
  expect(services.cloudClient.requestCount).toBe(0);
});

test("an unknown code says so and stays in the field", async () => {
  await submitCode(createTestServices(), "7K3M-Q9TD-2XHB");

  expect(await screen.findByText("No climb has this code")).toBeOnTheScreen();
  expect(screen.getByLabelText("Share code or link")).toHaveDisplayValue("7K3M-Q9TD-2XHB");
});

test("a link that launches the app imports its climb", async () => {
  const { services, code } = await createSharedClimb();
  services.fileTransfer.openUrl(`halfrope://share/${code}`);
  await renderApp({ services });

  expect(await screen.findByText("Shared with you")).toBeOnTheScreen();
});

test("a link that was opened offline is retried with one press", async () => {
  const { services, code } = await createSharedClimb();
  await renderApp({ services });
  services.cloudClient.isOffline = true;
  await openUrl(services, `halfrope://share/${code}`);
  await screen.findByText("No connection to the cloud");

  services.cloudClient.isOffline = false;
  await pressButton("Import");

  expect(await screen.findByText("Shared with you")).toBeOnTheScreen();
});

test("a link that arrives on the open Import screen is imported", async () => {
  const { services, code } = await createSharedClimb();
  await renderApp({ services });
  await openImportScreen();
  await openUrl(services, `halfrope://share/${code}`);

  expect(await screen.findByText("Shared with you")).toBeOnTheScreen();
});

test("a truncated link says so", async () => {
  const { services } = await renderApp();
  await openUrl(services, "halfrope://share/7K3MQ9");

  expect(await screen.findByText("This link is incomplete")).toBeOnTheScreen();
});

test("a build without a server offers only files", async () => {
  await renderApp({ services: createTestServices({ cloudClient: null }) });
  await openImportScreen();

  expect(screen.getByText("Cloud storage is not set up")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Share code or link")).toBeNull();
});
