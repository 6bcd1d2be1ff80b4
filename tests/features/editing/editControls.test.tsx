import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@tests/support/renderApp";

import { describeLog } from "./describeLog";
import { openEditor } from "./openEditor";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "../tracking/buildSegmentedRecord";

const record = buildSegmentedRecord(TWO_PITCH_DAY.slice(0, 7));

test("a pitch splits at the stepped time, counted from the trimmed start", async () => {
  const { loadStoredRecord } = await openEditor({
    ...record,
    climb: { ...record.climb, trimStartT: 1_000_000 },
  });
  await pressButton("Split");
  await pressButton("Split at +10 s");
  await pressButton("Split here");
  await pressButton("Save");
  expect(describeLog(await loadStoredRecord())).toEqual([
    "pitch-1 60-170 s 11 m",
    "pitch-2 170-260 s 9 m",
  ]);
});

test("a split rest shows as two segments", async () => {
  await openEditor(record);
  await pressButton("Next log entry");
  await pressButton("Split");
  await pressButton("Split here");
  expect(screen.getByRole("heading", { name: "Rest 2, segment 1" })).toBeOnTheScreen();
});

test("a pitch merges with the next one", async () => {
  await openEditor(record);
  await pressButton("Merge");
  await pressButton(/^With Pitch 2/);
  expect(screen.getByText("1:00 to 21:00 · +50.0 m")).toBeOnTheScreen();
});

test("a rest's start moves by the stepped time", async () => {
  await openEditor(record);
  await pressButton("Next log entry");
  await pressButton("Adjust");
  await pressButton("Start +1 min");
  await pressButton("Done");
  expect(screen.getByText("8:40 to 17:40 · 0.0 m")).toBeOnTheScreen();
});

test("a slope applies to one segment", async () => {
  await openEditor(record);
  await pressControl("switch", "Edit by segment");
  await pressButton("Slope of this segment, 90°");
  await fillField("Slope", "30");
  await pressButton("Done");
  expect(screen.getByText("26 min · 60 m up · 0 m down")).toBeOnTheScreen();
});

test("confirming a pitch's unchanged slope is no edit", async () => {
  await openEditor(record);
  await pressButton("Slope of this pitch, 90°");
  await pressButton("Done");
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test("a screen reader moves a trim handle", async () => {
  await openEditor(record);
  await fireEvent(screen.getByTestId("climb-chart"), "layout", {
    nativeEvent: { layout: { width: 330, height: 180 } },
  });
  await fireEvent(screen.getByRole("slider", { name: "End handle" }), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expect(screen.getByText("Start +0:00 · End −0:31")).toBeOnTheScreen();
});

test("the GPS estimate of a pitch applies when it is chosen", async () => {
  const samples = record.samples.map((sample) => ({
    ...sample,
    lat: 46 + sample.heightM * 0.000009,
    lon: 8,
    gpsAccM: 4,
  }));
  await openEditor({ ...record, samples });
  await pressButton("Slope of this pitch, 90°");
  await pressButton("Use the GPS estimate, 45°");
  expect(screen.getByRole("button", { name: "Slope of this pitch, 45°" })).toBeOnTheScreen();
});

test("finishing at the start height removes the drift", async () => {
  await openEditor(
    buildSegmentedRecord([
      ["P1", 300, 30],
      ["R1", 60, -23.8],
    ]),
  );
  await pressButton("Correct weather drift, Off");
  await pressButton("I finished at the height where I started");
  expect(screen.getByRole("button", { name: "Correct weather drift, −6.2 m" })).toBeOnTheScreen();
});

test("a finish height typed in feet is stored in metres", async () => {
  const { loadStoredRecord } = await openEditor(record, { settings: { units: "imperial" } });
  await pressButton("Correct weather drift, Off");
  await fillField("Finish height above start", "150");
  await pressButton("Done");
  await pressButton("Save");
  expect((await loadStoredRecord()).climb.driftCorrectionM).toBe(-4.28);
});

test("the name and route details are saved", async () => {
  const { loadStoredRecord } = await openEditor(record);
  await pressButton(/^Name and route/);
  await fillField("Name", "  Piz d'Err ");
  await pressControl("radio", "Alpine");
  await fillField("Rope length", "52,5");
  await pressButton("Done");
  await pressButton("Save");
  expect((await loadStoredRecord()).climb).toMatchObject({
    name: "Piz d'Err",
    routeType: "alpine",
    ropeLengthM: 52.5,
  });
});

test("a blank name is refused", async () => {
  await openEditor(record);
  await pressButton(/^Name and route/);
  await fillField("Name", " ");
  await pressButton("Done");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a name");
});
