import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@tests/support/renderApp";
import { failDatabaseWrites } from "@tests/support/testDatabase";

import { describeLog } from "./describeLog";
import { openEditor } from "./openEditor";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "../tracking/buildSegmentedRecord";

const record = buildSegmentedRecord(TWO_PITCH_DAY);

test("Undo reverts the last edit only", async () => {
  await openEditor(record);
  await pressControl("radio", "Rappel");
  await pressControl("radio", "Rest");
  await pressButton("Undo");
  expect(screen.getByRole("heading", { name: "Rappel 1" })).toBeOnTheScreen();
});

test("several edits are saved as one revision, with the samples unchanged", async () => {
  const { loadStoredRecord } = await openEditor(record);
  await pressControl("radio", "Rappel");
  await pressControl("radio", "Rest");
  await pressButton("Save");
  expect(await loadStoredRecord()).toMatchObject({
    climb: { revision: 2 },
    samples: record.samples,
  });
});

test("a failed save is reported and can be repeated", async () => {
  const { services } = await openEditor(record);
  await pressControl("radio", "Rest");
  const restoreWrites = failDatabaseWrites(services.databaseDriver);
  await pressButton("Save");
  expect(await screen.findByText("That change wasn't saved")).toBeOnTheScreen();

  restoreWrites();
  await pressButton("Save");
  expect(await screen.findByLabelText("Pitches: 1")).toBeOnTheScreen();
});

describe("closing the editor", () => {
  test("doesn't ask without edits", async () => {
    await openEditor(record);
    await pressButton("Close");
    expect(screen.queryByText("Edit climb")).not.toBeOnTheScreen();
  });

  test("keeps the edits after Keep editing", async () => {
    await openEditor(record);
    await pressControl("radio", "Rest");
    await pressButton("Close");
    await pressButton("Keep editing");
    expect(screen.getByText("37 min · 20 m up · 50 m down")).toBeOnTheScreen();
  });

  test("leaves the stored climb unchanged after Discard", async () => {
    const { loadStoredRecord } = await openEditor(record);
    await pressControl("radio", "Rest");
    await pressButton("Close");
    await pressButton("Discard");
    expect(screen.queryByText("Edit climb")).not.toBeOnTheScreen();
    expect(await loadStoredRecord()).toEqual(record);
  });
});

describe("a climb of", () => {
  test("0 samples can be renamed", async () => {
    await openEditor(buildSegmentedRecord([]));
    await pressButton(/^Name and route/);
    await fillField("Name", "False start");
    await pressButton("Done");
    await pressButton("Save");
    expect(await screen.findByRole("heading", { name: "False start" })).toBeOnTheScreen();
  });

  test("3 seconds trims to no less than 1 s", async () => {
    await openEditor(buildSegmentedRecord([["rest", 3, 0]]));
    await pressButton(/^Trim/);
    await pressButton("End −1 min");
    await pressButton("Done");
    await pressButton("Save");
    expect(await screen.findByLabelText("Duration: 1 s")).toBeOnTheScreen();
  });

  test("descent only merges its rappels", async () => {
    const { loadStoredRecord } = await openEditor(
      buildSegmentedRecord([
        ["R1", 60, -20],
        ["rest", 200, 0],
        ["R2", 40, -8],
      ]),
    );
    await pressButton("Merge");
    await pressButton(/^With Rappel 2/);
    await pressButton("Save");
    expect(describeLog(await loadStoredRecord())).toEqual(["rappel-1 0-300 s -28 m"]);
  });

  test("72 hours trims and saves", async () => {
    await openEditor(
      buildSegmentedRecord([
        ["P1", 3600, 50],
        ["rest", 255_599, 0],
      ]),
    );
    await pressButton(/^Trim/);
    await pressButton("Start +1 min");
    await pressButton("Done");
    await pressButton("Save");
    expect(await screen.findByLabelText("Duration: 71h 59m")).toBeOnTheScreen();
  });
});
