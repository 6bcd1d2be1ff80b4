import { act, screen } from "@testing-library/react-native";

import { setAppState } from "@tests/support/appState";
import { renderLive, stopLiveRecording } from "@tests/support/liveApp";
import { fillField, openTab, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

test("the setup says when it will warn and speak", async () => {
  await renderApp();

  expect(
    screen.getByText(
      "Rope warnings at 25 m and 55 m, and at 25 m on rappel. Spoken status every 5 minutes.",
    ),
  ).toBeOnTheScreen();
});

test("a preset sets the route type, slope and rope length", async () => {
  await renderLive({ route: { ropeLengthM: 70 } });

  await pressButton("Presets");
  await pressControl("radio", "Single pitch");

  expect(screen.getByRole("radio", { name: "Single" })).toBeChecked();
  expect(screen.getByRole("button", { name: "Slope, 85°" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Rope length, 60 m" })).toBeOnTheScreen();
});

test("a route type takes its preset's slope and keeps the rope length", async () => {
  await renderLive({ route: { ropeLengthM: 50 } });

  await pressControl("radio", "Alpine");

  expect(screen.getByRole("button", { name: "Slope, 60°" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Rope length, 50 m" })).toBeOnTheScreen();
});

test("a typed plan gives the recording its estimates", async () => {
  const { playSteps } = await renderLive();

  await pressButton("Planned pitches, not set");
  await fillField("Pitches", "6");
  await pressButton("Done");
  await pressButton("Start");
  await playSteps([[60, 6]]);

  expect(screen.getByText("Pitch 1 of 6")).toBeOnTheScreen();
});

test("the next setup remembers the route, but not its rigging", async () => {
  const { playSteps } = await renderLive();
  await fillField("Route name", "North Ridge");
  await pressButton("Rappel on, Doubled rope");
  await pressControl("radio", "Full length");

  await pressButton("Start");
  await playSteps([[20, 0]]);
  await stopLiveRecording();
  await pressButton("Back");

  expect(screen.getByLabelText("Route name")).toHaveDisplayValue("North Ridge");
  expect(screen.getByRole("button", { name: "Rappel on, Doubled rope" })).toBeOnTheScreen();
});

describe("the barometer before Start", () => {
  test("is ready after its first reading", async () => {
    const { playSteps } = await renderLive();

    await playSteps([[1, 0]]);

    expect(screen.getByText("Sensor ready")).toBeOnTheScreen();
  });

  test("points to the Motion permission after 5 s without a reading", async () => {
    await renderLive();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.getByText(/Motion & Fitness/)).toBeOnTheScreen();
  });

  test("stops on another tab", async () => {
    const { services } = await renderLive();

    await openTab("Climbs");

    expect(services.pressureSource.getListenerCount()).toBe(0);
  });

  test("stops in the background", async () => {
    const { services } = await renderLive();

    await setAppState("background");
    const listenerCount = services.pressureSource.getListenerCount();
    await setAppState("active");

    expect(listenerCount).toBe(0);
  });
});

test.each([
  [0, "Your phone is muted"],
  [0.1, "The volume is very low"],
])("a volume of %d shows %s", async (volume, title) => {
  const services = createTestServices();
  services.audioOutput.volume = volume;

  await renderLive({ services });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

describe("Start with unanswered permissions", () => {
  async function pressStart() {
    const { services } = await renderLive();
    const permissions = [
      services.locationSource.permission,
      services.recordingService.notificationPermission,
    ];
    for (const permission of permissions) {
      Object.assign(permission, { status: "undetermined", promptAnswer: "denied" });
    }
    await pressButton("Start");
    return { getStatuses: () => permissions.map(({ status }) => status) };
  }

  test("explains each one before its system prompt", async () => {
    const { getStatuses } = await pressStart();

    expect(screen.getByText("Location")).toBeOnTheScreen();
    expect(screen.getByText("Notifications")).toBeOnTheScreen();
    expect(getStatuses()).toEqual(["undetermined", "undetermined"]);
  });

  test.each([
    ["Continue", "denied"],
    ["Start without", "undetermined"],
  ])("records after %s, with both %s", async (buttonName, status) => {
    const { getStatuses } = await pressStart();

    await pressButton(buttonName);

    expect(getStatuses()).toEqual([status, status]);
    expect(screen.getByRole("button", { name: "Mark pitch" })).toBeOnTheScreen();
  });
});
