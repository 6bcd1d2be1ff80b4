import { act, screen, waitFor } from "@testing-library/react-native";

import { encodeGzippedPackage } from "@/features/climbPackage/encodePackage";
import { openClimbDetail } from "@tests/features/climbs/support";
import { setAppState } from "@tests/support/appState";
import { flushUpdates, pressButton, pressControl } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

import {
  ACCOUNT_CODE,
  ACCOUNT_KEY,
  openLocalClimb,
  openSyncedClimb,
  relaunchApp,
  saveNote,
} from "./cloudApp";
import { buildRecord, CLIMB_ID } from "./testPhone";

const findButton = (name) => screen.findByRole("button", { name });

test.each([
  ["offline", "No connection to the cloud"],
  ["unauthorized", "Cloud account code not accepted"],
  ["quotaExceeded", "Your cloud storage is full"],
  ["rateLimited", "The cloud is busy"],
  ["serverError", "The cloud isn't working right now"],
])("%s leaves the climb on the phone as Not synced, with the reason", async (errorCode, reason) => {
  const { services } = await openLocalClimb();
  services.cloudClient.errorCode = errorCode;

  await pressButton("Save to cloud");

  expect(await findButton("Not synced")).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Raven Slab" })).toBeOnTheScreen();
});

test("a silent server shows Syncing for 10 s, then Not synced", async () => {
  const { services } = await openLocalClimb();
  services.cloudClient.latencyMs = 60_000;
  await pressButton("Save to cloud");

  await act(() => jest.advanceTimersByTimeAsync(9_800));
  expect(screen.getByRole("button", { name: "Syncing" })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(screen.getByRole("button", { name: "Not synced" })).toBeOnTheScreen();
  expect(screen.getByText("The cloud took too long to answer")).toBeOnTheScreen();
});

describe("a failed save", () => {
  beforeEach(async () => {
    const { services } = await openLocalClimb();
    services.cloudClient.isOffline = true;
    await pressButton("Save to cloud");
    services.cloudClient.isOffline = false;
  });

  test("is retried on return to the foreground", async () => {
    await pressButton("Back");
    await setAppState("background");
    await setAppState("active");
    await flushUpdates();
    expect(await screen.findByLabelText("Synced")).toBeOnTheScreen();
  });

  test("is retried by Sync now", async () => {
    await pressButton("Not synced");
    await pressButton("Sync now");
    expect(await screen.findByText("Last synced 10 Jan 2027, 08:14")).toBeOnTheScreen();
  });
});

test("the first save asks the user to keep the account code", async () => {
  const { services } = await openLocalClimb();

  await pressButton("Save to cloud");
  await pressButton("Copy code");

  expect(await services.clipboard.readText()).toBe(ACCOUNT_CODE);
});

test("the request to keep the code isn't repeated", async () => {
  const { services } = await openSyncedClimb();

  await relaunchApp(services);
  await pressButton(/^Raven Slab/);

  expect(await findButton("Synced")).toBeOnTheScreen();
  expect(screen.queryByText("Keep your account code")).toBeNull();
});

test("a saved edit of a cloud climb is uploaded", async () => {
  const { listCloudClimbs } = await openSyncedClimb();
  await saveNote("Cold start");
  await waitFor(() => expect(listCloudClimbs()).toMatchObject([{ revision: 2 }]));
});

test("a conflict is announced, and the list shows both versions", async () => {
  const { server, listCloudClimbs } = await openSyncedClimb();
  void encodeGzippedPackage(buildRecord({ name: "Raven Direct", revision: 2 })).then((gzipBytes) =>
    server.uploadClimb(ACCOUNT_KEY, CLIMB_ID, gzipBytes, listCloudClimbs()[0].etag),
  );
  await flushUpdates();

  await saveNote("Cold start");

  expect(await screen.findByText("Both versions were kept")).toBeOnTheScreen();
  expect(screen.getByText("Your version was kept as a copy")).toBeOnTheScreen();
  await pressButton("Got it");
  await pressButton("Back");
  expect(screen.getByText("Raven Direct")).toBeOnTheScreen();
  expect(await findButton(/^Raven Slab \(second version\)/)).toBeOnTheScreen();
  expect(screen.queryByText("Both versions were kept")).toBeNull();
});

describe("deleting a synced climb", () => {
  let listCloudClimbs;
  beforeEach(async () => {
    ({ listCloudClimbs } = await openSyncedClimb());
    await pressButton("More");
    await pressButton("Delete");
  });

  test("keeps the cloud copy by default", async () => {
    await pressButton("Delete");
    expect(await screen.findByText("No climbs yet — start one from Live")).toBeOnTheScreen();
    expect(listCloudClimbs()).toHaveLength(1);
  });

  test("deletes the cloud copy on request", async () => {
    await pressControl("checkbox", "Also delete the cloud copy");
    await pressButton("Delete");
    expect(listCloudClimbs()).toEqual([]);
  });
});

test("Remove from the cloud makes the climb local again", async () => {
  const { listCloudClimbs } = await openSyncedClimb();

  await pressButton("Synced");
  await pressButton("Remove from the cloud");
  await pressButton("Remove");

  expect(await findButton("Save to cloud")).toBeOnTheScreen();
  expect(listCloudClimbs()).toEqual([]);
});

test("a build without a server says that cloud storage is not set up", async () => {
  await openClimbDetail(buildRecord(), { services: createTestServices({ cloudClient: null }) });
  await pressButton("Save to cloud");
  expect(await screen.findByText("Cloud storage is not set up")).toBeOnTheScreen();
});
