import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "@tests/support/renderApp";

import { openLocalClimb, relaunchApp } from "./cloudApp";

const CREATE_BUTTON_NAME = /^Create a share code/;

let services;

beforeEach(async () => {
  ({ services } = await openLocalClimb());
  await pressButton("Share");
});

async function reopenShareSheet() {
  await relaunchApp(services);
  await pressButton(/^Raven Slab/);
  await pressButton("Share");
}

test("a failed creation gives the reason and can be repeated", async () => {
  services.cloudClient.isOffline = true;
  await pressButton(CREATE_BUTTON_NAME);
  expect(await screen.findByText("No connection to the cloud")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: CREATE_BUTTON_NAME })).toBeEnabled();
});

test("a code that was made without the track can be copied while that switch is off", async () => {
  await pressControl("switch", "GPS track");
  await pressButton(CREATE_BUTTON_NAME);
  expect(await screen.findByRole("button", { name: "Copy code" })).toBeEnabled();
});

describe("a share code", () => {
  beforeEach(async () => {
    await pressButton(CREATE_BUTTON_NAME);
    await screen.findByText("FAKE-0000-0001");
  });

  test.each([
    ["Copy code", "FAKE-0000-0001"],
    ["Copy link", "halfrope://share/FAKE00000001"],
  ])("%s copies %s", async (buttonName, expected) => {
    await pressButton(buttonName);
    expect(await services.clipboard.readText()).toBe(expected);
  });

  test("is shown with its expiry date after a relaunch", async () => {
    await reopenShareSheet();
    expect(screen.getByText("FAKE-0000-0001")).toBeOnTheScreen();
    expect(screen.getByText("Works until 9 Feb 2027")).toBeOnTheScreen();
  });

  test("is hidden once it has expired", async () => {
    services.clock.advanceTime(30 * 24 * 60 * 60 * 1000);
    await reopenShareSheet();
    expect(screen.getByRole("button", { name: CREATE_BUTTON_NAME })).toBeOnTheScreen();
  });

  test.each([
    ["GPS track", "Your code still includes the GPS track"],
    ["Body weight", "Your code still includes the body weight"],
  ])("is replaced by a warning when %s is turned off", async (switchName, expected) => {
    await pressControl("switch", switchName);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText("FAKE-0000-0001")).toBeNull();
  });

  test("is revoked by Stop sharing", async () => {
    await pressButton("Stop sharing");
    expect(screen.queryByText("FAKE-0000-0001")).toBeNull();
    const download = services.cloudClient.downloadShare("FAKE00000001");
    await expect(download).rejects.toMatchObject({ code: "notFound" });
  });

  test("stays visible, with a warning, when Stop sharing fails", async () => {
    services.cloudClient.isOffline = true;
    await pressButton("Stop sharing");
    expect(screen.getByText("FAKE-0000-0001")).toBeOnTheScreen();
    expect(screen.getByText(/^The code may still work/)).toBeOnTheScreen();
  });
});
