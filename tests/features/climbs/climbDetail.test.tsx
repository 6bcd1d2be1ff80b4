import { screen } from "@testing-library/react-native";

import { deleteClimb, findClimb } from "@/features/climbs/repositories/climbRepository";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";
import { fillField, openTab, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { failDatabaseWrites } from "@tests/support/testDatabase";
import { createTestServices } from "@tests/support/testServices";

import { failTableReads, openClimbDetail } from "./support";

const record = buildSegmentedRecord(TWO_PITCH_DAY, { slopeDeg: 30 });

const SEVENTY_TWO_HOURS = Array.from({ length: 144 }, (_, index) => [
  [`P${index + 1}`, 600, 30],
  [`R${index + 1}`, 60, -30],
  ["rest", 1140, 0],
]).flat();

test("the overview shows every summary figure", async () => {
  await openClimbDetail(record);

  const labels = screen.getAllByRole("group").map((figure) => figure.props["aria-label"]);

  expect(labels).toEqual([
    "Height: 50 m",
    "Duration: 37 min",
    "Pitches: 2",
    "Rappels: 2",
    "Climbing: 8 min",
    "Rappelling: 2 min",
    "Resting: 27 min",
    "Distance climbed: 100.0 m",
    "Distance rappelled: 100.0 m",
    "Height climbed: 50.0 m",
    "Height rappelled: 50.0 m",
    "Longest pitch: 60.0 m",
    "Longest rappel: 50.0 m",
    "Average speed: 20.0 m/min",
    "Calories: 134 kcal",
    "Route slope: 30°",
    "Rope length: 60 m",
  ]);
});

test("the figures appear while the samples are still loading", async () => {
  const services = createTestServices();
  const driver = services.databaseDriver;
  driver.onStatement = (sql) => sql.includes('from "samples"') && driver.killConnections();

  await openClimbDetail(record, { services });

  expect(screen.getByLabelText("Distance climbed: 100.0 m")).toBeOnTheScreen();
});

test("samples that failed to load appear on a retry", async () => {
  const services = createTestServices();
  const restoreReads = failTableReads(services.databaseDriver, "samples");
  await openClimbDetail(record, { services });
  await pressControl("radio", "Log");

  restoreReads();
  await pressButton("Try again");

  expect(screen.getByRole("button", { name: /^Pitch 1/ })).toBeOnTheScreen();
});

test("a climb that no longer exists says so", async () => {
  const { database } = await renderApp({ records: [record] });
  await openTab("Climbs");
  await database.runTransaction((transaction) => deleteClimb(transaction, record.climb.id));

  await pressButton(/^Test route/);

  expect(screen.getByText("This climb isn't on your phone")).toBeOnTheScreen();
});

test.each([
  [10_800, 0],
  [10_801, 1],
])("a climb of %i s has %i drift notes", async (durationS, noteCount) => {
  await openClimbDetail(buildSegmentedRecord([["rest", durationS, 0]]));

  expect(screen.queryAllByText(/drift may reduce accuracy/i)).toHaveLength(noteCount);
});

test.each([
  ["0 samples", [], "Duration: 0 s", "Nothing logged"],
  ["3 seconds", [["rest", 3, 0]], "Duration: 3 s", "08:30 · 3 s · at 0 m"],
  ["descent only", [["R1", 60, -25]], "Height: −25 m", "08:30 · 1 min · −25.0 m"],
  ["72 hours", SEVENTY_TWO_HOURS, "Duration: 72h 00m", "Sat 08:30 · 10 min · +30.0 m"],
])("a climb of %s opens on a phone with no sensor", async (_name, steps, figure, logText) => {
  const services = createTestServices();
  services.pressureSource.isPresent = false;

  await openClimbDetail(buildSegmentedRecord(steps), { services });
  expect(screen.getByLabelText(figure)).toBeOnTheScreen();

  await pressControl("radio", "Log");
  expect(await screen.findByText(logText)).toBeOnTheScreen();

  await pressControl("radio", "Map");
  expect(screen.getByText("No track")).toBeOnTheScreen();
});

test("a partner's climb offers no Edit, cloud save or note", async () => {
  await openClimbDetail(buildSegmentedRecord(TWO_PITCH_DAY, { sharedFrom: true }));
  expect(screen.queryByRole("button", { name: /^(Edit|Save to cloud)$/ })).toBeNull();

  await pressButton("More");
  expect(screen.queryByRole("button", { name: "Add a note" })).toBeNull();
});

test("deleting from the menu returns to the list", async () => {
  await openClimbDetail(record);
  await pressButton("More");
  await pressButton("Delete");

  await pressButton("Delete");

  expect(await screen.findByText("No climbs yet — start one from Live")).toBeOnTheScreen();
});

describe("the climb's note", () => {
  async function typeNote(text) {
    await pressButton("More");
    await pressButton("Add a note");
    await fillField("Note", text);
  }

  test("appears in the overview once saved", async () => {
    await openClimbDetail(record);
    await typeNote("Wet at the start");

    await pressButton("Save");

    expect(screen.getByText("Wet at the start")).toBeOnTheScreen();
  });

  test("is stored without surrounding spaces, as a new revision", async () => {
    const { database } = await openClimbDetail(record);
    await typeNote(" Wet at the start\n");

    await pressButton("Save");

    expect(
      await database.runTransaction((transaction) => findClimb(transaction, record.climb.id)),
    ).toMatchObject({ note: "Wet at the start", revision: 2 });
  });

  test("stays in its field when the save fails", async () => {
    const { services } = await openClimbDetail(record);
    await typeNote("Wet at the start");
    failDatabaseWrites(services.databaseDriver);

    await pressButton("Save");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Wet at the start");
  });
});
