import { screen } from "@testing-library/react-native";

import { killAndRelaunchApp, startLiveRecording, stopLiveRecording } from "@tests/support/liveApp";
import { fillField, openTab, pressButton } from "@tests/support/renderApp";
import { failDatabaseWrites } from "@tests/support/testDatabase";
import { createTestServices } from "@tests/support/testServices";

const HOUR_MS = 3_600_000;
const POSITION = { lat: 46.5, lon: 11.8, accuracyM: 8 };

async function climbFirstPitch(heightM, options) {
  const app = await startLiveRecording(options);
  await app.playSteps(
    [
      [31, 0],
      [100, heightM],
      [20, 0],
    ],
    POSITION,
  );
  return app;
}

test("Speak now speaks the chosen items", async () => {
  const { services } = await climbFirstPitch(20);

  await pressButton("Speak now");

  expect(services.audioOutput.spokenTexts.at(-1)).toBe(
    "Pitch 1, resting. 20 metres above start. 20 metres of rope out. 3 minutes elapsed.",
  );
});

test("Pause says that there are no warnings, until Resume", async () => {
  await climbFirstPitch(20);

  await pressButton("Pause");
  const notice = screen.getByText("No rope warnings until you resume.");
  await pressButton("Resume");

  expect(notice).not.toBeOnTheScreen();
});

test("Undo restores the gauge that Mark pitch zeroed", async () => {
  await climbFirstPitch(20);
  await pressButton("Mark pitch");

  await pressButton("Undo");

  expect(screen.getByLabelText("Rope out: 20.0 of 60 m")).toBeOnTheScreen();
});

test("muting replaces the warning with the gauge and says how long it lasts", async () => {
  await climbFirstPitch(27);

  await pressButton("Mute warnings");

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  expect(screen.getByText("Warnings muted until this pitch ends")).toBeOnTheScreen();
});

test("a warning is withdrawn when the sensor is lost, because its length is stale", async () => {
  const { playDropout } = await climbFirstPitch(27);
  const warning = screen.getByText(/to half rope/);

  await playDropout(11);

  expect(warning).not.toBeOnTheScreen();
});

test("a belay shows the length of the last pitch", async () => {
  const { playSteps } = await climbFirstPitch(20);

  await pressButton("Mark pitch");
  await playSteps([[5, 0]]);

  expect(screen.getByLabelText("Last pitch: 20 m")).toBeOnTheScreen();
});

test("at a rappel anchor, the gauge keeps the length of the doubled rope", async () => {
  const { playSteps } = await climbFirstPitch(-18);

  await playSteps([[200, 0]]);

  expect(screen.getByLabelText("Rope out: 0.0 of 30 m")).toBeOnTheScreen();
});

test("the rope length can be changed while recording", async () => {
  await climbFirstPitch(10);

  await pressButton("Rope length, 60 m");
  await fillField("Length", "50");
  await pressButton("Done");

  expect(screen.getByLabelText("Rope out: 10.0 of 50 m")).toBeOnTheScreen();
});

test("a rappel below the start shows its depth and current distance", async () => {
  await climbFirstPitch(-18);

  expect(screen.getByLabelText("Below start: 18 m")).toBeOnTheScreen();
  expect(screen.getByLabelText("This rappel: 18 m")).toBeOnTheScreen();
});

test("Cancel in the Stop question keeps recording", async () => {
  const { services } = await climbFirstPitch(20);

  await pressButton("Stop");
  await pressButton("Cancel");

  expect(services.pressureSource.getListenerCount()).toBe(1);
});

test("a Stop that fails says so, and opens the climb on a retry", async () => {
  const { services } = await climbFirstPitch(20);
  const restoreWrites = failDatabaseWrites(services.databaseDriver);
  await stopLiveRecording();
  await screen.findByText("The climb wasn't saved");

  restoreWrites();
  await pressButton("Try again");

  expect(await screen.findByLabelText("Height: 20 m")).toBeOnTheScreen();
});

test("another tab shows a bar that returns to Live", async () => {
  await climbFirstPitch(20);
  await openTab("Settings");

  await pressButton("Recording: Resting · 20 m. Live");

  expect(screen.getByRole("tab", { name: "Live" })).toBeSelected();
});

test("a recording that started over 72 hours ago can only be finished", async () => {
  const { services } = await climbFirstPitch(20);
  services.clock.advanceTime(72 * HOUR_MS);

  await killAndRelaunchApp(services);

  expect(screen.getByRole("button", { name: "Finish and keep" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Resume" })).not.toBeOnTheScreen();
});

describe("the finish time", () => {
  test("is omitted without a plan", async () => {
    await climbFirstPitch(20);

    expect(screen.getByText("Sunset 16:45")).toBeOnTheScreen();
  });

  test.each([
    { startTime: "08:14", offsetMs: 0, expected: /^Down by about \d\d:\d\d · sunset 16:45$/ },
    {
      startTime: "16:14",
      offsetMs: 8 * HOUR_MS,
      expected: /^Down by about \d\d:\d\d · after sunset 16:45$/,
    },
  ])("of a start at $startTime is compared with sunset", async ({ offsetMs, expected }) => {
    const services = createTestServices();
    services.clock.shiftWallClock(offsetMs);
    const { playSteps } = await climbFirstPitch(20, { services, route: { plannedPitches: 6 } });

    await playSteps([
      [400, 0],
      [60, 10],
    ]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

test("a lost sensor is shown with an Idle badge", async () => {
  const { playDropout } = await startLiveRecording();

  await playDropout(11);

  expect(screen.getByText("No reading from the pressure sensor")).toBeOnTheScreen();
  expect(screen.getByText("Idle")).toBeOnTheScreen();
});

test("the drift note appears after 3 hours", async () => {
  const { services, playSteps } = await startLiveRecording();

  services.clock.advanceTime(3 * HOUR_MS);
  await playSteps([[5, 0]]);

  expect(screen.getByText("Drift may reduce accuracy")).toBeOnTheScreen();
});
