import { screen } from "@testing-library/react-native";

import { findClimb } from "@/features/climbs/repositories/climbRepository";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";
import { fillField, pressButton, pressControl } from "@tests/support/renderApp";

import { openClimbDetail } from "./support";

async function openLog(climbOverrides = {}, steps = TWO_PITCH_DAY) {
  const record = buildSegmentedRecord(steps, { slopeDeg: 30, ...climbOverrides });
  const { database } = await openClimbDetail(record);
  await pressControl("radio", "Log");
  const readClimb = () =>
    database.runTransaction((transaction) => findClimb(transaction, record.climb.id));
  return { readClimb };
}

const getRow = (name) => screen.getByRole("button", { name });

test("a row shows distance, local start time, duration and height", async () => {
  await openLog();

  expect(getRow(/^Pitch 1/)).toHaveTextContent(/60\.0 m08:31 · 7 min · \+30\.0 m/);
});

test("a rest shows the height at which its segment starts, although the samples lag", async () => {
  const record = buildSegmentedRecord([
    ["R1", 20, -20],
    ["rest", 60, 0],
  ]);
  const samples = record.samples.map((sample) => ({ ...sample, t: sample.t + 2000 }));
  await openClimbDetail({ ...record, samples });

  await pressControl("radio", "Log");

  expect(getRow(/^Rest 1/)).toHaveTextContent(/at −20 m/);
});

test("a row expands to its segments", async () => {
  await openLog();

  await pressButton(/^Pitch 1/);

  const [first, second, third] = screen.getAllByRole("listitem");
  expect(first).toHaveTextContent("Climbing20.0 m08:31 · 1 min 40 s · +10.0 m");
  expect(second).toHaveTextContent("Resting08:32 · 1 min 40 s · 0.0 m");
  expect(third).toHaveTextContent("Climbing40.0 m08:34 · 3 min 20 s · +20.0 m");
});

test("expanding a row collapses the previous one", async () => {
  await openLog();
  await pressButton(/^Pitch 1/);

  await pressButton(/^Pitch 2/);

  expect(getRow(/^Pitch 1/)).toBeCollapsed();
});

test("a filter without entries says so", async () => {
  await openLog({}, [["R1", 60, -25]]);

  await pressControl("radio", "Pitches");

  expect(screen.getByText("No pitches")).toBeOnTheScreen();
});

test("a log of 600 entries renders only the rows near the viewport", async () => {
  const steps = Array.from({ length: 600 }, (_, index) => [`P${index + 1}`, 2, 5]);

  await openLog({}, steps);

  expect(screen.getAllByText(/^Pitch \d+$/).length).toBeLessThan(30);
});

test("a partner's pitch can't be annotated", async () => {
  await openLog({ sharedFrom: true });

  await pressButton(/^Pitch 1/);

  expect(screen.queryByRole("button", { name: "Add grade and note" })).toBeNull();
});

describe("a pitch's grade, role and note", () => {
  async function openPitchForm() {
    const log = await openLog();
    await pressControl("radio", "Pitches");
    await pressButton(/^Pitch 2/);
    await pressButton("Add grade and note");
    return log;
  }

  async function savePitchDetails() {
    await fillField("Grade", " 6a+ ");
    await pressControl("radio", "Followed");
    await fillField("Pitch note", "Loose flake");
    await pressButton("Save");
  }

  test("appear in its row once saved", async () => {
    await openPitchForm();

    await savePitchDetails();

    expect(getRow(/^Pitch 2/)).toHaveTextContent(/6a\+ · Followed.*Loose flake/);
  });

  test("are stored as a new revision", async () => {
    const { readClimb } = await openPitchForm();

    await savePitchDetails();

    expect(await readClimb()).toMatchObject({
      revision: 2,
      pitchAnnotations: [{ grade: "6a+", role: "followed", note: "Loose flake" }],
    });
  });

  test("add no revision when unchanged", async () => {
    const { readClimb } = await openPitchForm();

    await pressButton("Save");

    expect((await readClimb()).revision).toBe(1);
  });

  test("state the limit of a grade that is too long", async () => {
    await openPitchForm();
    await fillField("Grade", "5".repeat(41));

    await pressButton("Save");

    expect(screen.getByText("Use at most 40 characters.")).toBeOnTheScreen();
  });

  test("are not discarded without a question", async () => {
    await openPitchForm();
    await fillField("Grade", "6a");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
