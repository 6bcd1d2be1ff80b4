import { act, screen } from "@testing-library/react-native";

import { createFakeCloudClient } from "@dev/fakes/fakeCloudClient";
import { fillField, openTab, pressButton, renderApp } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

import { ACCOUNT_CODE, openCloudAccount, openSyncedClimb, relaunchApp } from "./cloudApp";

async function enterCode(code) {
  await pressButton(/^Enter a code/);
  await fillField("Account code", code);
  await pressButton("Restore my climbs");
}

test("a build without a server says that cloud storage is not set up", async () => {
  await renderApp({ services: createTestServices({ cloudClient: null }) });
  await openCloudAccount();
  expect(screen.getByText("Cloud storage is not set up")).toBeOnTheScreen();
});

describe("on the phone that saved a climb", () => {
  let services;
  beforeEach(async () => {
    ({ services } = await openSyncedClimb());
    await pressButton("Back");
  });

  test("Settings shows the end of the code", async () => {
    await openTab("Settings");
    expect(screen.getByText("•••• 0E0F")).toBeOnTheScreen();
  });

  test("the code is hidden until Reveal", async () => {
    await openCloudAccount();
    expect(screen.queryByText("0001 0203 0405 0607")).toBeNull();
    await pressButton("Reveal");
    expect(screen.getByText("0001 0203 0405 0607")).toBeOnTheScreen();
  });

  test("Copy copies the whole code", async () => {
    await openCloudAccount();
    await pressButton("Copy");
    expect(await services.clipboard.readText()).toBe(ACCOUNT_CODE);
  });

  test("a code that the server rejects can be replaced", async () => {
    await openCloudAccount();
    services.cloudClient.errorCode = "unauthorized";
    await pressButton("Sync now");
    services.cloudClient.errorCode = null;
    services.randomSource.getRandomBytes.mockReturnValueOnce(new Uint8Array(16).fill(0xab));

    await pressButton("Get a new code");
    await pressButton("Replace");

    expect(await screen.findByText("•••• •••• •••• ABAB")).toBeOnTheScreen();
  });
});

describe("on a new phone", () => {
  let services;
  beforeEach(async () => {
    const { server } = await openSyncedClimb();
    await screen.unmount();
    services = createTestServices({ cloudClient: createFakeCloudClient(server) });
    await renderApp({ services });
    await openCloudAccount();
  });

  test("the code restores the climbs", async () => {
    await enterCode(ACCOUNT_CODE);
    await pressButton("Back");
    await openTab("Climbs");
    expect(await screen.findByText("Raven Slab")).toBeOnTheScreen();
  });

  test("a mistyped code is not accepted, and stays in the field", async () => {
    const mistypedCode = ACCOUNT_CODE.replace("0E0F", "0E0E");
    await enterCode(mistypedCode);
    expect(await screen.findByText("Cloud account code not accepted")).toBeOnTheScreen();
    expect(screen.getByLabelText("Account code")).toHaveDisplayValue(mistypedCode);
  });

  test("no network isn't reported as a wrong code", async () => {
    services.cloudClient.isOffline = true;
    await enterCode(ACCOUNT_CODE);
    expect(await screen.findByText(/^No connection to the cloud/)).toBeOnTheScreen();
  });

  describe("during a slow restore", () => {
    beforeEach(async () => {
      services.cloudClient.latencyMs = 1000;
      await enterCode(ACCOUNT_CODE);
      await act(() => jest.advanceTimersByTimeAsync(2000));
    });

    test("the progress is shown", () => {
      const progressBar = screen.getByRole("progressbar", { name: "Downloading climb 1 of 1" });
      expect(progressBar).toBeOnTheScreen();
    });

    test("a kill leaves the climb on offer in the Climbs list", async () => {
      services.cloudClient.latencyMs = 0;
      await relaunchApp(services);
      await pressButton("Download");
      expect(await screen.findByText("Raven Slab")).toBeOnTheScreen();
    });
  });
});
