import { screen } from "@testing-library/react-native";

import { buildScenario } from "@dev/scenarios/buildTrace";
import { createClimbRecord } from "@dev/scenarios/createClimbRecord";
import { killAndRelaunchApp, renderLive } from "@tests/support/liveApp";
import { openTab, pressButton } from "@tests/support/renderApp";

const referenceRecord = createClimbRecord(
  buildScenario(
    [
      [60, 0],
      [200, 20],
      [400, 0],
      [350, 35],
      [60, 0],
    ],
    { name: "North Ridge", ropeLengthM: 50, rappelRigging: "fullLength" },
  ),
);

async function openReferenceMenu() {
  await openTab("Climbs");
  await pressButton(/^North Ridge/);
  await pressButton("More");
}

async function climbAgain() {
  const app = await renderLive({ records: [referenceRecord] });
  await openReferenceMenu();
  await pressButton(/^Climb this again/);
  await screen.findByText("Plan from a past climb");
  return app;
}

async function deleteReferenceClimb() {
  await openReferenceMenu();
  await pressButton(/^Delete/);
  await pressButton("Delete");
  await openTab("Live");
}

test("Climb this again fills the setup, except for the rigging", async () => {
  await climbAgain();

  expect(screen.getByLabelText("Route name")).toHaveDisplayValue("North Ridge");
  expect(screen.getByRole("button", { name: "Rope length, 50 m" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Rappel on, Doubled rope" })).toBeOnTheScreen();
});

test("removing the plan keeps the rest of the setup", async () => {
  await climbAgain();

  await pressButton("Remove this plan");

  expect(screen.getByLabelText("Route name")).toHaveDisplayValue("North Ridge");
  expect(screen.getByRole("button", { name: "Planned pitches, 2" })).toBeOnTheScreen();
});

test("Live uses the recorded pitches after their climb is deleted in mid-recording", async () => {
  const { playSteps } = await climbAgain();
  await pressButton("Start");

  await deleteReferenceClimb();
  await playSteps([
    [30, 0],
    [100, 20],
    [400, 0],
    [100, 10],
    [20, 0],
  ]);

  expect(screen.getByText("This pitch was 35 m last time")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^To top: 0 pitches, 25 m/)).toBeOnTheScreen();
});

test("the plan survives a kill after its climb is deleted", async () => {
  const { services, playSteps } = await climbAgain();
  await pressButton("Start");
  await playSteps([
    [30, 0],
    [100, 10],
  ]);
  await deleteReferenceClimb();

  await killAndRelaunchApp(services);
  await pressButton("Resume");

  expect(screen.getByText("This pitch was 20 m last time")).toBeOnTheScreen();
});
