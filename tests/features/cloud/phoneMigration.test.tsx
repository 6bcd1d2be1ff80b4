import { act, screen } from "@testing-library/react-native";

import { createFakeCloudClient } from "@dev/fakes/fakeCloudClient";
import { openImportScreen } from "@tests/features/sharing/sharingActions";
import { pressButton, renderApp } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

import { openCloudAccount, openSyncedClimb } from "./cloudApp";
import { buildRecord, CLIMB_ID, createTestServer, SECOND_CLIMB_ID } from "./testPhone";

const PARTNER_CLIMB_ID = "00000000-0000-4000-8000-000000000003";

describe("Save all to cloud", () => {
  let cloudClient;
  beforeEach(async () => {
    cloudClient = createFakeCloudClient(createTestServer());
    const records = [
      buildRecord(),
      buildRecord({ id: SECOND_CLIMB_ID }),
      buildRecord({ id: PARTNER_CLIMB_ID, sharedFrom: true }),
    ];
    await renderApp({ services: createTestServices({ cloudClient }), records });
    await openCloudAccount();
    await pressButton("Save all to cloud");
  });

  test("sends no request before the confirmation", () => {
    expect(screen.getByText("Save 2 climbs to the cloud?")).toBeOnTheScreen();
    expect(cloudClient.requestCount).toBe(0);
  });

  test("uploads the user's own climbs and no partner's", async () => {
    jest.spyOn(cloudClient, "uploadClimb");

    await pressButton("Save");
    await act(() => jest.advanceTimersByTimeAsync(1000));

    const uploadedIds = cloudClient.uploadClimb.mock.calls.map(([, climbId]) => climbId);
    expect(uploadedIds.sort()).toEqual([CLIMB_ID, SECOND_CLIMB_ID]);
  });

  test("counts each climb as soon as it is uploaded", async () => {
    cloudClient.latencyMs = 5000;

    await pressButton("Save");
    // The registration, the listing and the first upload.
    await act(() => jest.advanceTimersByTimeAsync(16_000));
    await pressButton("Close");

    expect(screen.getByText("1 climb")).toBeOnTheScreen();
  });

  test("asks the user to keep the account code", async () => {
    await pressButton("Save");
    expect(await screen.findByText("Keep your account code")).toBeOnTheScreen();
  });
});

test("Cloud account counts a climb that was removed from the cloud as only on this phone", async () => {
  await openSyncedClimb();
  await pressButton("Synced");
  await pressButton("Remove from the cloud");
  await pressButton("Remove");
  await pressButton("Back");

  await openCloudAccount();

  expect(await screen.findByText("Only on this phone")).toBeOnTheScreen();
});

test("stopping all share codes while offline says that they may still work", async () => {
  const { services } = await openSyncedClimb();
  await pressButton("Back");
  await openCloudAccount();
  services.cloudClient.isOffline = true;

  await pressButton(/^Stop all share codes/);
  await pressButton("Stop sharing");

  expect(await screen.findByText(/^The codes may still work/)).toBeOnTheScreen();
});

test("Import leads to the account code", async () => {
  await renderApp();
  await openImportScreen();
  await pressButton(/^Restore from the cloud/);
  expect(screen.getByRole("button", { name: "Enter a code" })).toBeOnTheScreen();
});
